import {
  carryToDestination,
  deliver,
  loadOnSheet,
  pickUp,
  sendOff,
} from './journeys';

/** Brings a firm's shipments into each state that the lifecycle tells apart. */
export function shipmentStates(firm) {
  const { admin } = firm;
  const read = ({ id }) => admin.getShipment({ id });

  async function tryMove(shipment, status, more, client = admin) {
    const { id, status: expectedStatus } = await read(shipment);
    const details = {
      note: 'Asked by the customer',
      receiverName: 'Stores desk',
    };
    return client.raw.addShipmentEvent({
      id,
      body: { status, expectedStatus, ...details, ...more },
    });
  }

  const JOURNEYS = {
    booked: async () => {},
    pickedUp: one => pickUp(admin, [one]),
    async loaded(one) {
      await pickUp(admin, [one]);
      return loadOnSheet(admin, [one]);
    },
    async takenOff(one) {
      const { id } = await JOURNEYS.loaded(one);
      await admin.takeOffLoadingSheet({ id, body: { shipmentIds: [one.id] } });
    },
    inTransit: one => sendOff(admin, [one]),
    async short(one) {
      const { id } = await sendOff(admin, [one]);
      await admin.receiveManifest({ id, body: { shortShipmentIds: [one.id] } });
    },
    async atHub(one) {
      await JOURNEYS.short(one);
      await tryMove(one, 'AT_BRANCH', { branchId: firm.MAA.id });
    },
    atDestination: one => carryToDestination(admin, [one]),
    async outForDelivery(one) {
      await carryToDestination(admin, [one]);
      await tryMove(one, 'OUT_FOR_DELIVERY');
    },
    delivered: one => deliver(admin, [one]),
    async returned(one) {
      await carryToDestination(admin, [one]);
      await tryMove(one, 'RETURNED');
    },
    cancelled: one => tryMove(one, 'CANCELLED'),
  };

  async function shipmentThatIs(state, changes) {
    const shipment = await firm.book(changes);
    await JOURNEYS[state](shipment);
    return read(shipment);
  }

  return { read, tryMove, shipmentThatIs };
}
