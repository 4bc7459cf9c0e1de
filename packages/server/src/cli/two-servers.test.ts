import { randomUUID } from 'node:crypto';

import { commandForTests, seedFirm } from '../testing/processes';
import { allocationTo, newDraft, receipt } from '../testing/trade';

const haulbook = commandForTests();
const TEN = Array.from({ length: 10 }, (_, index) => index);
const statusesOf = answers => answers.map(({ status }) => status).sort();

/** `desk(n)` calls one of two server processes that share a database. */
async function twoServers(fill) {
  const settings = await haulbook.newSettings();
  const firm = await seedFirm(settings, fill);
  const servers = await Promise.all([
    haulbook.serve(settings),
    haulbook.serve(settings),
  ]);
  const desk = (index, user = firm.admin) => servers[index % 2].as(user);
  return { firm, desk };
}

const tenDrafts = async firm => ({
  drafts: await Promise.all(TEN.map(() => newDraft(firm))),
});

test('both may start at once on an empty database', async () => {
  const settings = await haulbook.newSettings();
  const servers = await Promise.all([
    haulbook.serve(settings),
    haulbook.serve(settings),
  ]);
  for (const { origin } of servers)
    expect((await fetch(`${origin}/health`)).status).toBe(200);
});

test('ten drafts issued at once get the numbers 1 to 10', async () => {
  const { firm, desk } = await twoServers(tenDrafts);
  const issued = await Promise.all(
    firm.drafts.map(({ id }, index) => desk(index).issueInvoice({ id })),
  );
  expect(new Set(issued.map(({ number }) => number))).toEqual(
    new Set(TEN.map(index => `INV-${index + 1}`)),
  );
});

test('of two receipts for the whole of one invoice, one is refused', async () => {
  const { firm, desk } = await twoServers(tenDrafts);
  for (const { id } of firm.drafts) {
    const invoice = await desk(0).issueInvoice({ id });
    const body = receipt(
      firm,
      invoice.total,
      allocationTo(invoice, invoice.total),
    );
    const answers = await Promise.all(
      [0, 1].map(index => desk(index).raw.createPayment({ body })),
    );
    expect(statusesOf(answers)).toEqual([201, 422]);
    expect(await desk(1).getInvoice({ id })).toMatchObject({
      status: 'PAID',
      paidAmount: '1180.00',
    });
  }
  expect((await desk(0).listPayments()).items).toHaveLength(10);
});

test('two admins who demote each other at once leave one', async () => {
  const { firm, desk } = await twoServers(async ({ addMember }) => ({
    partner: await addMember('ADMIN'),
  }));
  const admins = [firm.admin, firm.partner];
  const memberIds = [
    (await desk(0).getMe()).membership.id,
    firm.partner.memberId,
  ];
  const setRole = (by, role) =>
    desk(by, admins[by]).raw.updateMember({
      id: memberIds[1 - by],
      body: { role },
    });

  for (let round = 0; round < 10; round++) {
    const answers = await Promise.all([
      setRole(0, 'VIEWER'),
      setRole(1, 'VIEWER'),
    ]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    const winner = answers.findIndex(({ status }) => status === 200);
    const { items } = await desk(winner, admins[winner]).listMembers();
    expect(items.map(({ role }) => role).sort()).toEqual(['ADMIN', 'VIEWER']);
    await setRole(winner, 'ADMIN');
  }
});

test('one key sent to both books once, and gets one answer', async () => {
  const { firm, desk } = await twoServers();
  for (let round = 0; round < 10; round++) {
    const request = { body: firm.booking(), key: randomUUID() };
    const [first, ...others] = await Promise.all(
      [0, 1, 2, 3].map(index => desk(index).createShipment(request)),
    );
    expect(others).toEqual([first, first, first]);
  }
  expect((await desk(0).listShipments()).items).toHaveLength(10);
});
