import { todayIn } from '@haulbook/data';

import { billingFor, paying, sendOff } from '../packages/server/src/testing';

import { expect, test } from './support';
import { button, field, fromMenu, heading, text } from './support/locators';

const amount = page => field(page, /^Amount$/);

const booksOf = firm =>
  billingFor(firm, todayIn(firm.org.timeZone, new Date()));
const payments = async firm => (await firm.admin.listPayments()).items;

async function openPayments(page) {
  await page.getByRole('tab', { name: 'Billing' }).click();
  await page.getByRole('tab', { name: 'Payments' }).click();
}

async function startReceipt(page, typed) {
  await button(page, 'New Payment').click();
  await button(page, /^Customer/).click();
  await button(page, /^Lotus Textiles/).click();
  await amount(page).fill(typed);
}

test('check 8: part payment', async ({ page, firm, signIn }) => {
  const books = booksOf(firm);
  await books.invoice(['1000', '500']);
  await signIn(await firm.addMember('ACCOUNTS'));
  await openPayments(page);
  await startReceipt(page, '1000');
  await expect(text(page, 'Owes ₹1,770.00')).toBeVisible();
  await button(page, 'Auto-allocate').click();
  await expect(text(page, '₹770.00 left')).toBeVisible();
  await button(page, 'Save').click();
  await expect(
    button(page, /Lotus Textiles.*Received.*₹1,000.00/),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(button(page, /^INV-1.*₹770.00.left.*Part paid/)).toBeVisible();
  expect(await books.balanceOf(firm.customer)).toBe('770.00');
});

test('check 9: over-allocation', async ({ page, firm, signIn }) => {
  await booksOf(firm).invoice(['1000']);
  await signIn(firm.admin, 'payments');
  await startReceipt(page, '100');
  await field(page, 'Amount for INV-1').fill('150');
  await expect(text(page, 'Over-allocated')).toBeVisible();
  await button(page, 'Save').click();
  await expect(
    text(page, 'The payment has only ₹100.00 left to allocate'),
  ).toBeVisible();
  expect(await payments(firm)).toEqual([]);

  await amount(page).fill('150');
  await button(page, 'Save').click();
  await expect(button(page, /Lotus Textiles.*₹150.00/)).toBeVisible();
});

test('the form shows the server’s refusal, and saves nothing', async ({
  page,
  firm,
  signIn,
}) => {
  const books = booksOf(firm);
  const invoice = await books.invoice(['100']);
  await signIn(firm.admin, `invoices/${invoice.id}`);
  await button(page, 'Record payment').click();
  await expect(text(page, 'Settles it')).toBeVisible();
  await books.receive('100', paying(invoice, '100'));
  await button(page, 'Save').click();
  await expect(text(page, 'INV-1 has only ₹18.00 open')).toBeVisible();
  expect(await payments(firm)).toHaveLength(1);
});

test('a payment from an invoice follows an amount typed on a comma keypad', async ({
  page,
  firm,
  signIn,
}) => {
  const books = booksOf(firm);
  await books.invoice(['100']);
  const { id } = await books.invoice(['100']);
  await signIn(firm.admin, `invoices/${id}`);
  await button(page, 'Record payment').click();
  await expect(amount(page)).toHaveValue('₹118.00');
  await amount(page).fill('12,50');
  await expect(field(page, 'Amount for INV-2')).toHaveValue('₹12.50');
  await field(page, 'Amount for INV-2').fill('2,5');
  await amount(page).fill('20,50');
  await button(page, 'Save').click();
  await expect(text(page, 'Part paid')).toBeVisible();
  expect(await payments(firm)).toMatchObject([
    { amount: '20.50', allocations: [{ docId: id, amount: '2.50' }] },
  ]);

  await button(page, 'Use advance').click();
  await expect(text(page, '₹97.50')).toBeVisible();
});

test('leaving a payment asks only once something was typed', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await booksOf(firm).invoice(['100']);
  await signIn(firm.admin, `invoices/${id}`);
  await button(page, 'Record payment').click();
  await expect(text(page, 'Settles it')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Record payment').click();
  await field(page, 'Reference').fill('UTR 88412');
  await button(page, 'Cancel').click();
  await expect(button(page, /^Discard/)).toBeVisible();
});

test('a payment that turns to a vendor leaves the customer’s invoices', async ({
  page,
  firm,
  signIn,
}) => {
  await booksOf(firm).invoice(['100']);
  await signIn(firm.admin, 'payments');
  await startReceipt(page, '50');
  await button(page, 'Auto-allocate').click();
  await page.getByRole('radio', { name: 'Paid to vendor' }).click();
  await expect(page.getByRole('checkbox')).toBeHidden();
  await button(page, /^Vendor/).click();
  await button(page, /^Northline/).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => payments(firm))
    .toMatchObject([
      { direction: 'OUT', allocations: [], unallocated: '50.00' },
    ]);
});

