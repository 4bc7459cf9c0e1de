import { partyMatches } from '@haulbook/data';

import { newFirm, serverForTests } from '../../testing';

const server = serverForTests();

test.each([
  ['emile', true],
  ['CAFÉ émile', true],
  ['098111 22', true],
  ['07aab', true],
  ['%', false],
  ['_', false],
])(
  'searching %j gives %s, online and in the cache alike',
  async (q, isFound) => {
    const { admin, addParty } = await newFirm(server);
    const party = await addParty('CUSTOMER', 'Émile Café', {
      phone: '+91-98111-22333',
      taxId: '07AABCE',
    });
    expect((await admin.listParties({ query: { q } })).items).toEqual(
      isFound ? [party] : [],
    );
    expect(partyMatches(party, q)).toBe(isFound);
  },
);

test('a party with records is deactivated, not deleted', async () => {
  const { admin, customer, vendor, book } = await newFirm(server);
  await book();
  expect((await admin.raw.deleteParty({ id: customer.id })).body.code).toBe(
    'PARTY_HAS_RECORDS',
  );
  expect(
    await admin.updateParty({ id: customer.id, body: { active: false } }),
  ).toEqual({ ...customer, active: false });
  await expect(book()).rejects.toThrow('deactivated');
  await admin.deleteParty({ id: vendor.id });
  expect((await admin.raw.getParty({ id: vendor.id })).status).toBe(404);
});

test.each([
  [{ kind: 'CUSTOMER' }, 201],
  [{ kind: 'CUSTOMER', creditDays: 30 }, 403],
  [{ kind: 'VENDOR' }, 403],
])('operations staff adding %j get %i', async (terms, status) => {
  const clerk = await (await newFirm(server)).addMember('OPS');
  const body = {
    name: 'Kaveri Foods',
    phone: '098765 43210',
    address: '',
    ...terms,
  };
  expect((await clerk.raw.createParty({ body })).status).toBe(status);
});
