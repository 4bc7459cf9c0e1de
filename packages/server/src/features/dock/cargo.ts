import { type Cargo, fromGrams } from '@haulbook/data';

import type { ShipmentRow } from '../../db';

/** What `cargoOfRows` needs of each shipment. */
export const LINE_COLUMNS = [
  'shipments.id',
  'shipments.pieces',
  'shipments.actualGrams',
] as const;

export const cargoOfRows = (
  rows: Pick<ShipmentRow, 'id' | 'pieces' | 'actualGrams'>[],
): Cargo => ({
  shipmentIds: rows.map(({ id }) => id),
  totalPackages: rows.reduce((sum, row) => sum + row.pieces, 0),
  totalWeightKg: fromGrams(rows.reduce((sum, row) => sum + row.actualGrams, 0)),
});
