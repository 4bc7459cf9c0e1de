import { schedulePickup } from '../packages/server/src/testing';

import { expect, test } from './support';
import { atTheDock } from './support/dock';

test('check 3: pickup completion', async ({ page, firm, signIn }) => {
  const shipment = await firm.book();
  const dock = atTheDock(page);
  await signIn(await firm.addMember('OPS'), 'operations/pickups');
  await dock.button('Schedule Pickup').last().click();

  await dock.field('Driver or vehicle').fill('Van 2');
  await dock.button('Save').click();
  await dock.sees('Choose at least one shipment');
  await dock.tickBox(shipment).click();
  await expect(dock.field('Address')).toHaveValue('12 Market Road, Delhi');
  await dock.button('Save').click();

  await dock.pressAndConfirm('Completed', 'Complete');
  await dock.row(`${shipment.waybill} Picked up`).click();
  await dock.sees('Collected by Van 2');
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
  const dock = atTheDock(page);
  await signIn(firm.admin, `pickups/${id}`);

  await dock.tickBox(left).click();
  await dock.button('Completed').click();
  await dock.sees(`Left behind, and still booked: ${left.waybill}`);
  await dock.confirm('Complete');
  await dock.sees('Completed in part');

  await dock.button('Schedule again').click();
  await expect(dock.tickBox(left)).toBeChecked();
  await dock.button('Save').click();
  await expect(dock.button('Completed')).toBeVisible();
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
  const dock = atTheDock(page);
  await signIn(firm.admin, `pickups/${id}`);

  await dock.fromMenu('Reschedule or edit');
  await page.getByLabel('Until').fill('09:00');
  await dock.button('Save').click();
  await dock.sees('The window must end after it starts');
  await page.getByLabel('Until').fill('15:30');
  await dock.button('Save').click();
  await dock.sees('10:00–15:30');

  await dock.fromMenu('Cancel pickup');
  await dock.confirm('Cancel pickup');
  await dock.sees('Cancelled');
});
