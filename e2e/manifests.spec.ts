import { loadOnSheet, pickUp, sendOff } from '../packages/server/src/testing';

import { expect, test } from './support';
import { atTheDock } from './support/dock';

/** The first of the three has three pieces. */
async function bookThree(firm) {
  const [line] = firm.booking().packages;
  return [
    await firm.book({ packages: [{ ...line, count: 3 }] }),
    await firm.book(),
    await firm.book(),
  ];
}

const statusesOn = async ({ admin }, manifest) =>
  (await admin.getManifest(manifest)).shipments.map(({ status }) => status);

test('check 5: dispatch', async ({ page, firm, signIn }) => {
  const shipments = await bookThree(firm);
  await pickUp(firm.admin, shipments);
  const sheet = await loadOnSheet(firm.admin, shipments, {
    vendorId: firm.vendor.id,
  });
  const dock = atTheDock(page);
  await signIn(await firm.addMember('OPS'), `loading-sheets/${sheet.id}`);

  await dock.button('Create manifest').click();
  await dock.field('Vendor cost').fill('1,800');
  await dock.button('Save').click();
  await dock.sees('DEL → BOM · HR55 AB 4821 · Northline Carriers');
  await dock.sees('₹1,200.00');
  await expect(dock.button('Enter bill')).toHaveCount(0);

  await dock.pressAndConfirm('Dispatch');
  await expect(dock.row('In transit')).toHaveCount(3);
});

test('check 6: short receipt', async ({ page, firm, signIn }) => {
  const shipments = await bookThree(firm);
  const manifest = await sendOff(firm.admin, shipments);
  const [short] = shipments;
  const dock = atTheDock(page);
  await signIn(await firm.addMember('OPS'), `manifests/${manifest.id}`);

  await dock.button('Receive').click();
  await dock.scan(short.waybill, ...shipments.map(({ waybill }) => waybill));
  await dock.sees('4 of 5 pcs');
  await dock.pressAndConfirm('All arrived', 'Keep counting');
  await dock.sees('4 of 5 pcs');
  await dock.scan('MAA000099');
  await dock.sees('MAA000099 is not on MF000001');
  await dock.button('Receive').click();
  await dock.sees(`${short.waybill}: 2 of 3 pieces`);
  await dock.confirm('Receive short');

  await expect(dock.row('At branch')).toHaveCount(2);
  await expect(dock.row(short.waybill)).toContainText('Short');
  expect(await statusesOn(firm, manifest)).toEqual([
    'IN_TRANSIT',
    'AT_BRANCH',
    'AT_BRANCH',
  ]);
});

test('the count outlasts a failed call and a restart', async ({
  page,
  firm,
  signIn,
}) => {
  const shipments = await bookThree(firm);
  const manifest = await sendOff(firm.admin, shipments);
  const dock = atTheDock(page);
  await signIn(firm.admin, `manifests/${manifest.id}/receive`);

  await dock.button('All arrived').click();
  await dock.button(`One piece fewer of ${shipments[0].waybill}`).click();
  await page.route('**/receive', route => route.abort(), { times: 1 });
  await dock.pressAndConfirm('Receive', 'Receive short');
  await dock.sees('Connection needed');
  await page.reload();
  await dock.sees('4 of 5 pcs');
  await dock.pressAndConfirm('All arrived', 'Keep counting');
  await dock.sees('4 of 5 pcs');

  await dock.button(`One more piece of ${shipments[0].waybill}`).click();
  await dock.pressAndConfirm('Receive');
  await expect(dock.row('At branch')).toHaveCount(3);
});

test('the second person to receive is told who was first', async ({
  page,
  firm,
  signIn,
}) => {
  const manifest = await sendOff(firm.admin, await bookThree(firm));
  const dock = atTheDock(page);
  await signIn(await firm.addMember('OPS'), `manifests/${manifest.id}/receive`);

  await dock.button('Receive').click();
  await firm.admin.receiveManifest(manifest);
  await dock.confirm('Receive short');
  await dock.sees('MF000001 was already received by Head office');
  await dock.confirm('OK');
  await dock.sees('MF000001 has been received');
  expect(await statusesOn(firm, manifest)).toEqual(Array(3).fill('AT_BRANCH'));
});

test('after a breakdown, the vehicle and cost change, and the bill follows', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await sendOff(firm.admin, await bookThree(firm), {
    vendorId: firm.vendor.id,
  });
  const dock = atTheDock(page);
  await signIn(firm.admin, `manifests/${id}`);

  await dock.fromMenu('Change vehicle, vendor or cost');
  await dock.field('Vehicle number').fill('RJ14 GC 902');
  await dock.field('Vendor cost').fill('3500');
  await dock.button('Save').click();
  await dock.sees('RJ14 GC 902');
  await dock.sees('−₹500.00');

  await dock.button('Enter bill').click();
  await expect(dock.field('Amount')).toHaveValue('₹3,500.00');
});

test('a manifest is shared as a PDF', async ({ page, firm, signIn }) => {
  const { id } = await sendOff(firm.admin, await bookThree(firm));
  await signIn(await firm.addMember('VIEWER'), `manifests/${id}`);
  const download = page.waitForEvent('download');
  await atTheDock(page).button('Share PDF').click();
  expect((await download).suggestedFilename()).toBe('MF000001.pdf');
});

test('a draft takes sheets of one route, and frees them when deleted', async ({
  page,
  firm,
  signIn,
}) => {
  const shipments = [
    await firm.book(),
    await firm.book(),
    await firm.book({ destBranchId: firm.MAA.id }),
  ];
  await pickUp(firm.admin, shipments);
  for (const shipment of shipments) await loadOnSheet(firm.admin, [shipment]);
  const dock = atTheDock(page);
  const sheet = name => page.getByRole('checkbox', { name });
  await signIn(firm.admin, 'operations/manifests');

  await dock.button('New Manifest').last().click();
  await dock.button('Save').click();
  await dock.sees('A manifest needs at least one final loading sheet');
  await sheet('LS000001').click();
  await sheet('LS000002').click();
  await expect(sheet('LS000003')).toBeDisabled();
  await expect(dock.field('Vehicle number')).toHaveValue('HR55 AB 4821');
  await dock.button('Save').click();
  await expect(dock.row('Loaded')).toHaveCount(2);

  await dock.fromMenu('Delete draft');
  await dock.confirm('Delete');
  await dock.sees('No manifests yet');
  const query = { awaitingManifest: true };
  expect((await firm.admin.listLoadingSheets({ query })).items).toHaveLength(3);
});
