import {
  billingFor,
  newFirm,
  paying,
  refusalOf,
  serverForTests,
} from '../../testing';

const server = serverForTests();
let firm, admin;
beforeEach(async () => {
  firm = billingFor(await newFirm(server));
  ({ admin } = firm);
});

const reason = 'Cheque bounced';
const goTo = day => server.setNow(`${day}T06:00:00Z`);
const takeBack = ({ id }, document) =>
  admin.unallocatePayment({ id, body: { docId: document.id } });
const allocate = ({ id }, ...args) =>
  admin.allocatePayment({ id, body: paying(...args) });
const totalsAsOf = async asOf =>
  (await admin.listOutstanding({ query: { asOf } })).totals;

it('reopens what a reversed payment paid', async () => {
  const invoice = await firm.invoice(['1500']);
  const { id } = await firm.receive('1000', { autoAllocate: true });
  goTo('2027-01-09');
  expect(await admin.reversePayment({ id, body: { reason } })).toMatchObject({
    reversedOn: '2027-01-09',
    allocations: [],
    unallocated: '0.00',
  });

  expect(await admin.getInvoice(invoice)).toMatchObject({
    status: 'ISSUED',
    balance: '1770.00',
    payments: [],
  });
  expect((await admin.listOpenDocuments()).items).toHaveLength(1);
  expect((await totalsAsOf('2027-01-08')).balance).toBe('770.00');
  expect(
    await refusalOf(admin.raw.reversePayment({ id, body: { reason } })),
  ).toBe('409 PAYMENT_REVERSED');
  expect(
    (await admin.voidInvoice({ id: invoice.id, body: { reason } })).status,
  ).toBe('VOID');
});

it('refunds no more than is unallocated, and is owed a refund from a bounced cheque', async () => {
  await firm.invoice(['100']);
  const { id } = await firm.receive('200', { autoAllocate: true });
  const refund = amount =>
    admin.raw.refundPayment({ id, body: { amount, reason: 'Overpaid' } });
  expect(await refusalOf(refund('82.01'))).toBe('422 OVER_REFUND amount');
  expect((await refund('30')).body).toMatchObject({
    refunded: '30.00',
    unallocated: '52.00',
  });
  expect(await firm.balanceOf(firm.customer)).toBe('-52.00');

  const { history } = await admin.reversePayment({ id, body: { reason } });
  expect(history).toMatchObject([
    { kind: 'ALLOCATION', amount: '118.00', note: 'INV-1' },
    { kind: 'REFUND', amount: '30.00', note: 'Overpaid' },
    { kind: 'TAKE_BACK', amount: '118.00', note: 'INV-1' },
    { kind: 'REVERSAL', amount: '170.00', note: reason },
  ]);
  expect(await firm.balanceOf(firm.customer)).toBe('148.00');

  const { allocations } = await firm.receive('148', { autoAllocate: true });
  expect(allocations).toMatchObject([
    { number: 'INV-1', amount: '118.00' },
    { number: expect.stringMatching(/^Refund \d+ owed$/), amount: '30.00' },
  ]);
  expect((await admin.listOutstanding()).items).toEqual([]);
  expect((await firm.invoice(['1'])).number).toBe('INV-2');
});

it('owes a vendor its refund of a payment that bounced, unless that is voided', async () => {
  const { vendor } = firm;
  const { id } = await firm.receive('50', {
    direction: 'OUT',
    partyId: vendor.id,
  });
  await admin.refundPayment({ id, body: { amount: '50', reason: 'Unused' } });
  await admin.reversePayment({ id, body: { reason } });
  expect(await firm.balanceOf(vendor)).toBe('50.00');

  const [bill] = (await admin.listVendorBills()).items;
  await admin.voidVendorBill({ id: bill.id, body: { reason: 'Never paid' } });
  expect(await firm.balanceOf(vendor)).toBe('0.00');
});

it('takes back one document’s allocation, once', async () => {
  const [first, second] = [
    await firm.invoice(['100']),
    await firm.invoice(['100']),
  ];
  const payment = await firm.receive('200', { autoAllocate: true });
  expect(await takeBack(payment, first)).toMatchObject({
    unallocated: '118.00',
    allocations: [{ docId: second.id }],
  });
  expect(
    await refusalOf(
      admin.raw.unallocatePayment({
        id: payment.id,
        body: { docId: first.id },
      }),
    ),
  ).toBe('409 NOT_ALLOCATED');
});

describe('an allocation’s date', () => {
  const dateOf = async allocating => (await allocating).history.at(-1).date;
  let early, late, payment;
  beforeEach(async () => {
    early = await firm.invoice(['100'], { issueDate: '2026-12-01' });
    late = await firm.invoice(['100'], { issueDate: '2026-12-20' });
    payment = await firm.receive('100', { date: '2026-12-10' });
  });

  it('is the later of the payment’s and the document’s', async () => {
    expect(await dateOf(allocate(payment, early, '1'))).toBe('2026-12-10');
    expect(await dateOf(allocate(payment, late, '1'))).toBe('2026-12-20');
  });

  it('is never in a closed period', async () => {
    await firm.close('2026-12-31');
    expect(await dateOf(allocate(payment, early, '1'))).toBe('2027-01-01');
  });

  it('is never before a take-back on either side', async () => {
    const another = await firm.receive('100', { date: '2026-12-10' });
    await allocate(payment, early, '100');
    await takeBack(payment, early);
    goTo('2027-01-20');
    expect(await dateOf(allocate(payment, late, '100'))).toBe('2027-01-06');
    expect(await dateOf(allocate(another, early, '100'))).toBe('2027-01-06');
  });
});

it('leaves a closed day alone, and brings a corrected payment up again', async () => {
  const invoice = await firm.invoice(['100'], { issueDate: '2026-12-01' });
  const payment = await firm.receive('150', {
    date: '2026-12-10',
    autoAllocate: true,
  });
  await firm.close('2026-12-31');
  const closed = await totalsAsOf('2026-12-31');
  const { id, reconciled } = await admin.getPayment(payment);
  expect(reconciled).toBe(true);
  expect(
    await refusalOf(
      admin.raw.createPayment({
        body: firm.receiptBody('1', { date: '2026-12-31' }),
      }),
    ),
  ).toBe('422 PERIOD_CLOSED date');

  expect((await takeBack(payment, invoice)).reconciled).toBe(false);
  await admin.refundPayment({ id, body: { amount: '10', reason } });
  await admin.reversePayment({ id, body: { reason } });
  await admin.voidInvoice({ id: invoice.id, body: { reason } });
  expect(await totalsAsOf('2026-12-31')).toEqual(closed);
});
