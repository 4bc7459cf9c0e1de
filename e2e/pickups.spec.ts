import { schedulePickup } from '../packages/server/src/testing';

import {
  button,
  checkbox,
  confirm,
  expect,
  fromMenu,
  input,
  pressAndConfirm,
  row,
  sees,
  test,
} from './support';

test('check 3: pickup completion', async ({ page, firm, signIn }) => {
  const shipment = await firm.book();
  await signIn(await firm.addMember('OPS'), 'operations/pickups');
  await button(page, 'Schedule Pickup').last().click();

  await input(page, 'Driver or vehicle').fill('Van 2');
  await button(page, 'Save').click();
  await sees(page, 'Choose at least one shipment');
  await checkbox(page, shipment.waybill).click();
  await expect(input(page, 'Address')).toHaveValue('12 Market Road, Delhi');
  await button(page, 'Save').click();

  await pressAndConfirm(page, 'Completed', 'Complete');
  await row(page, `${shipment.waybill} Picked up`).click();
  await sees(page, 'Collected by Van 2');
  const { status, events } = await firm.admin.getShipment(shipment);
  expect([status, events.length]).toEqual(['PICKED_UP', 2]);
});

test('a shipment left behind is scheduled again from its pickup', async ({
  page,
  firm,
  signIn,
}) => {
  const [taken, left] = [await firm.book(), await firm.book()];
  const { id } = await schedulePickup(firm.admin, [taken, left]);
  await signIn(firm.admin, `pickups/${id}`);

  await checkbox(page, left.waybill).click();
  await button(page, 'Completed').click();
  await sees(page, `Left behind, and still booked: ${left.waybill}`);
  await confirm(page, 'Complete');
  await sees(page, 'Completed in part');

  await button(page, 'Schedule again').click();
  await expect(checkbox(page, left.waybill)).toBeChecked();
  await button(page, 'Save').click();
  await expect(button(page, 'Completed')).toBeVisible();
  const query = { status: 'SCHEDULED' };
  expect((await firm.admin.listPickups({ query })).items).toMatchObject([
    { shipmentIds: [left.id], assignee: 'Van 2' },
  ]);
});

test('a pickup is rescheduled, and then cancelled', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await schedulePickup(firm.admin, [await firm.book()]);
  await signIn(firm.admin, `pickups/${id}`);

  await fromMenu(page, 'Reschedule or edit');
  await page.getByLabel('Until').fill('09:00');
  await button(page, 'Save').click();
  await sees(page, 'The window must end after it starts');
  await page.getByLabel('Until').fill('15:30');
  await button(page, 'Save').click();
  await sees(page, '10:00–15:30');

  await fromMenu(page, 'Cancel pickup');
  await confirm(page, 'Cancel pickup');
  await sees(page, 'Cancelled');
});
