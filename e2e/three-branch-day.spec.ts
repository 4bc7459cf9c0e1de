import { expect, test } from './support';
import { atTheDock } from './support/dock';

const waybillsOf = shipments => shipments.map(({ waybill }) => waybill);

/** The steps of the day, each from the Operations tab as a clerk would take it. */
function desk(page) {
  const dock = atTheDock(page);
  const section = name => page.goto(`operations/${name}`);

  async function openShipment({ waybill }) {
    await section('bookings');
    await page.getByPlaceholder('Waybill').fill(waybill);
    await dock.row(waybill).click();
  }

  async function answer(label, text, confirmName) {
    await dock.field(label).fill(text);
    await dock.confirm(confirmName);
  }

  async function schedulePickup(search) {
    await section('pickups');
    await dock.button('Schedule Pickup').first().click();
    await dock.field('Driver or vehicle').fill('Van 2');
    if (search) {
      await page.getByPlaceholder('Waybill or customer').fill(search);
      await expect(page.getByRole('checkbox')).toHaveCount(1);
    }
    await dock.button('Select all').click();
    await dock.button('Save').click();
  }

  async function send(from, to, shipments, { via = false } = {}) {
    await section('loading');
    await dock.button('New Loading Sheet').first().click();
    await dock.chooseBranch('From', from);
    await dock.chooseBranch('To', to);
    await dock.field('Vehicle number').fill(`${from.code} 4821`);
    await dock.button('Save').click();
    if (via)
      await page.getByRole('switch', { name: 'Via this branch' }).click();
    await dock.sees(`0 of ${shipments.length} loaded`);
    await dock.scan(...waybillsOf(shipments));
    await dock.pressAndConfirm('Finalise');
    await dock.button('Create manifest').click();
    await dock.button('Save').click();
    await dock.pressAndConfirm('Dispatch');
    await expect(dock.button('Receive')).toBeVisible();
  }

  async function receive(number, shipments, confirmName) {
    await section('manifests');
    await dock.row(number).click();
    await dock.button('Receive').click();
    await dock.scan(...waybillsOf(shipments));
    await dock.pressAndConfirm('Receive', confirmName);
    await dock.sees('Freight carried');
  }

  return { ...dock, openShipment, answer, schedulePickup, send, receive };
}

test('a day across three branches', async ({ page, firm, signIn }) => {
  const { DEL, BOM, MAA, admin } = firm;
  const booked = [];
  while (booked.length < 20) {
    const destination = booked.length < 14 ? BOM : MAA;
    booked.push(await firm.book({ destBranchId: destination.id }));
  }
  const [cancelled, ...carried] = booked;
  const [notReady, lost, refused, delivered] = carried;
  const forChennai = booked.slice(14);
  const clerk = desk(page);
  const startShift = async name => signIn(await firm.addMember('OPS', name));

  await test.step('Delhi cancels one, and collects the rest after a failed pickup', async () => {
    await startShift('DEL dock');
    await clerk.openShipment(cancelled);
    await clerk.fromMenu('Cancel booking');
    await clerk.answer('Reason', 'Order withdrawn', 'Cancel booking');
    await clerk.sees('Order withdrawn');

    await clerk.schedulePickup(notReady.waybill);
    await clerk.button('Failed').click();
    await clerk.answer('Reason', 'Not packed yet', 'Record failure');
    await clerk.sees('Failed: Not packed yet');

    await clerk.schedulePickup();
    await clerk.sees('19 shipments');
    await clerk.pressAndConfirm('Completed', 'Complete');
    await expect(clerk.row(`${notReady.waybill} `)).toContainText('Picked up');
  });

  await test.step('Delhi sends everything to Mumbai, the hub for Chennai', () =>
    clerk.send(DEL, BOM, carried, { via: true }));

  await test.step('Mumbai receives one short, and sends Chennai’s on', async () => {
    await startShift('BOM dock');
    const arrived = carried.filter(shipment => shipment !== lost);
    await clerk.receive('MF000001', arrived, 'Receive short');
    await clerk.sees('1 short');
    await clerk.send(BOM, MAA, forChennai);
  });

  await test.step('Mumbai finds the short one, returns one and delivers one', async () => {
    await clerk.openShipment(lost);
    await clerk.button('Found…').click();
    await page.getByRole('menuitem', { name: 'BOM' }).click();
    await expect(clerk.button('Out for delivery')).toBeVisible();

    await clerk.openShipment(refused);
    await clerk.fromMenu('Returned');
    await clerk.answer('Reason', 'Consignee refused it', 'Mark returned');
    await expect(clerk.button('Book the return')).toBeVisible();

    await clerk.openShipment(delivered);
    await clerk.button('Out for delivery').click();
    await clerk.button('Delivered…').click();
    await clerk.answer('Receiver’s name', 'Stores desk', 'Mark delivered');
    await clerk.sees('Stores desk');
  });

  await test.step('Chennai receives', async () => {
    await startShift('MAA dock');
    await clerk.receive('MF000002', forChennai, 'Receive');
  });

  const { items } = await admin.listShipments();
  const whereIs = ({ status, currentBranchName }) =>
    status === 'AT_BRANCH' ? currentBranchName : status;
  expect(items.map(whereIs).reverse()).toEqual([
    'CANCELLED',
    'Mumbai',
    'Mumbai',
    'RETURNED',
    'DELIVERED',
    ...Array(9).fill('Mumbai'),
    ...Array(6).fill('Chennai'),
  ]);
  const { events } = await admin.getShipment(forChennai[0]);
  expect(
    events.slice(1).map(event => `${event.status} ${event.userName}`),
  ).toEqual([
    'PICKED_UP DEL dock',
    'LOADED DEL dock',
    'IN_TRANSIT DEL dock',
    'AT_BRANCH BOM dock',
    'LOADED BOM dock',
    'IN_TRANSIT BOM dock',
    'AT_BRANCH MAA dock',
  ]);
  expect((await admin.listManifests()).items[1]).toMatchObject({
    shortShipmentIds: [lost.id],
    missingShipmentIds: [],
  });
});
