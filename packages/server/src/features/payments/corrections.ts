import {
  type Api,
  conflict,
  formatMoney,
  fromHundredths,
  invalid,
  PAYMENT_SIDES,
  type RouteRequest,
  toHundredths,
} from '@haulbook/data';

import { type Store, toBit } from '../../db';
import { enterDocument, inBatches, postToLedger } from '../documents';

import { saveMovements, type StoredPayment } from './movements';
import { allocationsOf, getPayment, netAllocations } from './queries';
import { getLivePayment } from './service';

/** Takes back what it pays on one document, or on all. Gives how many there were. */
async function takeBack(store: Store, payment: StoredPayment, docId?: string) {
  const standing = netAllocations(
    await allocationsOf(store, [payment.id]),
    row => row.docId,
  ).filter(row => !docId || row.docId === docId);
  const documents = await inBatches(standing, batch =>
    store.getAll(
      'documents',
      batch.map(row => row.docId),
      'Invoice or bill',
    ),
  );
  await saveMovements(
    store,
    documents.map((document, index) => ({
      payment,
      document,
      amount: -(standing[index]?.amount ?? 0),
    })),
  );
  return documents.length;
}

export async function unallocatePayment(
  store: Store,
  { id, body: { docId } }: RouteRequest<Api['unallocatePayment']>,
) {
  const payment = await getLivePayment(store, id);
  const { number } = await store.get('documents', docId, 'Invoice or bill');
  if (!(await takeBack(store, payment, docId))) {
    throw conflict(
      'NOT_ALLOCATED',
      `This payment pays nothing on ${number ?? 'that draft'}`,
    );
  }
  await store.patch('payments', payment, { reconciliationId: null });
  return getPayment(store, id);
}

export async function refundPayment(
  store: Store,
  { id, body }: RouteRequest<Api['refundPayment']>,
) {
  const payment = await getLivePayment(store, id);
  const amount = toHundredths(body.amount);
  const left = payment.unallocated - amount;
  if (left < 0) {
    throw invalid(
      'amount',
      `Only ${formatMoney(fromHundredths(payment.unallocated), store.org)} is unallocated. Take an allocation back first`,
      'OVER_REFUND',
    );
  }
  await store.patch('payments', payment, {
    refunded: payment.refunded + amount,
    unallocated: left,
    waiting: toBit(payment.waiting === 1 && left > 0),
    reconciliationId: null,
  });
  await postToLedger(store, {
    partyId: payment.partyId,
    date: store.today,
    kind: 'REFUND',
    paymentId: id,
    amount,
    note: body.reason,
  });
  return getPayment(store, id);
}

/**
 * Money refunded from a payment that never arrived is owed back. As a document
 * it can be aged and paid, or voided if the refund was a mistake too.
 */
async function claimRefund(store: Store, payment: StoredPayment) {
  await enterDocument(
    store,
    PAYMENT_SIDES[payment.direction].docType,
    await store.get('parties', payment.partyId, 'Party'),
    {
      // It doesn't end in a digit, so no series of invoices can reach it.
      number: `Refund ${store.org.nextBookEntryNo} owed`,
      date: store.today,
      dueDate: store.today,
      amount: fromHundredths(payment.refunded),
    },
  );
}

export async function reversePayment(
  store: Store,
  { id, body: { reason } }: RouteRequest<Api['reversePayment']>,
) {
  const payment = await getLivePayment(store, id);
  await takeBack(store, payment);
  await store.patch('payments', payment, {
    unallocated: 0,
    waiting: 0,
    reversedOn: store.today,
    reverseReason: reason,
    reconciliationId: null,
  });
  await postToLedger(store, {
    partyId: payment.partyId,
    date: store.today,
    kind: 'REVERSAL',
    paymentId: id,
    amount: payment.amount - payment.refunded,
    note: reason,
  });
  if (payment.refunded > 0) await claimRefund(store, payment);
  return getPayment(store, id);
}
