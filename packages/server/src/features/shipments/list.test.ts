import { matchesShipmentFilters } from '@haulbook/data';

import {
  newFirm,
  schedulePickup,
  serverForTests,
  shipmentStates,
} from '../../testing';

const server = serverForTests();
let firm;
const stateOf = new Map();

beforeAll(async () => {
  firm = await newFirm(server);
  const { shipmentThatIs, tryMove } = shipmentStates(firm);
  const add = async (state, day, changes) => {
    server.setNow(`2027-01-0${day}T06:00:00Z`);
    const shipment = await shipmentThatIs(state, changes);
    stateOf.set(shipment.id, state);
    return shipment;
  };
  const old = await add('atDestination', 1);
  await add('delivered', 1);
  await add('short', 2);
  await add('atHub', 3);
  await add('returned', 4);
  await add('inTransit', 5, { originBranchId: firm.MAA.id });
  await add('booked', 5);
  await add('cancelled', 6, { serviceType: 'EXPRESS', paymentMode: 'TO_PAY' });
  await tryMove(old, 'OUT_FOR_DELIVERY');
  stateOf.set(old.id, 'out');
  const scheduled = await add('booked', 6);
  await schedulePickup(firm.admin, [scheduled]);
  stateOf.set(scheduled.id, 'scheduled');
});

async function list(query) {
  const states = [];
  let cursor;
  do {
    const found = await firm.admin.listShipments({
      query: { ...query, cursor },
    });
    states.push(...found.items.map(({ id }) => stateOf.get(id)));
    cursor = found.nextCursor;
  } while (cursor);
  return states.join(' ');
}

test.each([
  [
    {},
    'scheduled cancelled booked inTransit returned atHub short delivered out',
  ],
  [
    { view: 'movement' },
    'cancelled out inTransit returned atHub short delivered',
  ],
  [{ status: 'IN_TRANSIT' }, 'inTransit short'],
  [{ bookedOn: '2027-01-05' }, 'booked inTransit'],
  [{ from: '2027-01-02', to: '2027-01-03' }, 'atHub short'],
  [{ short: true }, 'short'],
  [{ short: false, status: 'IN_TRANSIT' }, 'inTransit'],
  [{ stalled: true }, 'atHub short'],
  [{ uninvoiced: true }, 'returned delivered'],
  [{ awaitingPickup: true }, 'booked'],
  [{ waybill: 'DEL000002' }, 'delivered'],
  [{ serviceType: 'EXPRESS' }, 'cancelled'],
  [{ paymentMode: 'TO_PAY' }, 'cancelled'],
  [{ view: 'movement', uninvoiced: true }, 'returned delivered'],
  [{ view: 'movement', bookedOn: '2027-01-01' }, 'out delivered'],
  [{ view: 'movement', from: '2027-01-05' }, 'cancelled inTransit'],
  [{ branch: 'BOM', stalled: true }, 'short'],
  [{ branch: 'MAA' }, 'inTransit atHub'],
  [{ branch: 'BOM' }, 'inTransit returned short delivered out'],
  [
    { branch: 'BOM', view: 'movement' },
    'out inTransit returned short delivered',
  ],
  [{ branch: 'BOM', status: 'DELIVERED' }, 'delivered'],
  [{ branch: 'DEL', status: 'IN_TRANSIT' }, 'short'],
])(
  '%j lists %s, on any page size and in the cache',
  async ({ branch, ...filters }, expected) => {
    const query = { ...filters, branchId: firm[branch]?.id };
    for (const limit of [1, 2, 50]) {
      expect(await list({ ...query, limit })).toBe(expected);
    }
    const cached = (await firm.admin.listShipments()).items
      .filter(one =>
        matchesShipmentFilters(one, query, '2027-01-06T06:00:00.000Z'),
      )
      .map(({ id }) => stateOf.get(id));
    expect(cached.sort()).toEqual(expected.split(' ').sort());
  },
);
