import { groupBy } from 'es-toolkit';

import {
  type Api,
  invalid,
  isWindowInOrder,
  type RouteRequest,
  splitCollected,
  WINDOW_ORDER_MESSAGE,
} from '@haulbook/data';

import { newId, type PickupRow, type Store } from '../../db';
import { alreadyMoved, checkStatusIsKept, requireVendor } from '../dock';
import { moveShipments, noteShipments } from '../shipments';

import {
  derivedColumns,
  freeShipments,
  putOnPickup,
  requireCollectable,
  takeOffPickup,
} from './members';
import { getPickup, shipmentsOnPickup } from './queries';

const PAST_TENSE = {
  COMPLETED: 'completed',
  FAILED: 'recorded as failed',
  CANCELLED: 'cancelled',
};

async function requireScheduled(store: Store, id: string) {
  const pickup = await store.get('pickups', id, 'Pickup');
  if (pickup.status === 'SCHEDULED') return pickup;
  throw await alreadyMoved(
    store,
    pickup,
    'PICKUP_CLOSED',
    `This pickup was already ${PAST_TENSE[pickup.status]}`,
  );
}

export async function createPickup(
  store: Store,
  { body: { shipmentIds, ...fields } }: RouteRequest<Api['createPickup']>,
) {
  const id = newId();
  await requireVendor(store, fields.vendorId);
  const shipments = await requireCollectable(store, shipmentIds, id);
  await store.insert('pickups', {
    ...fields,
    ...(await derivedColumns(store, fields, shipments)),
    id,
    vendorId: fields.vendorId ?? null,
    status: 'SCHEDULED',
    movedBy: store.user.id,
    failReason: null,
    createdAt: store.now,
  });
  await putOnPickup(store, id, shipments);
  return getPickup(store, id);
}

export async function updatePickup(
  store: Store,
  { id, body: { shipmentIds, ...fields } }: RouteRequest<Api['updatePickup']>,
) {
  const pickup = await requireScheduled(store, id);
  checkStatusIsKept(pickup, fields.status, '/complete or /cancel');
  const changed = { ...pickup, ...fields };
  if (!isWindowInOrder(changed)) {
    throw invalid('windowTo', WINDOW_ORDER_MESSAGE);
  }
  await requireVendor(store, fields.vendorId, pickup.vendorId);
  let shipments = await shipmentsOnPickup(store, id);
  if (shipmentIds) {
    await takeOffPickup(store, id, shipments);
    shipments = await requireCollectable(store, shipmentIds, id);
    await putOnPickup(store, id, shipments);
  }
  await store.patch('pickups', pickup, {
    ...fields,
    ...(await derivedColumns(store, changed, shipments)),
  });
  return getPickup(store, id);
}

async function collect(store: Store, pickup: PickupRow, missedIds: string[]) {
  await store.getAll('shipments', missedIds, 'Shipment');
  const { collected, missed } = splitCollected(
    await shipmentsOnPickup(store, pickup.id),
    missedIds,
  );
  // One round may serve several branches, and each shipment goes to its own.
  const byOrigin = groupBy(collected, row => row.originBranchId);
  for (const [branchId, rows] of Object.entries(byOrigin)) {
    await moveShipments(store, rows, {
      status: 'PICKED_UP',
      branchId,
      note: `Collected by ${pickup.assignee}`,
    });
  }
  if (missed.length === 0) return;
  await noteShipments(store, missed, {
    note: `Left behind at the pickup by ${pickup.assignee}`,
    changes: { pickupId: null },
  });
  await store
    .update('pickupShipments')
    .set({ missed: 1 })
    .where('pickupId', '=', pickup.id)
    .where('shipmentId', 'in', missedIds)
    .execute();
}

export async function completePickup(
  store: Store,
  { id, body }: RouteRequest<Api['completePickup']>,
) {
  const pickup = await requireScheduled(store, id);
  const hasFailed = body.outcome === 'FAILED';
  if (hasFailed) {
    await noteShipments(store, await shipmentsOnPickup(store, id), {
      note: `Pickup failed: ${body.failReason}`,
      changes: { pickupId: null },
    });
  } else {
    await collect(store, pickup, body.missedShipmentIds ?? []);
  }
  await store.patch('pickups', pickup, {
    status: body.outcome,
    movedBy: store.user.id,
    failReason: hasFailed ? body.failReason : null,
  });
  return getPickup(store, id);
}

export async function cancelPickup(store: Store, { id }: { id: string }) {
  const pickup = await requireScheduled(store, id);
  await freeShipments(store, await shipmentsOnPickup(store, id));
  await store.patch('pickups', pickup, {
    status: 'CANCELLED',
    movedBy: store.user.id,
  });
  return getPickup(store, id);
}
