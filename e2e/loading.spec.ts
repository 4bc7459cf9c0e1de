import {
  idsOf,
  loadOnSheet,
  openSheet,
  pickUp,
} from '../packages/server/src/testing';

import { expect, test } from './support';
import { atTheDock } from './support/dock';

async function pickedUp(firm, count, changes) {
  const shipments = [];
  while (shipments.length < count) shipments.push(await firm.book(changes));
  await pickUp(firm.admin, shipments);
  return shipments;
}

const emptySheet = ({ admin, DEL, BOM }) =>
  openSheet(admin, [], { branchId: DEL.id, destBranchId: BOM.id });

const savedOn = async ({ admin }, sheet) =>
  (await admin.getLoadingSheet(sheet)).shipmentIds;

test('check 4: empty loading sheet', async ({ page, firm, signIn }) => {
  const dock = atTheDock(page);
  await signIn(await firm.addMember('OPS'), 'operations/loading');
  await dock.button('New Loading Sheet').last().click();
  await dock.chooseBranch('From', firm.DEL);
  await dock.chooseBranch('To', firm.BOM);
  await dock.field('Vehicle number').fill('HR55 AB 4821');
  await dock.button('Save').click();

  await dock.button('Finalise').click();
  await dock.sees('An empty sheet can’t be finalised');
  const { items } = await firm.admin.listLoadingSheets();
  expect(items).toMatchObject([{ status: 'OPEN' }]);
});

test('a scan ticks its row and keeps the focus, or says why not', async ({
  page,
  firm,
  signIn,
}) => {
  const [first, second, taken] = await pickedUp(firm, 3);
  const [further] = await pickedUp(firm, 1, { destBranchId: firm.MAA.id });
  const booked = await firm.book();
  const other = await openSheet(firm.admin, [taken]);
  const sheet = await emptySheet(firm);
  const dock = atTheDock(page);
  await signIn(firm.admin, `loading-sheets/${sheet.id}`);

  await dock.scan('del 000001', '002');
  await expect(dock.tickBox(first)).toBeChecked();
  await expect(dock.tickBox(second)).toBeChecked();
  await expect(dock.scanField).toBeFocused();
  await expect(dock.scanField).toHaveValue('');
  await dock.sees('2 pcs · 4 kg');

  for (const [code, reason] of [
    [first.waybill, 'is already ticked'],
    [further.waybill, 'is bound for MAA, not BOM'],
    [taken.waybill, `is already on sheet ${other.number}`],
    [booked.waybill, 'is not picked up yet'],
  ]) {
    await dock.scan(code);
    await dock.sees(`${code} ${reason}`);
  }
  await dock.scan('XYZ1');
  await dock.sees('No shipment has the waybill XYZ1');

  await pickUp(firm.admin, [booked]);
  await page.getByRole('switch', { name: 'Via this branch' }).click();
  await dock.scan(further.waybill, booked.waybill);
  await dock.sees('4 of 4 loaded');
  await expect
    .poll(() => savedOn(firm, sheet))
    .toEqual(idsOf([first, second, further, booked]));
});

test('a scan after a click goes to the field, not to the clicked row', async ({
  page,
  firm,
  signIn,
}) => {
  const [clicked, scanned] = await pickedUp(firm, 2);
  const { id } = await emptySheet(firm);
  const dock = atTheDock(page);
  await signIn(firm.admin, `loading-sheets/${id}`);

  await dock.tickBox(clicked).click();
  await page.keyboard.type(`${scanned.waybill}\n`);
  await dock.sees('2 of 2 loaded');
});

test('scans don’t wait for a slow server, and Finalise waits for them', async ({
  page,
  firm,
  signIn,
}) => {
  const shipments = await pickedUp(firm, 3);
  const sheet = await emptySheet(firm);
  const dock = atTheDock(page);
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/add', route => held.then(() => route.continue()));
  await signIn(firm.admin, `loading-sheets/${sheet.id}`);

  await dock.scan(...shipments.map(({ waybill }) => waybill));
  await dock.tickBox(shipments[1]).click();
  await dock.sees('2 shipments · saving…');
  await dock.button('Finalise').click();
  release();
  await dock.sees('Finalise 2 shipments?');
  await dock.confirm('Finalise');
  await expect(dock.button('Create manifest')).toBeVisible();
  expect(await savedOn(firm, sheet)).toEqual(
    idsOf([shipments[0], shipments[2]]),
  );
});

test('a tick that fails is undone, stays in sight, and can be retried', async ({
  page,
  firm,
  signIn,
}) => {
  const [lost, saved, taken] = await pickedUp(firm, 3);
  const sheet = await emptySheet(firm);
  const dock = atTheDock(page);
  await page.route(
    '**/add',
    route =>
      route.fulfill({
        status: 500,
        json: {
          title: 'Error',
          status: 500,
          code: 'INTERNAL',
          detail: 'Something went wrong',
        },
      }),
    { times: 1 },
  );
  await signIn(firm.admin, `loading-sheets/${sheet.id}`);

  await dock.scan(lost.waybill);
  await dock.sees(`Not saved: ${lost.waybill}`);
  await expect(dock.tickBox(lost)).not.toBeChecked();
  await dock.scan(saved.waybill);
  await dock.button('Finalise').click();
  await dock.sees('Some ticks weren’t saved');
  await dock.confirm('OK');
  await dock.button('Retry').click();
  await expect.poll(() => savedOn(firm, sheet)).toEqual(idsOf([lost, saved]));

  const other = await openSheet(firm.admin, [taken]);
  await dock.tickBox(taken).click();
  await dock.sees(`${taken.waybill} is already on sheet ${other.number}`);
  await dock.sees('2 of 2 loaded');
});

