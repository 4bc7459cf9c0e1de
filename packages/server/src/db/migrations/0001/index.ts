import { accounts } from './accounts';
import { dock, dockShipments } from './dock';
import { documents, invoiceLines } from './documents';
import { organisations } from './organisations';
import { payments } from './payments';
import { reconciliations } from './reconciliations';
import { shipments } from './shipments';
import { writes } from './writes';

/** In order: a table comes after those that it refers to. */
export const firstTables = [
  accounts,
  organisations,
  writes,
  dock,
  documents,
  shipments,
  dockShipments,
  invoiceLines,
  reconciliations,
  payments,
].join('');
