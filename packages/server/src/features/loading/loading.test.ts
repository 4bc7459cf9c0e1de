import { pdfPages } from '../../pdf/testing';
import {
  carryToDestination,
  draftManifest,
  idsOf,
  loadOnSheet,
  newFirm,
  openSheet,
  pickUp,
  serverForTests,
} from '../../testing';

const server = serverForTests();
let firm, admin, first, second;
const reread = ({ id }) => admin.getShipment({ id });
const statusesOf = async shipment =>
  (await reread(shipment)).events.flatMap(event => event.status ?? []);
const naming = (sheet, ...shipments) => ({
  id: sheet.id,
  body: { shipmentIds: idsOf(shipments) },
});
const emptySheet = (from = firm.DEL, to = firm.BOM) =>
  openSheet(admin, [], { branchId: from.id, destBranchId: to.id });
async function pickedUp(changes) {
  const shipment = await firm.book(changes);
  await pickUp(admin, [shipment]);
  return shipment;
}

beforeEach(async () => {
  firm = await newFirm(server);
  admin = firm.admin;
  const [line] = firm.booking().packages;
  first = await pickedUp();
  second = await pickedUp({
    packages: [{ ...line, count: 3, weightKg: '0.1' }],
  });
});

describe('an open sheet', () => {
  test('totals pieces and actual weight', async () => {
    expect(await openSheet(admin, [first, second])).toMatchObject({
      number: 'LS000001',
      status: 'OPEN',
      totalPackages: 4,
      totalWeightKg: '2.3',
    });
  });

  test('can’t be finalised while empty', async () => {
    const { status, body } = await admin.raw.finaliseLoadingSheet(
      await emptySheet(),
    );
    expect([status, body.code]).toEqual([409, 'SHEET_EMPTY']);
  });

  test('keeps the ticks of two loaders, and a repeat changes nothing', async () => {
    const sheet = await emptySheet();
    const mate = await firm.addMember('OPS');
    await Promise.all([
      admin.addToLoadingSheet(naming(sheet, first)),
      mate.addToLoadingSheet(naming(sheet, second)),
      mate.addToLoadingSheet(naming(sheet, first)),
    ]);
    await mate.removeFromLoadingSheet(naming(sheet, first));
    expect(
      await admin.removeFromLoadingSheet(naming(sheet, first)),
    ).toMatchObject({
      shipmentCount: 1,
      totalPackages: 3,
      revision: sheet.revision + 5,
    });
  });

  test('of two sheets racing for a shipment, one gets it', async () => {
    const sheets = [await emptySheet(), await emptySheet()];
    const answers = await Promise.all(
      sheets.map(sheet => admin.raw.addToLoadingSheet(naming(sheet, first))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('says exactly why a shipment can’t go on, and then takes none', async () => {
    const booked = await firm.book();
    const elsewhere = await pickedUp({ originBranchId: firm.MAA.id });
    const arrived = await firm.book({
      originBranchId: firm.BOM.id,
      destBranchId: firm.DEL.id,
    });
    await carryToDestination(admin, [arrived]);
    const other = await openSheet(admin, [second]);
    const sheet = await emptySheet();
    for (const [shipment, reason] of [
      [booked, 'is not picked up yet'],
      [elsewhere, 'is at MAA, not DEL'],
      [arrived, 'has reached DEL and is ready for delivery'],
      [second, `is already on sheet ${other.number}`],
    ]) {
      await expect(
        admin.addToLoadingSheet(naming(sheet, first, shipment)),
      ).rejects.toThrow(`409 ${shipment.waybill} ${reason}`);
    }
    expect((await admin.getLoadingSheet(sheet)).shipmentIds).toEqual([]);
  });

  test('lists what is on it and what could be', async () => {
    await firm.book();
    await pickedUp({ originBranchId: firm.MAA.id });
    const further = await pickedUp({ destBranchId: firm.MAA.id });
    await openSheet(admin, [first]);
    const sheet = await openSheet(admin, [second]);
    const { items } = await admin.getSheetChecklist(sheet);
    expect(items.map(item => [item.id, item.sheetId])).toEqual([
      [second.id, sheet.id],
      [further.id, null],
    ]);
  });

  test.each([' del 000 003', '003', '3'])('looks up "%s"', async waybill => {
    const booked = await firm.book();
    const { id } = await emptySheet();
    const { items } = await admin.lookUpForSheet({ id, query: { waybill } });
    expect(idsOf(items)).toEqual([booked.id]);
  });

  test('changes its route only when empty, and frees its shipments when deleted', async () => {
    const { id } = await openSheet(admin, [first]);
    const body = { destBranchId: firm.MAA.id, vehicleNo: 'DL1 C 77' };
    expect((await admin.raw.updateLoadingSheet({ id, body })).status).toBe(409);
    expect(
      await admin.updateLoadingSheet({
        id,
        body: { ...body, shipmentIds: [second.id] },
      }),
    ).toMatchObject({ ...body, shipmentIds: [second.id] });
    await admin.deleteLoadingSheet({ id });
    expect((await openSheet(admin, [first, second])).totalPackages).toBe(4);
  });

  test('loses a cancelled shipment', async () => {
    const sheet = await openSheet(admin, [first, second]);
    await admin.addShipmentEvent({
      id: first.id,
      body: {
        expectedStatus: 'PICKED_UP',
        status: 'CANCELLED',
        note: 'Recalled',
      },
    });
    expect((await admin.getLoadingSheet(sheet)).shipmentIds).toEqual([
      second.id,
    ]);
  });
});

describe('a final sheet', () => {
  test('is finalised once, and then takes no edits', async () => {
    const sheet = await openSheet(admin, [first]);
    const answers = await Promise.all(
      [1, 2].map(() => admin.raw.finaliseLoadingSheet(sheet)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await statusesOf(first)).toEqual(['BOOKED', 'PICKED_UP', 'LOADED']);
    for (const edit of [
      () => admin.addToLoadingSheet(naming(sheet, second)),
      () => admin.removeFromLoadingSheet(naming(sheet, first)),
      () => admin.updateLoadingSheet(naming(sheet, second)),
      () => admin.deleteLoadingSheet(sheet),
    ]) {
      await expect(edit()).rejects.toThrow(
        '409 LS000001 was already finalised by Head office',
      );
    }
  });

  test('gives up a shipment loaded by mistake, which stays LOADED for another', async () => {
    const sheet = await loadOnSheet(admin, [first, second]);
    expect(await admin.takeOffLoadingSheet(naming(sheet, first))).toMatchObject(
      {
        status: 'FINAL',
        shipmentIds: [second.id],
      },
    );
    const next = await emptySheet();
    const { items } = await admin.getSheetChecklist(next);
    expect(items).toMatchObject([{ id: first.id, status: 'LOADED' }]);
    await admin.addToLoadingSheet(naming(next, first));
    await admin.finaliseLoadingSheet(next);
    expect(await statusesOf(first)).toEqual(['BOOKED', 'PICKED_UP', 'LOADED']);
  });

  test('opens again and leaves its draft manifest when emptied', async () => {
    const sheet = await loadOnSheet(admin, [first]);
    const manifest = await draftManifest(admin, [sheet]);
    expect(await admin.takeOffLoadingSheet(naming(sheet, first))).toMatchObject(
      {
        status: 'OPEN',
        manifestId: null,
      },
    );
    await expect(admin.dispatchManifest(manifest)).rejects.toThrow(
      '409 A manifest needs at least one final loading sheet',
    );
  });

  test('gives up nothing after dispatch', async () => {
    const sheet = await loadOnSheet(admin, [first]);
    await admin.dispatchManifest(await draftManifest(admin, [sheet]));
    await expect(
      admin.takeOffLoadingSheet(naming(sheet, first)),
    ).rejects.toThrow('MF000001 was already dispatched by Head office');
  });
});

test('a local transfer passes through every status on a manifest of no cost', async () => {
  const local = await pickedUp({ destBranchId: firm.DEL.id });
  const sheet = await openSheet(admin, [local]);
  await expect(admin.addToLoadingSheet(naming(sheet, first))).rejects.toThrow(
    'is bound for BOM, not DEL',
  );
  const { manifestId: id } = await admin.transferLoadingSheet(sheet);
  expect(await admin.getManifest({ id })).toMatchObject({
    status: 'RECEIVED',
    vendorCost: '0.00',
  });
  expect((await statusesOf(local)).slice(2)).toEqual([
    'LOADED',
    'IN_TRANSIT',
    'AT_BRANCH',
  ]);
  for (const refused of [sheet, await openSheet(admin, [first])]) {
    expect((await admin.raw.transferLoadingSheet(refused)).status).toBe(409);
  }
});

test('the list filters and searches', async () => {
  const open = await openSheet(admin, [first], { vendorId: firm.vendor.id });
  const final = await loadOnSheet(admin, [second], { vehicleNo: 'dl1-c 77' });
  const listed = async query =>
    idsOf((await admin.listLoadingSheets({ query })).items);
  expect(await listed({})).toEqual([final.id, open.id]);
  expect(await listed({ q: 'DL1C' })).toEqual([final.id]);
  expect(await listed({ q: 'ls 000001' })).toEqual([open.id]);
  expect(await listed({ q: 'northline' })).toEqual([open.id]);
  expect(await listed({ q: '%' })).toEqual([]);
  expect(await listed({ vehicleNo: 'DL1C77' })).toEqual([final.id]);
  expect(await listed({ q: 'DL1C', status: 'OPEN' })).toEqual([]);
  expect(await listed({ q: '1', branchId: firm.MAA.id })).toEqual([]);
  expect(await listed({ q: '1', limit: 1 })).toEqual([final.id]);
  await admin.updateLoadingSheet({ ...open, body: { vehicleNo: 'Käfer/9.1' } });
  expect(await listed({ q: 'kafer/9.1' })).toEqual([open.id]);
  expect(await listed({ awaitingManifest: true })).toEqual([final.id]);
  await draftManifest(admin, [final]);
  expect(await listed({ awaitingManifest: true })).toEqual([]);
});

test('the PDF lists the shipments with their totals', async () => {
  const sheet = await openSheet(admin, [first, second]);
  const [text] = await pdfPages(await admin.getLoadingSheetPdf(sheet));
  expect(text).toMatch('LS000001');
  expect(text).toMatch('DEL000002 Lotus Textiles Marine Drapery BOM 3 0.3');
  expect(text).toMatch('Total 2 shipments 4 2.3');
});
