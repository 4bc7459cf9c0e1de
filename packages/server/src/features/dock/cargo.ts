import { type Cargo, fromGrams } from '@haulbook/data';

import type { ShipmentRow } from '../../db';

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** What `cargoOfRows` needs of each shipment. */
export const LINE_COLUMNS = [
  'shipments.id',
  'shipments.pieces',
  'shipments.actualGrams',
] as const;

export const cargoOfRows = (
  rows: Pick<ShipmentRow, 'id' | 'pieces' | 'actualGrams'>[],
): Cargo => ({
  shipmentIds: idsOf(rows),
  totalPackages: rows.reduce((sum, row) => sum + row.pieces, 0),
  totalWeightKg: fromGrams(rows.reduce((sum, row) => sum + row.actualGrams, 0)),
});
