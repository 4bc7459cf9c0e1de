import { shipmentStates } from '../packages/server/src/testing';

import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name }).last();
const timeline = page => page.getByRole('group', { name: 'Timeline' }).last();

async function choose(page, item) {
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: item }).click();
}

async function answer(page, label, text, confirm) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await button(page, confirm).click();
}

test('check 12: viewer role', async ({ page, firm, signIn }) => {
  const { id } = await shipmentStates(firm).shipmentThatIs('outForDelivery', {
    paymentMode: 'TO_PAY',
  });
  const actions = page.getByRole('button', {
    name: /^(Delivered…|Collect|Label|More)$/,
  });
  await signIn(await firm.addMember('OPS'), `shipments/${id}`);
  await expect(actions).toHaveCount(4);

  await signIn(await firm.addMember('VIEWER'), `shipments/${id}`);
  await expect(timeline(page)).toContainText('Out for delivery');
  await expect(actions).toHaveCount(0);
});

test('out for delivery, a failed attempt, and delivered', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await shipmentStates(firm).shipmentThatIs('atDestination');
  await signIn(await firm.addMember('OPS', 'BOM desk'), `shipments/${id}`);
  await button(page, 'Out for delivery').click();
  await expect(timeline(page)).toContainText('Mumbai · BOM desk');
  await choose(page, 'Failed attempt');
  await answer(page, 'Reason', 'Shop closed', 'Save');
  await button(page, 'Delivered…').click();
  await answer(page, 'Receiver’s name', 'Stores desk', 'Mark delivered');
  await expect(timeline(page)).toContainText('Received by Stores desk');
  await expect(timeline(page)).toContainText(
    'Delivery attempt failed: Shop closed',
  );
  await expect
    .poll(async () => (await firm.admin.getShipment({ id })).status)
    .toBe('DELIVERED');
});

test('a conflict says who moved it, and the screen refreshes', async ({
  page,
  firm,
  signIn,
}) => {
  const shipment = await firm.book();
  await signIn(await firm.addMember('OPS'), `shipments/${shipment.id}`);
  await expect(timeline(page)).toContainText('Head office');
  await shipmentStates(firm).tryMove(shipment, 'CANCELLED');

  await button(page, 'Received at counter').click();
  await expect(
    page.getByText('Head office marked DEL000001 “Cancelled”'),
  ).toBeVisible();
  await button(page, 'OK').click();
  await expect(timeline(page)).toContainText('Cancelled');
  await expect(button(page, 'Received at counter')).toBeHidden();
});

test('cancelling asks for a reason', async ({ page, firm, signIn }) => {
  const { id } = await firm.book();
  await signIn(firm.admin, `shipments/${id}`);
  await choose(page, 'Cancel booking');
  await button(page, 'Cancel booking').click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await answer(page, 'Reason', 'Booked twice', 'Cancel booking');
  await expect(timeline(page)).toContainText(
    /Cancelled.*Head office.*Booked twice/,
  );
});

test('a short shipment is found, returned and booked back', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await shipmentStates(firm).shipmentThatIs('short');
  await signIn(await firm.addMember('OPS'), `shipments/${id}`);
  await button(page, 'Found…').click();
  await page.getByRole('menuitem', { name: 'BOM · Mumbai' }).click();
  await expect(button(page, 'Out for delivery')).toBeVisible();
  await choose(page, 'Returned');
  await answer(page, 'Reason', 'Refused at the door', 'Mark returned');
  await button(page, 'Book the return').click();
  await button(page, 'Save').click();

  await expect(button(page, /^Return of/)).toContainText('DEL000001');
  expect((await firm.admin.listShipments()).items[0]).toMatchObject({
    waybill: 'BOM000002',
    destCode: 'DEL',
    consignee: { name: 'Lotus Textiles' },
    freight: '1000.00',
  });
  await button(page, 'Back').click();
  await expect(button(page, /^Going back as/)).toContainText('BOM000002');
  await expect(button(page, 'Book the return')).toBeHidden();
});

test('Accounts corrects the freight of a delivered shipment', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await shipmentStates(firm).shipmentThatIs('delivered');
  await signIn(await firm.addMember('ACCOUNTS'), `shipments/${id}`);
  await choose(page, 'Correct freight');
  await answer(page, 'Freight', '1,250', 'Save');
  await expect(page.getByRole('group', { name: 'Charges' })).toContainText(
    '₹1,250.00',
  );
});

test('the list is searched and filtered, online and from the cache', async ({
  page,
  context,
  firm,
  signIn,
}) => {
  const cafe = await firm.addParty('CUSTOMER', 'Émile Café');
  await firm.book({ customerId: cafe.id });
  await shipmentStates(firm).shipmentThatIs('outForDelivery');
  await signIn(await firm.addMember('OPS'));
  await page.getByRole('tab', { name: 'Operations' }).click();
  const rows = page.getByRole('button', { name: /^DEL\d/ });
  const search = page.getByPlaceholder('Waybill, customer or date');
  await expect(rows).toHaveCount(2);

  for (const isOffline of [false, true]) {
    await context.setOffline(isOffline);
    await search.fill(isOffline ? 'CAFÉ' : 'emile');
    await expect(rows).toHaveText([/DEL000001/]);
    await search.fill(isOffline ? '002' : '02');
    await expect(rows).toHaveText([/DEL000002/]);
  }
  await search.fill('');
  await button(page, /^Status/).click();
  await page.getByRole('dialog').getByText('Out for delivery').click();
  await expect(rows).toHaveText([/DEL000002/]);

  // Its detail was never opened, and it can still be delivered.
  await rows.click();
  await button(page, 'Delivered…').click();
  await answer(page, 'Receiver’s name', 'Stores desk', 'Mark delivered');
  await expect(timeline(page)).toContainText(/Delivered.*Waiting/);
  await context.setOffline(false);
  await expect(timeline(page)).toContainText(
    /Delivered.*OPS desk.*Stores desk/,
  );
});
