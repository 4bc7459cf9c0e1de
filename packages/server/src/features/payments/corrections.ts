import {
  type Api,
  conflict,
  formatMoney,
  fromHundredths,
  invalid,
  type RouteRequest,
  toHundredths,
} from '@haulbook/data';

import { type Store, toBit } from '../../db';
import { postToLedger } from '../documents';

import { saveMovements, type StoredPayment } from './movements';
import { allocationsOf, getPayment, netAllocations } from './queries';
import { getLivePayment } from './service';

/** Takes back what it pays on one document, or on all. Gives how many there were. */
async function takeBack(store: Store, payment: StoredPayment, docId?: string) {
  const standing = netAllocations(
    await allocationsOf(store, [payment.id]),
    row => row.docId,
  ).filter(row => !docId || row.docId === docId);
  const documents = await store.getAll(
    'documents',
    standing.map(row => row.docId),
    'Invoice or bill',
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

/** What was refunded has left the books already, so only the rest is reversed. */
export async function reversePayment(
  store: Store,
  { id, body: { reason } }: RouteRequest<Api['reversePayment']>,
) {
  const payment = await getLivePayment(store, id);
  const amount = payment.amount - payment.refunded;
  if (amount === 0) {
    throw conflict('PAYMENT_REFUNDED', 'All of this payment has been refunded');
  }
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
    amount,
    note: reason,
  });
  return getPayment(store, id);
}
