import type { Instant } from '@haulbook/data';

import type { Failure, Input } from '@app/api';

export type QueuedRoute =
  'createShipment' | 'addShipmentEvent' | 'createPayment';

export type Draft<Name extends QueuedRoute = QueuedRoute> = {
  [Route in Name]: {
    /**
     * The idempotency key, and a new record's own id. It outlasts every edit, so
     * an item that was saved without our knowing can't become a second record.
     */
    id: string;
    name: Route;
    input: Input<Route>;
    /** A line by which people know it, such as "Lotus Textiles · DEL → BOM". */
    summary: string;
  };
}[Name];

export type QueuedItem<Name extends QueuedRoute = QueuedRoute> = Draft<Name> & {
  queuedAt: Instant;
  /** Its place in the queue, which holds even if the clock is set back. */
  order: number;
  /** Set while it waits for a person, and not for a connection. */
  refusal?: Failure;
};

/** The shipment that an item is about, if it isn't the item's own booking. */
function shipmentOf(item: Draft) {
  if (item.name === 'addShipmentEvent') return item.input.id;
  return item.name === 'createPayment'
    ? item.input.body.shipmentId
    : item.input.body.returnOfId;
}

/** Whether `item` can only succeed once `earlier` has. */
export function dependsOn(item: Draft, earlier: Draft) {
  const shipmentId = shipmentOf(item);
  if (earlier.name === 'createShipment') return shipmentId === earlier.id;
  // Money was taken whatever became of the delivery, so no event holds it back.
  if (earlier.name === 'createPayment' || item.name === 'createPayment') {
    return false;
  }
  const needed =
    item.name === 'createShipment'
      ? 'RETURNED'
      : item.input.body.expectedStatus;
  return (
    shipmentId === earlier.input.id && needed === earlier.input.body.status
  );
}

/** The ids of the items that wait behind a refused one. */
export function heldBack(inOrder: QueuedItem[]) {
  const stuck: QueuedItem[] = [];
  for (const item of inOrder) {
    if (item.refusal || stuck.some(earlier => dependsOn(item, earlier))) {
      stuck.push(item);
    }
  }
  return new Set(stuck.filter(item => !item.refusal).map(item => item.id));
}
