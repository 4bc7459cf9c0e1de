import { billingFor, deliver, paying } from '../packages/server/src/testing';

import { expect, test } from './support';
import { input } from './support/controls';
import { button, field, fromMenu, heading, text } from './support/locators';

async function issue(page) {
  await button(page, 'Issue…').click();
  await button(page, /^Issue$/).click();
}

test('check 7: invoice totals', async ({ page, firm, signIn }) => {
  await billingFor(firm).bookEach(['1000', '500']);
  await signIn(await firm.addMember('ACCOUNTS'));
  await page.getByRole('tab', { name: 'Billing' }).click();
  await button(page, 'New Invoice').click();
  await button(page, /Lotus Textiles.*2 shipments.*₹1,500.00/).click();
  await button(page, 'Select all').click();
  await expect(text(page, 'Subtotal ₹1,500.00')).toBeVisible();
  await expect(text(page, 'Tax at 18% ₹270.00')).toBeVisible();
  await expect(text(page, '₹1,770.00')).toBeVisible();
  await button(page, 'Save').click();

  await expect(heading(page, 'Draft invoice')).toBeVisible();
  await issue(page);
  await expect(heading(page, 'INV-1')).toBeVisible();
  expect((await firm.admin.getOrganisation(firm.org)).nextInvoiceNo).toBe(2);

  const download = page.waitForEvent('download');
  await button(page, 'Share PDF').click();
  expect((await download).suggestedFilename()).toBe('INV-1.pdf');
  await button(page, 'Back').click();
  await expect(button(page, /^INV-1.*₹1,770.00.*Issued/)).toBeVisible();

  const csv = page.waitForEvent('download');
  await fromMenu(page, 'Export as CSV');
  expect((await csv).suggestedFilename()).toBe('Invoices.csv');
});

test('check 10: void rule', async ({ page, firm, signIn }) => {
  const books = billingFor(firm);
  const invoice = await books.invoice(['1000']);
  await books.receive('1180', {
    date: invoice.issueDate,
    ...paying(invoice, '1180'),
  });
  await signIn(firm.admin, `invoices/${invoice.id}`);
  await fromMenu(page, 'Void');
  await expect(text(page, /INV-1 has payments against it/)).toBeVisible();
  expect((await firm.admin.getInvoice(invoice)).status).toBe('PAID');
});

test('an invoice is voided, reissued and corrected', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await billingFor(firm).invoice(['111.25', '500']);
  await signIn(firm.admin, `invoices/${id}`);
  await fromMenu(page, 'Void');
  await field(page, 'Reason').fill('One line was disputed');
  await button(page, 'Void').click();
  await expect(text(page, /Voided.*One line was disputed/)).toBeVisible();

  await button(page, 'Reissue').click();
  await button(page, 'Edit').click();
  await page.getByRole('checkbox', { name: /DEL000002/ }).click();
  await expect(text(page, 'Tax at 18% ₹20.03')).toBeVisible();
  await button(page, 'Save').click();
  await issue(page);
  await expect(heading(page, 'INV-2')).toBeVisible();
  await expect(text(page, '₹131.28')).toBeVisible();
});

test('a draft needs a shipment and dates in order, and can be deleted', async ({
  page,
  firm,
  signIn,
}) => {
  await firm.book();
  await signIn(firm.admin, `invoices/form?customerId=${firm.customer.id}`);
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose at least one shipment')).toBeVisible();
  await page.getByRole('checkbox').click();
  await input(page, 'Due date').fill('2020-01-01');
  await button(page, 'Save').click();
  await expect(
    text(page, 'The due date can’t be before the issue date'),
  ).toBeVisible();
  await button(page, 'Clear').click();
  await button(page, 'Save').click();

  await expect(heading(page, 'Draft invoice')).toBeVisible();
  await fromMenu(page, 'Delete draft');
  await button(page, 'Delete').click();
  await expect(heading(page, 'Draft invoice')).toBeHidden();
  expect((await firm.admin.listInvoices()).items).toEqual([]);
});

test('the builder selects only last month’s bookings, or only the delivered', async ({
  page,
  server,
  firm,
  signIn,
}) => {
  server.setNow('2026-12-31T18:00:00Z');
  await firm.book({ freight: '100' });
  const now = '2026-12-31T18:45:00Z';
  server.setNow(now);
  await page.clock.setSystemTime(now);
  await deliver(firm.admin, [await firm.book({ freight: '20' })]);
  await signIn(firm.admin, `invoices/form?customerId=${firm.customer.id}`);
  for (const [name, subtotal] of [
    ['Booked up to 31 Dec 2026', '₹100.00'],
    ['Delivered', '₹20.00'],
  ]) {
    await button(page, 'Select only some').click();
    await page.getByRole('menuitem', { name }).click();
    await expect(text(page, `Subtotal ${subtotal}`)).toBeVisible();
  }
});

test('an opening invoice is entered, and found among the overdue', async ({
  page,
  firm,
  signIn,
}) => {
  await billingFor(firm).invoice(['1']);
  await signIn(firm.admin, 'invoices');
  await fromMenu(page, 'Enter an opening invoice');
  await button(page, /^Customer/).click();
  await button(page, /^Lotus Textiles/).click();
  await field(page, 'Old number').fill('OLD/77');
  await input(page, 'Issue date').fill('2024-05-01');
  await field(page, 'Amount').fill('12,50');
  await button(page, 'Save').click();
  await expect(heading(page, 'OLD/77')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Status/).click();
  await page.getByRole('menuitem', { name: 'Overdue' }).click();
  await expect(button(page, /^OLD\/77.*days overdue.*₹12.50/)).toBeVisible();
  await expect(button(page, /^INV-1/)).toBeHidden();
});

test('a viewer reads an invoice, and is offered no change', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await billingFor(firm).invoice(['1']);
  await signIn(await firm.addMember('VIEWER'), `invoices/${id}`);
  await expect(button(page, 'Share PDF')).toBeVisible();
  await expect(button(page, /Record payment|More/)).toBeHidden();
});

test.describe('from Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a draft saved three times is still due on 1 March', async ({
    page,
    firm,
    signIn,
  }) => {
    const dueDate = '2099-03-01';
    const { id } = await billingFor(firm).draft(['1'], { dueDate });
    await signIn(firm.admin, `invoices/${id}`);
    for (let saves = 0; saves < 3; saves++) {
      await button(page, 'Edit').click();
      await expect(input(page, 'Due date')).toHaveValue(dueDate);
      await button(page, 'Save').click();
      await expect(text(page, '1 Mar 2099')).toBeVisible();
    }
    expect((await firm.admin.getInvoice({ id })).dueDate).toBe(dueDate);
  });
});
