import { LIMITS } from '@haulbook/data';

import { newFirm, serverForTests } from '../../testing';

const server = serverForTests();
const add = ({ admin }, code) =>
  admin.raw.createBranch({ body: { code, name: 'Depot', city: 'Delhi' } });

test.each([
  [' del ', 409],
  ['DEL1', 409],
  ['DEL120', 409],
  ['DEL01', 201],
  ['DEL1A', 201],
  ['DE', 422],
])('beside DEL, the code %j gets %i', async (code, status) => {
  expect((await add(await newFirm(server), code)).status).toBe(status);
});

test('a code stays reserved against its look-alikes once waybills carry it', async () => {
  const firm = await newFirm(server);
  const rename = async code =>
    (await firm.admin.raw.updateBranch({ id: firm.DEL.id, body: { code } }))
      .status;
  expect(await rename('DEL1')).toBe(200);
  expect((await firm.book()).waybill).toBe('DEL1000001');
  expect(await rename('DEL')).toBe(409);
  expect(await rename('OKH')).toBe(200);
  expect((await add(firm, 'DEL')).status).toBe(409);
  expect(await rename('DEL1')).toBe(200);
  expect(await rename('OKH')).toBe(200);
});

test('branches stop at the limit', async () => {
  const firm = await newFirm(server);
  await Promise.all(
    Array.from({ length: LIMITS.branches - 3 }, (_, index) =>
      add(firm, `B${index}X`),
    ),
  );
  expect((await add(firm, 'LAST')).body.code).toBe('TOO_MANY_BRANCHES');
});
