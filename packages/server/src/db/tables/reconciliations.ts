import type { Day, Instant } from '@haulbook/data';

import type { InOrganisation, Json } from './columns';

export interface ReconciliationRow extends InOrganisation {
  id: string;
  seq: number;
  periodEnd: Day;
  userId: string;
  createdAt: Instant;
  reopenedAt: Instant | null;
  totals: Json;
  acceptedFlags: Json;
}

export interface ReconciliationTables {
  reconciliations: ReconciliationRow;
}
