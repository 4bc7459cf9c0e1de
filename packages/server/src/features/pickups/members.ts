import { conflict, formatDate } from '@haulbook/data';

import type { ShipmentRow, Store } from '../../db';
import { movedByConflict } from '../shipments';

/** The shipments, once each is known to be BOOKED and on no other pickup. */
export async function requireCollectable(
  store: Store,
  shipmentIds: string[],
  pickupId: string,
) {
  const shipments = await store.getAll('shipments', shipmentIds, 'Shipment');
  for (const shipment of shipments) {
    if (shipment.status !== 'BOOKED') {
      throw await movedByConflict(store, shipment);
    }
    if (shipment.pickupId && shipment.pickupId !== pickupId) {
      const other = await store.get('pickups', shipment.pickupId, 'Pickup');
      throw conflict(
        'SHIPMENT_TAKEN',
        `${shipment.waybill} is already on the pickup of ${formatDate(other.date, store.today)} by ${other.assignee}`,
      );
    }
  }
  return shipments;
}

const idsOf = (shipments: { id: string }[]) => shipments.map(({ id }) => id);

export async function putOnPickup(
  store: Store,
  pickupId: string,
  shipments: ShipmentRow[],
) {
  await store.insert(
    'pickupShipments',
    shipments.map(({ id }) => ({ pickupId, shipmentId: id, missed: 0 })),
  );
  await store
    .update('shipments')
    .set({ pickupId })
    .where('id', 'in', idsOf(shipments))
    .execute();
}

/** Lets them go on another pickup. This one still lists them. */
export const freeShipments = (store: Store, shipments: { id: string }[]) =>
  store
    .update('shipments')
    .set({ pickupId: null })
    .where('id', 'in', idsOf(shipments))
    .execute();

export async function takeOffPickup(
  store: Store,
  pickupId: string,
  shipments: { id: string }[],
) {
  await freeShipments(store, shipments);
  await store
    .deleteFrom('pickupShipments')
    .where('pickupId', '=', pickupId)
    .where('shipmentId', 'in', idsOf(shipments))
    .execute();
}

/** For a shipment that no longer needs collecting. A pickup left empty is cancelled. */
export async function releaseFromPickup(
  store: Store,
  shipment: Pick<ShipmentRow, 'id' | 'pickupId'>,
) {
  if (!shipment.pickupId) return;
  const pickup = await store.get('pickups', shipment.pickupId, 'Pickup');
  if (pickup.status !== 'SCHEDULED') return;
  await takeOffPickup(store, pickup.id, [shipment]);
  const remaining = await store
    .from('pickupShipments')
    .select('shipmentId')
    .where('pickupId', '=', pickup.id)
    .limit(1)
    .executeTakeFirst();
  if (remaining) return;
  await store.patch('pickups', pickup, {
    status: 'CANCELLED',
    movedBy: store.user.id,
  });
}
