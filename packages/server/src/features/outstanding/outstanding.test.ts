import { newFirm, serverForTests } from '../../testing';

const server = serverForTests();

test('a new firm owes and is owed nothing', async () => {
  const { admin } = await newFirm(server);
  expect(await admin.listOutstanding()).toMatchObject({
    items: [],
    totals: { balance: '0.00' },
  });
});
