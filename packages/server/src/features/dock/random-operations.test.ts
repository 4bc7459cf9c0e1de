import fc from 'fast-check';

import { SHIPMENT_STATUSES } from '@haulbook/data';

import { newFirm, serverForTests } from '../../testing';
import { OPERATIONS } from '../../testing/operations';

const server = serverForTests();

// Written out here, so that the test doesn't lean on the table that it checks.
const LEGAL_MOVES = {
  BOOKED: ['PICKED_UP', 'CANCELLED'],
  PICKED_UP: ['LOADED', 'CANCELLED'],
  LOADED: ['IN_TRANSIT', 'RETURNED'],
  IN_TRANSIT: ['AT_BRANCH', 'RETURNED'],
  AT_BRANCH: ['LOADED', 'OUT_FOR_DELIVERY', 'RETURNED'],
  OUT_FOR_DELIVERY: ['DELIVERED', 'RETURNED'],
};

// Each table's key. Ids rise with time, so the rows come in the same order on every run.
const TABLES = {
  shipments: ['id'],
  shipmentEvents: ['shipmentId', 'number'],
  pickups: ['id'],
  pickupShipments: ['pickupId', 'shipmentId'],
  loadingSheets: ['id'],
  sheetShipments: ['sheetId', 'shipmentId'],
  manifests: ['id'],
  auditEntries: ['id'],
};

const readTables = firm =>
  server.database.read(async db => {
    const org = await db
      .selectFrom('orgs')
      .selectAll()
      .where('id', '=', firm.org.id)
      .executeTakeFirstOrThrow();
    const state = { org };
    for (const [table, key] of Object.entries(TABLES)) {
      const rows = db.selectFrom(table).selectAll().where('org', '=', org.key);
      state[table] = await key
        .reduce((query, column) => query.orderBy(column), rows)
        .execute();
    }
    return state;
  });

const movesOf = (state, { id }) =>
  state.shipmentEvents
    .filter(event => event.shipmentId === id && event.status)
    .map(event => event.status);

function expectLegalMoves(before, after, name) {
  for (const shipment of after.shipments) {
    const moves = movesOf(after, shipment);
    expect([moves[0], moves.at(-1)]).toEqual(['BOOKED', shipment.status]);
    moves
      .slice(1)
      .forEach((to, index) => expect(LEGAL_MOVES[moves[index]]).toContain(to));

    const earlier = movesOf(before, shipment);
    expect(moves.slice(0, earlier.length)).toEqual(earlier);
    if (name !== 'transferLoadingSheet') {
      const hasMoved = earlier.at(-1) !== shipment.status;
      expect(moves.length - earlier.length).toBe(hasMoved ? 1 : 0);
    }
  }
}

function expectOnePlaceEach(state) {
  const find = (table, id) => state[table].find(row => row.id === id);
  for (const shipment of state.shipments) {
    const isOwn = line => line.shipmentId === shipment.id;
    const sheets = state.sheetShipments
      .filter(isOwn)
      .map(line => find('loadingSheets', line.sheetId));
    const travel = sheet => find('manifests', sheet.manifestId)?.status;

    const waiting = sheets.filter(
      sheet => (travel(sheet) ?? 'DRAFT') === 'DRAFT',
    );
    expect(waiting.map(({ id }) => id)).toEqual(
      shipment.sheetId ? [shipment.sheetId] : [],
    );
    for (const sheet of waiting) {
      expect(shipment.currentBranchId).toBe(sheet.branchId);
      expect(
        sheet.status === 'FINAL'
          ? ['LOADED']
          : ['PICKED_UP', 'AT_BRANCH', 'LOADED'],
      ).toContain(shipment.status);
    }

    const isInTransit = shipment.status === 'IN_TRANSIT';
    const travelling = sheets.filter(sheet => travel(sheet) === 'DISPATCHED');
    expect(travelling.length + shipment.short).toBe(isInTransit ? 1 : 0);
    if (isInTransit) expect(shipment.currentBranchId).toBeNull();

    const scheduled = state.pickupShipments
      .filter(isOwn)
      .filter(line => find('pickups', line.pickupId).status === 'SCHEDULED');
    expect(scheduled.map(line => line.pickupId)).toEqual(
      shipment.status === 'BOOKED' && shipment.pickupId
        ? [shipment.pickupId]
        : [],
    );
  }
}

async function expectTotalsOfLines({ admin }, state) {
  const query = { limit: 200 };
  const { items: pickups } = await admin.listPickups({ query });
  const { items: sheets } = await admin.listLoadingSheets({ query });
  const { items: manifests } = await admin.listManifests({ query });
  for (const record of [...pickups, ...sheets, ...manifests]) {
    const lines = state.shipments.filter(({ id }) =>
      record.shipmentIds.includes(id),
    );
    const sum = column => lines.reduce((all, line) => all + line[column], 0);
    expect([record.totalPackages, record.totalWeightKg]).toEqual([
      sum('pieces'),
      String(sum('actualGrams') / 1000),
    ]);
    if (!['OPEN', 'DRAFT', 'CANCELLED'].includes(record.status)) {
      expect(lines).not.toEqual([]);
    }
  }
  for (const manifest of manifests) {
    const own = sheets.filter(sheet => sheet.manifestId === manifest.id);
    expect(manifest.shipmentIds.toSorted()).toEqual(
      own.flatMap(sheet => sheet.shipmentIds).sort(),
    );
    for (const sheet of own) {
      expect(sheet).toMatchObject({
        status: 'FINAL',
        branchId: manifest.originBranchId,
        destBranchId: manifest.destBranchId,
      });
    }
  }
}

const step = fc.record({
  name: fc.constantFrom(
    ...Object.entries(OPERATIONS).flatMap(([name, { weight }]) =>
      Array(weight).fill(name),
    ),
  ),
  rolls: fc.array(fc.nat(999), { minLength: 8, maxLength: 8 }),
});

test('random operations keep every invariant, and a refusal changes nothing', async () => {
  const accepted = new Set();
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 150, maxLength: 150 }),
      async steps => {
        const firm = await newFirm(server);
        let before = await readTables(firm);
        for (const { name, rolls } of steps) {
          const request = OPERATIONS[name].request(firm, before, rolls);
          if (!request) continue;
          const { status } = await firm.admin.raw[name](request);
          const after = await readTables(firm);
          if (status >= 300) {
            expect([409, 422]).toContain(status);
            expect(after).toEqual(before);
            continue;
          }
          accepted.add(name);
          expectLegalMoves(before, after, name);
          expectOnePlaceEach(after);
          await expectTotalsOfLines(firm, after);
          after.shipments.forEach(shipment => reached.add(shipment.status));
          before = after;
        }
      },
    ),
    { seed: 20270106, numRuns: 10, unbiased: true, endOnFailure: true },
  );

  // A run that never got anywhere would prove nothing.
  expect(accepted).toEqual(new Set(Object.keys(OPERATIONS)));
  expect(reached).toEqual(new Set(SHIPMENT_STATUSES));
}, 120_000);
