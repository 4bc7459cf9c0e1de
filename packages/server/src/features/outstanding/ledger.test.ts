import { pdfPages } from '../../pdf/testing';
import { serverForTests } from '../../testing';
import { everyItem, newBooks } from '../../testing/books';

const server = serverForTests();

async function busyAccount() {
  const books = await newBooks(server);
  const { admin, owe, receive } = books;
  await owe('1000', { date: '2026-11-10', dueDate: '2026-11-25' });
  const wrong = await owe('300', { date: '2026-12-05' });
  const cheque = await receive('400', {
    date: '2026-12-01',
    method: 'CHEQUE',
    reference: '004417',
    autoAllocate: true,
  });
  const advance = await receive('50');
  await admin.voidInvoice({ id: wrong.id, body: { reason: 'Wrong rate' } });
  await admin.reversePayment({ id: cheque.id, body: { reason: 'Bounced' } });
  await admin.refundPayment({
    id: advance.id,
    body: { amount: '20', reason: 'Asked for' },
  });
  return { ...books, id: books.customer.id };
}

const lineOf = ({ date, title, reference, detail, amount, balance }) =>
  [date, title, reference, detail, amount, balance].join(' | ');

test('lists every entry by date, with a running balance', async () => {
  const { admin, id } = await busyAccount();
  const ledger = await admin.getLedger({ id });
  expect(ledger.items.map(lineOf)).toEqual([
    '2026-11-10 | Invoice | OLD-1 | Due 25 Nov 2026 | 1000.00 | 1000.00',
    '2026-12-01 | Receipt | 004417 | Cheque | -400.00 | 600.00',
    '2026-12-05 | Invoice | OLD-2 | Due 5 Dec 2026 | 300.00 | 900.00',
    '2026-12-30 | Receipt |  | Bank transfer | -50.00 | 850.00',
    '2027-01-06 | Invoice voided | OLD-2 | Wrong rate | -300.00 | 550.00',
    '2027-01-06 | Receipt reversed | 004417 | Bounced | 400.00 | 950.00',
    '2027-01-06 | Refund |  | Asked for | 20.00 | 970.00',
  ]);
  expect(ledger).toMatchObject({
    openingBalance: '0.00',
    billed: '1000.00',
    paid: '30.00',
    closingBalance: '970.00',
  });
});

test('pages carry the same balances, in either order', async () => {
  const { admin, id } = await busyAccount();
  const from = '2026-12-01';
  const { items } = await admin.getLedger({ id, query: { from } });
  const read = latestFirst =>
    everyItem(admin.getLedger, { id, query: { from, limit: 2, latestFirst } });
  expect(await read(false)).toEqual(items);
  expect((await read(true)).reverse()).toEqual(items);
});

test.each([
  ['2026-12-01', '2026-12-30', '1000.00', 3, '850.00'],
  ['2026-12-31', '2027-01-05', '850.00', 0, '850.00'],
])('from %s to %s', async (from, to, opening, count, closing) => {
  const { admin, id } = await busyAccount();
  const ledger = await admin.getLedger({ id, query: { from, to } });
  expect(ledger.openingBalance).toBe(opening);
  expect(ledger.items).toHaveLength(count);
  expect(ledger.closingBalance).toBe(closing);
});

test('refuses a backward range, and a party of another firm', async () => {
  const { admin, id } = await busyAccount();
  const other = await newBooks(server);
  const query = { from: '2027-01-02', to: '2027-01-01' };
  for (const name of ['getLedger', 'getStatementPdf', 'exportLedger']) {
    expect((await admin.raw[name]({ id, query })).status).toBe(422);
    expect((await other.admin.raw[name]({ id })).status).toBe(404);
  }
});

test('a late bill shows its own date and the day it entered', async () => {
  const { admin, vendor, enterBill, close } = await newBooks(server);
  await close();
  await enterBill('90', { date: '2026-12-20' });
  const { items } = await admin.getLedger({ id: vendor.id });
  expect(items.map(lineOf)).toEqual([
    '2027-01-01 | Bill | NC-1 | Dated 20 Dec 2026, due 20 Dec 2026 | 90.00 | 90.00',
  ]);
});

test('a statement shows the range, its ageing and its balances', async () => {
  const { admin, id } = await busyAccount();
  const query = { from: '2026-12-01', to: '2026-12-31' };
  const pages = await pdfPages(await admin.getStatementPdf({ id, query }));
  expect(pages).toHaveLength(1);
  for (const text of [
    'Lotus Textiles',
    '1 Dec 2026 to 31 Dec 2026',
    '31–60 DAYS ₹600.00',
    'Receipt 004417 Cheque 400.00 600.00',
    'Closing balance ₹850.00',
  ]) {
    expect(pages[0]).toContain(text);
  }
  expect(pages[0]).not.toContain('Bounced');
});

test('a statement of 300 lines runs over pages and loses none', async () => {
  const { admin, customer, owe } = await newBooks(server);
  for (let line = 0; line < 300; line++) await owe('10');
  const pages = await pdfPages(await admin.getStatementPdf(customer));
  expect(pages.join(' ').match(/OLD-\d+/g)).toHaveLength(300);
  expect(pages.at(-1)).toContain('Closing balance ₹3,000.00');
});