test('ticking invoices adds up an amount that wasn’t typed', async ({
  page,
  firm,
  signIn,
}) => {
  const books = booksOf(firm);
  for (const freight of ['100', '200', '400']) await books.invoice([freight]);
  await signIn(firm.admin, `payments/form?partyId=${firm.customer.id}`);
  await page.getByRole('checkbox', { name: /INV-1/ }).click();
  await page.getByRole('checkbox', { name: /INV-3/ }).click();
  await expect(amount(page)).toHaveValue('₹590.00');
  await page.getByRole('checkbox', { name: /INV-1/ }).click();
  await expect(amount(page)).toHaveValue('₹472.00');
  await expect(field(page, 'Amount for INV-1')).toHaveValue('');
});

test('among many invoices, the one being paid is first and others are found', async ({
  page,
  firm,
  signIn,
}) => {
  const books = booksOf(firm);
  const invoices = [];
  while (invoices.length < 12) invoices.push(await books.invoice(['100']));
  await signIn(firm.admin, `invoices/${invoices[11].id}`);
  await button(page, 'Record payment').click();
  const rows = page.getByRole('checkbox');
  await expect(rows.first()).toHaveAccessibleName(/^INV-12/);
  await expect(rows.first()).toBeChecked();

  await amount(page).fill('250');
  await button(page, 'Auto-allocate').click();
  await expect(field(page, 'Amount for INV-3')).toHaveValue('₹14.00');
  await button(page, 'Clear the allocations').click();
  for (const number of ['INV-7', 'INV-9']) {
    await page.getByRole('searchbox').last().fill(number);
    await page.getByRole('checkbox', { name: number }).click();
    await expect(rows).toHaveCount(1);
  }
  await button(page, 'Save').click();
  await expect(text(page, '₹14.00 is unallocated')).toBeVisible();
  const [{ allocations }] = await payments(firm);
  expect(allocations.map(({ number }) => number).sort()).toEqual([
    'INV-7',
    'INV-9',
  ]);
});

test('an advance is allocated, taken back, refunded and reversed', async ({
  page,
  firm,
  signIn,
}) => {
  const books = booksOf(firm);
  await books.invoice(['100']);
  const { id } = await books.receive('200');
  await signIn(firm.admin, `payments/${id}`);
  await button(page, 'Allocate').click();
  await page.getByRole('checkbox', { name: /INV-1/ }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Part allocated')).toBeVisible();

  await button(page, 'Take back from INV-1').click();
  await button(page, /^Take back$/).click();
  await expect(text(page, 'Taken back ₹118.00')).toBeVisible();

  await fromMenu(page, 'Refund');
  await amount(page).fill('12,50');
  await field(page, 'Reason').fill('Paid twice');
  await button(page, 'Save').click();
  await expect(text(page, 'Refunded ₹12.50')).toBeVisible();

  await fromMenu(page, 'Reverse');
  await field(page, 'Reason').fill('Cheque bounced');
  await button(page, 'Reverse').click();
  await expect(text(page, 'Reversed ₹187.50')).toBeVisible();
  expect(await books.balanceOf(firm.customer)).toBe('130.50');

  await page.goto('invoices');
  await button(page, /^Refund \d+ owed/).click();
  await expect(text(page, 'Debit note')).toBeVisible();
  await fromMenu(page, 'Void');
  await field(page, 'Reason').fill('Never paid out');
  await button(page, 'Void').click();
  await expect(text(page, /Voided.*Never paid out/)).toBeVisible();
  await expect(button(page, 'Reissue')).toBeHidden();
});

test('offline, a payment is pending, and a refused one is mended', async ({
  page,
  context,
  firm,
  signIn,
}) => {
  const books = booksOf(firm);
  const [first, second] = [
    await books.invoice(['100']),
    await books.invoice(['100']),
  ];
  const fetchedAhead = page.waitForResponse(/open-documents/);
  await signIn(firm.admin);
  await fetchedAhead;
  await openPayments(page);
  await expect(text(page, 'No payments yet')).toBeVisible();
  await context.setOffline(true);
  await startReceipt(page, '118');
  await button(page, 'Auto-allocate').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Pending.*Lotus Textiles.*₹118.00/)).toBeVisible();

  await books.receive('118', paying(first, '118'));
  await context.setOffline(false);
  await expect(text(page, 'INV-1 is already paid')).toBeVisible();
  await button(page, /^Pending/).click();
  await page.getByRole('menuitem', { name: 'Edit' }).click();
  await page.getByRole('checkbox', { name: /INV-2/ }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await firm.admin.getInvoice(second)).status)
    .toBe('PAID');
  await expect(button(page, /^Pending/)).toBeHidden();
});

