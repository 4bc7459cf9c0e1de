import { sql } from 'kysely';

import { newFirm, startTestServer } from '../../testing';
import { trade } from '../../testing/trade';

import { findFaults } from './faults';

async function faultsAfter(damage) {
  const server = await startTestServer();
  server.setNow(Date.now());
  await trade(await newFirm(server));
  await server.database.write(null, db => sql.raw(damage).execute(db));
  return findFaults(server.database).finally(() => server.close());
}

test('sound books have no faults', async () => {
  expect(await faultsAfter('select 1')).toEqual([]);
});

test.each([
  [
    `update documents set paid = paid + 1, open = open - 1 where number = 'INV-1'`,
    'Meridian Couriers, INV-1: the amount paid is 1000.01, but the records give 1000.00',
  ],
  [
    `update documents set status = 'PAID' where number = 'INV-1'`,
    'INV-1: the status is PAID, but the records give PART_PAID',
  ],
  [
    `update documents set "taxRatePct" = '12' where number = 'INV-1'`,
    'the tax is 180.00, but the records give 120.00',
  ],
  [
    `update "invoiceLines" set amount = 5`,
    'the subtotal is 1000.00, but the records give 0.05',
  ],
  [
    `delete from "ledgerEntries" where kind = 'VOID'`,
    'INV-2: the amount in the ledger is 1180.00, but the records give 0.00',
  ],
  [
    `delete from "ledgerEntries" where kind = 'REFUND'`,
    'the amount refunded is 20.00, but the records give 0.00',
  ],
  [
    `delete from "ledgerEntries" where kind = 'REVERSAL'`,
    'the amount in the ledger is 280.00, but the records give 0.00',
  ],
  [
    `delete from "ledgerEntries" where amount = -5000`,
    'Lotus Textiles: the outstanding balance is 150.00, but the records give 200.00',
  ],
  [
    `delete from allocations where amount = 40000`,
    'the amount allocated is 400.00, but the records give 0.00',
  ],
  [
    `update shipments set "eventCount" = 9`,
    'DEL000004: the number of events is 9, but the records give 4',
  ],
  [
    `update shipments set status = 'DELIVERED'`,
    'DEL000004: the status is DELIVERED, but the records give IN_TRANSIT',
  ],
  [
    `update shipments set pieces = 2`,
    'the load is 2 pieces of 2000 g in all, but the records give 1',
  ],
  [
    `update shipments set "invoiceId" = null`,
    'DEL000001: the issued invoice is none, but the records give INV-1',
  ],
  [
    `update orgs set "nextWaybillNo" = 4`,
    'the next waybill is 4, but the records give 5',
  ],
  [
    `update orgs set "nextSheetNo" = 1`,
    'the next loading sheet is 1, but the records give 2',
  ],
  [
    `update orgs set "nextManifestNo" = 1`,
    'the next manifest is 1, but the records give 2',
  ],
  [
    `update orgs set "nextInvoiceNo" = 2`,
    'the next invoice is 2, but the records give 3',
  ],
  [`update orgs set "nextBookEntryNo" = 3`, 'the next book entry is 3'],
])('it notices: %s', async (damage, fault) => {
  expect(await faultsAfter(damage)).toContainEqual(
    expect.stringContaining(fault),
  );
});
