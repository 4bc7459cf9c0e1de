import { sql } from 'kysely';

import { keepsItsReceipts } from '@haulbook/data';

import type { Store } from '../../db';
import { inBatches, type StoredDocument } from '../documents';

import { payFrom } from './movements';

/** Receipts that name a shipment on this invoice, and have money left. */
async function receiptsFor(store: Store, { id, partyId }: StoredDocument) {
  const shipments = await store
    .from('shipments')
    .select(['id', 'status'])
    .where('invoiceId', '=', id)
    .where(({ exists }) =>
      exists(
        store
          .from('payments')
          .select('seq')
          .where('shipmentId', '=', sql.ref<string>('shipments.id')),
      ),
    )
    .execute();
  const shipmentIds = shipments
    .filter(({ status }) => keepsItsReceipts(status))
    .map(shipment => shipment.id);
  if (shipmentIds.length === 0) return [];
  const receipts = await store
    .from('payments')
    .selectAll()
    .where('shipmentId', 'in', shipmentIds)
    .execute();
  return receipts
    .filter(row => row.partyId === partyId && row.unallocated > 0)
    .sort((a, b) => a.seq - b.seq);
}

async function setWaiting(
  store: Store,
  receipts: { id: string }[],
  waiting: 0 | 1,
) {
  await inBatches(receipts, batch =>
    store
      .update('payments')
      .set({ waiting })
      .where(
        'id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute(),
  );
}

/** On issue. What the invoice can't take becomes an ordinary advance. */
export async function applyHeldReceipts(store: Store, invoice: StoredDocument) {
  const receipts = await receiptsFor(store, invoice);
  await payFrom(store, invoice, receipts);
  await setWaiting(store, receipts, 0);
}

/** On void, before its shipments are freed: they wait for the next invoice. */
export async function holdReceiptsAgain(store: Store, invoice: StoredDocument) {
  await setWaiting(store, await receiptsFor(store, invoice), 1);
}

/** The shipment was cancelled, returned or moved to another customer. */
export async function releaseHeldReceipts(store: Store, shipmentId: string) {
  await store
    .update('payments')
    .set({ waiting: 0 })
    .where('shipmentId', '=', shipmentId)
    .execute();
}
