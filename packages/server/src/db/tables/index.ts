import type { AccountTables } from './accounts';
import type { DockTables } from './dock';
import type { DocumentTables } from './documents';
import type { DirectoryTables, OrgRow } from './organisations';
import type { PaymentTables } from './payments';
import type { ReconciliationTables } from './reconciliations';
import type { ShipmentTables } from './shipments';
import type { WriteTables } from './writes';

export type * from './accounts';
export * from './columns';
export type * from './dock';
export type * from './documents';
export type * from './organisations';
export type * from './payments';
export type * from './reconciliations';
export type * from './shipments';
export type * from './writes';

/** The tables whose rows belong to one organisation. */
export interface OrgTables
  extends
    DirectoryTables,
    DockTables,
    DocumentTables,
    PaymentTables,
    ReconciliationTables,
    ShipmentTables,
    WriteTables {}

export interface Tables extends AccountTables, OrgTables {
  orgs: OrgRow;
}
