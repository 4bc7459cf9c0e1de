import { matchesShipmentSearch, readShipmentSearch } from '@haulbook/data';

import { newFirm, serverForTests } from '../../testing';

const server = serverForTests();

const continueFrom = (firm, nextWaybillNo) =>
  server.database.write(null, db =>
    db
      .updateTable('orgs')
      .set({ nextWaybillNo })
      .where('id', '=', firm.org.id)
      .execute(),
  );

describe('search', () => {
  let firm;
  const booked = [];
  beforeAll(async () => {
    firm = await newFirm(server);
    const cafe = await firm.addParty('CUSTOMER', 'Émile Café');
    const delta = await firm.addParty('CUSTOMER', 'Delta 100% 23');
    const bookings = [
      [23, firm.customer, firm.DEL, '2027-01-04'],
      [123, cafe, firm.DEL, '2027-01-04'],
      [1230, delta, firm.BOM, '2027-01-05'],
      [5123, cafe, firm.BOM, '2027-01-05'],
      [512_399, delta, firm.DEL, '2027-01-06'],
      [1_000_123, firm.customer, firm.DEL, '2027-01-06'],
    ];
    for (const [serial, customer, origin, day] of bookings) {
      await continueFrom(firm, serial);
      booked.push(
        await firm.book({
          customerId: customer.id,
          originBranchId: origin.id,
          at: `${day}T05:00:00Z`,
        }),
      );
    }
  });

  async function find(q, limit, more) {
    const waybills = [];
    let cursor;
    do {
      const found = await firm.admin.listShipments({
        query: { q, limit, cursor, ...more },
      });
      waybills.push(...found.items.map(item => item.waybill));
      cursor = found.nextCursor;
    } while (cursor);
    return waybills;
  }

  test.each([
    ['del000123', ['DEL000123']],
    ['DEL 123', ['DEL000123']],
    ['123', ['DEL000123', 'DEL1000123', 'BOM005123']],
    [
      '23',
      [
        'DEL000023',
        'DEL1000123',
        'BOM005123',
        'DEL000123',
        'DEL512399',
        'BOM001230',
      ],
    ],
    ['5123', ['BOM005123', 'DEL512399']],
    ['bom', ['BOM005123', 'BOM001230']],
    ['del', ['DEL512399', 'BOM001230', 'DEL1000123', 'DEL000123', 'DEL000023']],
    ['emile', ['BOM005123', 'DEL000123']],
    ['CAFÉ', ['BOM005123', 'DEL000123']],
    ['%', ['DEL512399', 'BOM001230']],
    ['5 jan', ['BOM005123', 'BOM001230']],
    ['cafe 4/1/27', ['DEL000123']],
    ["_'", []],
    ['999999999999999', []],
    ['9'.repeat(40), []],
  ])(
    '“%s” finds %j, on any page size and in the cache',
    async (q, expected) => {
      expect(await find(q, 50)).toEqual(expected);
      expect(await find(q, 1)).toEqual(expected);
      const search = readShipmentSearch(q, {
        today: '2027-01-06',
        country: 'IN',
      });
      expect(
        booked
          .filter(shipment => matchesShipmentSearch(shipment, search))
          .map(shipment => shipment.waybill)
          .sort(),
      ).toEqual([...expected].sort());
    },
  );

  test('filters narrow a search', async () => {
    expect(await find('123', 50, { branchId: firm.BOM.id })).toEqual([
      'BOM005123',
    ]);
    const customerId = firm.customer.id;
    expect(await find('del', 1, { customerId })).toEqual([
      'DEL1000123',
      'DEL000023',
    ]);
    expect(await find('emile', 1, { customerId })).toEqual([]);
    expect(await find('emile', 1, { to: '2027-01-04' })).toEqual(['DEL000123']);
  });

  test('a cursor that was made up is refused', async () => {
    const query = { q: '123', cursor: 'nonsense' };
    expect((await firm.admin.raw.listShipments({ query })).status).toBe(422);
  });
});
