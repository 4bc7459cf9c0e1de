import {
  believedEventTime,
  conflict,
  formatDate,
  localTime,
  SHIPMENT_STATUS_LABELS,
  type ShipmentPosition,
  type ShipmentStatus,
  whyShipmentCantMove,
} from '@haulbook/data';

import type { NewRow, ShipmentRow, Store } from '../../db';
import { idsOf } from '../dock';

import { eventsOf } from './detail';

type Changes = Partial<NewRow<'shipments'>>;

interface Entry {
  /** Where it happened. The default is wherever each shipment is. */
  branchId?: string | null;
  note?: string | null | ((row: ShipmentRow) => string);
  receiverName?: string | null;
  /** The time that a device gave. The default is now. */
  at?: string | null;
  /** Other columns to set on every shipment. */
  changes?: Changes;
}

export const positionOf = (row: ShipmentRow): ShipmentPosition => ({
  ...row,
  short: row.short === 1,
});

const timeOf = (store: Store, rows: ShipmentRow[], claimed: Entry['at']) =>
  believedEventTime(
    claimed,
    store.now,
    rows.reduce((last, { movedAt }) => (movedAt > last ? movedAt : last), ''),
  );

async function append(
  store: Store,
  rows: ShipmentRow[],
  entry: Entry & ReturnType<typeof timeOf> & { status: ShipmentStatus | null },
): Promise<ShipmentRow[]> {
  if (rows.length === 0) return [];
  const { note } = entry;
  const changes = { ...entry.changes, updatedAt: store.now };
  await store
    .update('shipments')
    .set(eb => ({ ...changes, eventCount: eb('eventCount', '+', 1) }))
    .where('id', 'in', idsOf(rows))
    .execute();
  await store.insert(
    'shipmentEvents',
    rows.map(row => ({
      shipmentId: row.id,
      number: row.eventCount + 1,
      status: entry.status,
      branchId: entry.branchId ?? row.currentBranchId,
      at: entry.at,
      claimedAt: entry.claimedAt,
      userId: store.user.id,
      note: typeof note === 'function' ? note(row) : (note ?? ''),
      receiverName: entry.receiverName ?? null,
    })),
  );
  return rows.map(row => ({
    ...row,
    ...changes,
    eventCount: row.eventCount + 1,
  }));
}

/** Moves all or none, with one event each, and gives the rows back changed. */
export async function moveShipments(
  store: Store,
  rows: ShipmentRow[],
  move: Entry & { status: ShipmentStatus },
) {
  const { status, branchId } = move;
  for (const row of rows) {
    const reason = whyShipmentCantMove(positionOf(row), status);
    if (reason) throw conflict('ILLEGAL_MOVE', reason);
  }
  const time = timeOf(store, rows, move.at);
  const changes: Changes = {
    status,
    short: 0,
    movedAt: time.at,
    ...(branchId && { currentBranchId: branchId }),
    ...(status === 'IN_TRANSIT' && { currentBranchId: null }),
    ...move.changes,
  };
  return append(store, rows, { ...move, ...time, changes });
}

/** Adds a note to each timeline, and gives the rows back changed. */
export const noteShipments = (
  store: Store,
  rows: ShipmentRow[],
  entry: Entry,
) =>
  append(store, rows, {
    ...entry,
    status: null,
    ...timeOf(store, rows, entry.at),
  });

/** The refusal for a shipment that is no longer where the caller last saw it. */
export async function movedByConflict(store: Store, row: ShipmentRow) {
  const { userName, at } = await eventsOf(store, row.id)
    .where('status', 'is not', null)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  const { day, time } = localTime(store.org.timeZone, at);
  return conflict(
    'SHIPMENT_MOVED',
    `${userName} marked ${row.waybill} “${SHIPMENT_STATUS_LABELS[row.status]}” on ${formatDate(day, store.today)} at ${time}`,
  );
}