test('offline, an invoice shows its unsent payment and isn’t paid twice', async ({
  page,
  context,
  firm,
  signIn,
}) => {
  const invoice = await booksOf(firm).invoice(['100']);
  await signIn(firm.admin, `invoices/${invoice.id}`);
  await button(page, 'Record payment').click();
  await expect(text(page, 'Settles it')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(text(page, '₹118.00 is recorded against this')).toBeVisible();
  await expect(button(page, 'Record payment')).toBeHidden();
  await context.setOffline(false);
  await expect(text(page, 'Left to pay')).toBeVisible();
  await expect(text(page, 'is recorded against this')).toBeHidden();
});

test('OPS collects for a shipment, online and offline', async ({
  page,
  context,
  firm,
  signIn,
}) => {
  const shipment = await firm.book({ paymentMode: 'TO_PAY', freight: '100' });
  await signIn(await firm.addMember('OPS'), `shipments/${shipment.id}`);
  await button(page, /^Collect/).click();
  await expect(amount(page)).toHaveValue('₹118.00');
  await amount(page).fill('200');
  await button(page, 'Save').click();
  await expect(text(page, 'Only ₹118.00 is left to collect')).toBeVisible();
  await amount(page).fill('12,50');
  await button(page, 'Save').click();
  await expect(text(page, /collect ₹105.50/i)).toBeVisible();

  await context.setOffline(true);
  await button(page, /^Collect/).click();
  await button(page, 'Record').click();
  await expect(text(page, /₹105.50. Pending/)).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => payments(firm))
    .toMatchObject([
      { amount: '105.50', method: 'CASH', waiting: true },
      { amount: '12.50', shipmentId: shipment.id },
    ]);
});

test('a vendor’s bill is entered against a manifest, and paid', async ({
  page,
  firm,
  signIn,
}) => {
  await sendOff(firm.admin, [await firm.book()], {
    vendorId: firm.vendor.id,
    vendorCost: '900',
  });
  await signIn(await firm.addMember('ACCOUNTS'));
  await openPayments(page);
  await button(page, 'Vendor bills').click();
  await button(page, 'New Bill').click();
  await field(page, 'Bill number').fill('NC-2210');
  await button(page, /^Manifest/).click();
  await button(page, /^MF000001/).click();
  await expect(button(page, /^Vendor.*Northline/)).toBeVisible();
  await expect(amount(page)).toHaveValue('₹900.00');
  await amount(page).fill('912,50');
  await button(page, 'Save').click();

  await expect(heading(page, 'NC-2210')).toBeVisible();
  await button(page, 'Record payment').click();
  await expect(text(page, 'You owe ₹912.50')).toBeVisible();
  await expect(text(page, 'Settles it')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(button(page, /^NC-2210.*₹912.50.*Paid/)).toBeVisible();
});

test.describe('on a phone that is still on 31 March', () => {
  test.use({ timezoneId: 'UTC' });

  test('“today” at 00:15 in Kolkata is 1 April', async ({
    page,
    server,
    firm,
    signIn,
  }) => {
    const now = '2027-03-31T18:45:00Z';
    server.setNow(now);
    await page.clock.setSystemTime(now);
    await signIn(firm.admin, 'payments');
    await startReceipt(page, '1');
    await button(page, 'Save').click();
    await expect
      .poll(() => payments(firm))
      .toMatchObject([{ date: '2027-04-01' }]);
  });
});
