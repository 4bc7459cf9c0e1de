import { addDays, todayIn } from '@haulbook/data';

import {
  billingFor,
  deliver,
  schedulePickup,
  sendOff,
} from '../packages/server/src/testing';

import { expect, test } from './support';
import { tab } from './support/controls';
import { button, heading, text } from './support/locators';

const waybillRows = page => page.getByRole('button', { name: /^DEL\d+/ });

/** Something behind every tile, and behind every line of "Needs attention" but one. */
async function workADay(firm) {
  const { admin, book, MAA } = firm;
  const today = todayIn(firm.org.timeZone, new Date());
  const [short, arrived] = [await book(), await book()];
  const { id } = await sendOff(admin, [short, arrived]);
  await admin.receiveManifest({ id, body: { shortShipmentIds: [short.id] } });
  await sendOff(admin, [await book({ destBranchId: MAA.id })]);
  await deliver(admin, [await book()]);
  await schedulePickup(admin, [await book()], { date: today });
  await admin.createOpeningInvoice({
    body: {
      customerId: firm.customer.id,
      number: 'OLD-7',
      issueDate: addDays(today, -40),
      amount: '900',
    },
  });
  await billingFor(firm, today).receive('200');
}

test('each figure opens the list that it counted', async ({
  page,
  firm,
  signIn,
}) => {
  await workADay(firm);
  await signIn(firm.admin);
  for (const [figure, rows, count] of [
    ['Today’s bookings: 5', waybillRows(page), 5],
    ['Pickups due: 1', page.getByRole('button', { name: /Van 2/ }), 1],
    ['In transit: 2', waybillRows(page), 2],
    ['Invoices overdue: 1', page.getByRole('button', { name: /^OLD-7/ }), 1],
    [
      'Receivable: ₹700.00',
      page.getByRole('button', { name: /Lotus.*₹700.00/ }),
      1,
    ],
    ['1 shipment short', waybillRows(page), 1],
    [
      '₹200.00 unallocated',
      page.getByRole('button', { name: /Lotus.*₹200.00/ }),
      1,
    ],
    ['1 shipment not invoiced', waybillRows(page), 1],
  ]) {
    await button(page, figure).click();
    await expect(button(page, 'Back')).toBeVisible();
    await expect(rows, figure).toHaveCount(count);
    await button(page, 'Back').click();
  }
});

test('what needs attention has its fix beside it', async ({
  page,
  firm,
  signIn,
}) => {
  await workADay(firm);
  await signIn(firm.admin);
  await button(page, '1 shipment short').click();
  await button(page, 'Found… DEL000001').click();
  await page.getByRole('menuitem', { name: 'BOM' }).click();
  await expect(text(page, 'Nothing is left to do here')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, '1 shipment short')).toBeHidden();

  await button(page, '1 shipment not invoiced').click();
  await button(page, 'Create invoice DEL000004').click();
  await expect(page.getByRole('checkbox', { name: 'DEL000004' })).toBeVisible();
});

test('a desk’s branch holds for every list of Operations, but not for a tile’s', async ({
  page,
  firm,
  signIn,
}) => {
  await workADay(firm);
  await signIn(firm.admin, 'operations/manifests');
  await button(page, 'All branches').click();
  await page.getByRole('menuitem', { name: 'MAA' }).click();
  await tab(page, 'Shipments').click();
  await expect(waybillRows(page)).toHaveText([/DEL000003/]);
  await tab(page, 'Dashboard').click();
  await button(page, 'In transit: 2').click();
  await expect(button(page, 'Back')).toBeVisible();
  await expect(waybillRows(page)).toHaveCount(2);
});

