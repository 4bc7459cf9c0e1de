export const NO_SHEETS_MESSAGE =
  'A manifest needs at least one final loading sheet';

/** How many pieces of each shipment have come off the vehicle, by its id. */
export type PieceCounts = Readonly<Record<string, number>>;

/** A shipment with any piece missing is short. */
export const shortOnReceipt = <Shipment extends { id: string; pieces: number }>(
  shipments: Shipment[],
  counts: PieceCounts,
) => shipments.filter(({ id, pieces }) => (counts[id] ?? 0) < pieces);