test('ticks made with no signal stay ticked, and are sent in order', async ({
  page,
  context,
  firm,
  signIn,
}) => {
  const [first, mistake, last] = await pickedUp(firm, 3);
  const sheet = await emptySheet(firm);
  const dock = atTheDock(page);
  await signIn(firm.admin, `loading-sheets/${sheet.id}`);
  await dock.sees('0 of 3 loaded');

  await context.setOffline(true);
  await dock.scan(first.waybill, mistake.waybill, last.waybill);
  await dock.tickBox(mistake).click();
  await dock.sees('2 shipments · waiting to sync');
  await dock.button('Finalise').click();
  await dock.sees('Keep this sheet open');
  await dock.confirm('OK');

  await context.setOffline(false);
  await dock.sees(/^2 shipments$/);
  expect(await savedOn(firm, sheet)).toEqual(idsOf([first, last]));
  await dock.button('Finalise').click();
  await dock.sees(`Left behind: ${mistake.waybill}.`);
});

test('another loader’s ticks appear by themselves', async ({
  page,
  firm,
  signIn,
}) => {
  const [mine, theirs] = await pickedUp(firm, 2);
  const { id } = await emptySheet(firm);
  const dock = atTheDock(page);
  await page.clock.install();
  await signIn(await firm.addMember('OPS'), `loading-sheets/${id}`);

  await dock.sees('0 of 2 loaded');
  await firm.admin.addToLoadingSheet({
    id,
    body: { shipmentIds: [theirs.id] },
  });
  await dock.scan(mine.waybill);
  await expect(dock.shown('saving…')).toBeHidden();
  await page.clock.fastForward(11_000);
  await dock.sees('2 of 2 loaded');
});

test('a shipment loaded by mistake is taken off', async ({
  page,
  firm,
  signIn,
}) => {
  const [right, wrong] = await pickedUp(firm, 2);
  const sheet = await loadOnSheet(firm.admin, [right, wrong]);
  const dock = atTheDock(page);
  await signIn(firm.admin, `loading-sheets/${sheet.id}`);

  await dock.row(wrong.waybill).click();
  await page.getByRole('menuitem', { name: 'Take off this sheet' }).click();
  await dock.confirm('Take off');
  await expect(dock.row(wrong.waybill)).toBeHidden();
  expect(await savedOn(firm, sheet)).toEqual([right.id]);
});

test('a local transfer makes same-city work ready for delivery', async ({
  page,
  firm,
  signIn,
}) => {
  const shipments = await pickedUp(firm, 2, { destBranchId: firm.DEL.id });
  const { id } = await openSheet(firm.admin, shipments.slice(0, 1));
  const dock = atTheDock(page);
  await signIn(firm.admin, `loading-sheets/${id}`);

  await dock.button('Select all').click();
  await dock.pressAndConfirm('Local transfer', 'Transfer');
  await dock.button('Open manifest').click();
  await expect(dock.row('At branch')).toHaveCount(2);
});

test('a viewer reads an open sheet, and can’t tick it', async ({
  page,
  firm,
  signIn,
}) => {
  const [shipment] = await pickedUp(firm, 2);
  const { id } = await openSheet(firm.admin, [shipment]);
  const dock = atTheDock(page);
  await signIn(await firm.addMember('VIEWER'), `loading-sheets/${id}`);

  await expect(dock.row(/DEL\d{6}/)).toHaveCount(1);
  await expect(dock.scanField.or(dock.button('Finalise'))).toHaveCount(0);
});

test('an open sheet is edited, and then deleted', async ({
  page,
  firm,
  signIn,
}) => {
  const shipments = await pickedUp(firm, 1);
  const { id } = await openSheet(firm.admin, shipments, {
    vendorId: firm.vendor.id,
  });
  const dock = atTheDock(page);
  await signIn(firm.admin, `loading-sheets/${id}`);

  await dock.fromMenu('Edit sheet');
  await dock.field('Vehicle number').fill('RJ14 GC 902');
  await dock.button('Clear Vendor').click();
  await dock.button('Save').click();
  await dock.sees('RJ14 GC 902 · Open');

  await dock.fromMenu('Delete sheet');
  await dock.confirm('Delete');
  await dock.sees('No loading sheets yet');
});

test('a loader is told when someone else has finalised the sheet', async ({
  page,
  firm,
  signIn,
}) => {
  const [loaded, late] = await pickedUp(firm, 2);
  const sheet = await openSheet(firm.admin, [loaded]);
  const dock = atTheDock(page);
  await signIn(await firm.addMember('OPS'), `loading-sheets/${sheet.id}`);

  await dock.sees('1 of 2 loaded');
  await firm.admin.finaliseLoadingSheet(sheet);
  await dock.scan(late.waybill);
  await expect(dock.button('Create manifest')).toBeVisible();
  await dock.sees(`Not saved: ${late.waybill}`);
  await dock.sees('LS000001 was already finalised by Head office');
});