test('a branch narrows the work, and leaves the money whole', async ({
  page,
  firm,
  signIn,
}) => {
  await workADay(firm);
  await signIn(firm.admin);
  await button(page, 'All branches').click();
  await page.getByRole('menuitem', { name: 'MAA' }).click();
  await expect(button(page, 'Today’s bookings: 0')).toBeVisible();
  await expect(button(page, 'Receivable: ₹700.00')).toBeVisible();
  await button(page, 'In transit: 1').click();
  await expect(button(page, 'Back')).toBeVisible();
  await expect(waybillRows(page)).toHaveText([/DEL000003/]);
});

test('one search finds a waybill, an invoice, a manifest or a party', async ({
  page,
  firm,
  signIn,
}) => {
  await workADay(firm);
  await signIn(firm.admin);
  for (const [typed, found] of [
    ['0004', 'DEL000004'],
    ['old-7', 'OLD-7'],
    ['mf000002', 'MF000002'],
    ['NORTHLINE', 'Northline Carriers'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect(button(page, 'In transit:')).toBeHidden();
    await button(page, new RegExp(`^${found}`)).click();
    await expect(
      page.getByText(found).filter({ visible: true }).first(),
    ).toBeVisible();
    await button(page, 'Back').click();
  }
  await page.getByRole('searchbox').fill('%');
  await expect(text(page, 'Nothing found')).toBeVisible();
});

test('the figures refresh while the screen stays open', async ({
  page,
  firm,
  signIn,
}) => {
  await page.clock.install();
  await signIn(firm.admin);
  await expect(button(page, 'Today’s bookings: 0')).toBeVisible();
  await firm.book();
  await page.clock.fastForward(31_000);
  await expect(button(page, 'Today’s bookings: 1')).toBeVisible();
});

const SECTIONS = {
  Operations: ['Bookings', 'Pickups', 'Loading', 'Manifests', 'Shipments'],
  Billing: ['Invoices', 'Payments', 'Outstanding', 'Reconciliation'],
  Parties: ['Customers', 'Vendors'],
};
const OPERATING = [
  'New Booking',
  'Schedule Pickup',
  'New Loading Sheet',
  'New Manifest',
];
const BILLING = ['New Invoice', 'New Payment'];
const ADMINISTERING = ['Staff', 'Audit trail'];
const OFFERS = [
  ...OPERATING,
  ...BILLING,
  'New Customer',
  'New Vendor',
  ...ADMINISTERING,
];

for (const [role, seesMoney, offered] of [
  ['ADMIN', true, OFFERS],
  ['OPS', false, [...OPERATING, 'New Customer']],
  ['ACCOUNTS', true, [...BILLING, 'New Customer', 'New Vendor']],
  ['VIEWER', true, []],
]) {
  test(`${role} is offered its own part, and is refused nothing on the way`, async ({
    page,
    firm,
    signIn,
  }) => {
    await workADay(firm);
    const refused = [];
    page.on(
      'response',
      answer => answer.status() === 403 && refused.push(answer.url()),
    );
    await signIn(await firm.addMember(role));
    await expect(button(page, 'In transit: 2')).toBeVisible();
    await expect(button(page, 'Receivable')).toBeVisible({
      visible: seesMoney,
    });
    await expect(tab(page, 'Billing')).toBeVisible({ visible: seesMoney });

    const seen = new Set();
    async function lookAround(title) {
      await expect(heading(page, title)).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      for (const offer of OFFERS) {
        if (await button(page, new RegExp(`^${offer}`)).isVisible())
          seen.add(offer);
      }
    }
    for (const [name, sections] of Object.entries(SECTIONS)) {
      if (name === 'Billing' && !seesMoney) continue;
      await tab(page, name).click();
      for (const section of sections) {
        await tab(page, section).click();
        await expect(tab(page, section)).toHaveAttribute(
          'aria-selected',
          'true',
        );
        await lookAround(name);
      }
    }
    await tab(page, 'Settings').click();
    await lookAround('Settings');
    await expect(button(page, 'Sign out')).toBeVisible();

    expect(OFFERS.filter(offer => seen.has(offer))).toEqual(offered);
    expect(refused).toEqual([]);
  });
}
