import { newId } from '../../db';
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

const record = (...args) =>
  admin.raw.createPayment({ body: firm.receiptBody(...args) });

it('names a payment in the audit trail by its party, with the amount as a change', async () => {
  const { id } = await firm.receive('150000');
  const { items } = await admin.listAuditEntries({ query: { recordId: id } });
  expect(items).toMatchObject([{ label: 'from Lotus Textiles' }]);
  expect(items[0].changes).toContainEqual({
    field: 'amount',
    from: null,
    to: '150000.00',
  });
});

it('part pays an invoice', async () => {
  const invoice = await firm.invoice(['1000', '500']);
  const payment = await firm.receive('1000', { autoAllocate: true });
  expect(payment).toMatchObject({
    unallocated: '0.00',
    reconciled: false,
    allocations: [{ docId: invoice.id, docType: 'INVOICE', amount: '1000.00' }],
  });
  expect(await admin.getInvoice(invoice)).toMatchObject({
    status: 'PART_PAID',
    paidAmount: '1000.00',
    payments: [{ paymentId: payment.id, amount: '1000.00' }],
  });
  expect(await firm.balanceOf(firm.customer)).toBe('770.00');
});

it('fills the oldest first, skips drafts, and keeps the rest as an advance', async () => {
  await firm.invoice(['100'], { dueDate: '2027-02-01' });
  await firm.invoice(['100'], { dueDate: '2027-01-10' });
  await firm.invoice(['100'], {
    issueDate: '2027-01-01',
    dueDate: '2027-01-10',
  });
  await firm.draft(['100']);
  const order = ['INV-3', 'INV-2', 'INV-1'].map(number => ({ number }));
  expect((await admin.listOpenDocuments()).items).toMatchObject(order);
  expect(await firm.receive('400', { autoAllocate: true })).toMatchObject({
    allocations: order,
    unallocated: '46.00',
  });
});

it('saves nothing when an allocation is too large for either side', async () => {
  const invoice = await firm.invoice(['1000']);
  const refused = '422 OVER_ALLOCATION allocations.0.amount';
  expect(await refusalOf(record('100', paying(invoice, '150')))).toBe(refused);
  expect(await refusalOf(record('2000', paying(invoice, '1180.01')))).toBe(
    refused,
  );
  expect((await admin.listPayments()).items).toEqual([]);
  expect(await firm.balanceOf(firm.customer)).toBe('1180.00');
});

it('pays only the party’s own issued documents', async () => {
  const other = await firm.addParty('CUSTOMER', 'Kaveri Foods');
  const theirs = await firm.invoiceOf([
    await firm.book({ customerId: other.id }),
  ]);
  const voided = await firm.invoice(['1']);
  await admin.voidInvoice({ id: voided.id, body: { reason: 'Wrong rate' } });
  const refusalFor = document => refusalOf(record('1', paying(document, '1')));

  expect(await refusalFor(theirs)).toBe('422 INVALID allocations.0.docId');
  expect(await refusalFor(await firm.bill('B', '5'))).toBe(
    '422 INVALID allocations.0.docId',
  );
  expect(await refusalFor(voided)).toBe('409 DOCUMENT_NOT_OPEN');
  expect(await refusalFor(await firm.draft(['1']))).toBe(
    '409 DOCUMENT_NOT_OPEN',
  );
  expect(await refusalFor({ id: newId() })).toBe('404 NOT_FOUND');
});

it.each([
  [{ date: '2027-01-07' }, '422 INVALID date'],
  [{ direction: 'OUT' }, '422 INVALID partyId'],
  [{ amount: '0' }, '422 INVALID amount'],
  [{ amount: 5 }, '422 INVALID amount'],
])('refuses %j', async (change, refusal) => {
  expect(await refusalOf(record('1', change))).toBe(refusal);
});

it('takes the client’s id once', async () => {
  const id = newId();
  expect((await firm.receive('1', { id })).id).toBe(id);
  expect(await refusalOf(record('2', { id }))).toBe('409 ID_TAKEN');
});

it('refuses one of two receipts that settle one invoice at once', async () => {
  const invoice = await firm.invoice(['100']);
  const settle = () => record('118', paying(invoice, '118'));
  const answers = await Promise.all([settle(), settle()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
  expect((await admin.getInvoice(invoice)).paidAmount).toBe('118.00');
});

it('allocates an advance later, by hand or from the invoice', async () => {
  const newer = await firm.receive('100');
  const older = await firm.receive('50', { date: '2027-01-02' });
  const invoice = await firm.invoice(['100']);
  expect(invoice.advance).toBe('150.00');
  await admin.allocatePayment({ id: newer.id, body: paying(invoice, '8') });
  expect(await admin.applyAdvanceToInvoice(invoice)).toMatchObject({
    status: 'PAID',
    advance: '32.00',
    payments: [
      { paymentId: newer.id, amount: '68.00' },
      { paymentId: older.id, amount: '50.00' },
    ],
  });
  expect(await refusalOf(admin.raw.applyAdvanceToInvoice(invoice))).toBe(
    '409 ALREADY_PAID',
  );
});
