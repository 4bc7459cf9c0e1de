import { uniqBy } from 'es-toolkit';

import {
  allocationDay,
  type Day,
  fromHundredths,
  statusWhenPaid,
} from '@haulbook/data';

import type { Hundredths, NewRow, Store } from '../../db';
import {
  inBatches,
  openDays,
  saveColumns,
  type StoredDocument,
  takeBookEntryNo,
} from '../documents';

export type StoredPayment = NewRow<'payments'>;

/** Money that goes from a payment to a document or, when negative, comes back. */
interface Movement {
  payment: StoredPayment;
  document: StoredDocument;
  amount: Hundredths;
}

async function lastTakeBacks(
  store: Store,
  side: 'paymentId' | 'docId',
  ids: string[],
) {
  const days = await inBatches([...new Set(ids)], batch =>
    store
      .from('allocations')
      .select(({ fn }) => [`${side} as id`, fn.max('date').as('date')])
      .where(side, 'in', batch)
      .where('amount', '<', 0)
      .groupBy(side)
      .execute(),
  );
  return new Map<string, Day>(days.map(({ id, date }) => [id, date]));
}

/**
 * The one place where allocations are written, together with both sides' stored
 * balances, in a few queries for thousands of rows. It changes the rows that it is given.
 */
export async function saveMovements(store: Store, movements: Movement[]) {
  if (movements.length === 0) return;
  const payments = uniqBy(
    movements.map(({ payment }) => payment),
    row => row.id,
  );
  const documents = uniqBy(
    movements.map(({ document }) => document),
    row => row.id,
  );
  const { firstOpen, today } = openDays(store);
  // A take-back can only delay an allocation that would be dated before today.
  const early = movements.filter(
    ({ payment, amount }) => amount > 0 && payment.date < today,
  );
  const ofPayment = await lastTakeBacks(
    store,
    'paymentId',
    early.map(({ payment }) => payment.id),
  );
  const ofDocument = await lastTakeBacks(
    store,
    'docId',
    early.map(({ document }) => document.id),
  );
  const firstSeq = await takeBookEntryNo(store, movements.length);

  await store.insert(
    'allocations',
    movements.map(({ payment, document, amount }, index) => ({
      seq: firstSeq + index,
      paymentId: payment.id,
      docId: document.id,
      amount,
      date:
        amount < 0
          ? today
          : allocationDay({
              payment: payment.date,
              document: document.postedOn,
              firstOpen,
              takeBacks: [
                ofPayment.get(payment.id),
                ofDocument.get(document.id),
              ],
            }),
    })),
  );

  for (const { payment, document, amount } of movements) {
    payment.allocated += amount;
    payment.unallocated -= amount;
    if (payment.unallocated === 0) payment.waiting = 0;
    document.paid += amount;
    document.open -= amount;
    document.status = statusWhenPaid(
      document.docType,
      fromHundredths(document.total),
      fromHundredths(document.paid),
    );
  }
  await saveColumns(store, 'payments', payments, [
    'allocated',
    'unallocated',
    'waiting',
  ]);
  await saveColumns(store, 'documents', documents, ['paid', 'open', 'status']);
}

/** Pays a document from each payment in turn, as far as they reach. */
export function payFrom(
  store: Store,
  document: StoredDocument,
  payments: StoredPayment[],
) {
  let left = document.open;
  const movements = payments.map(payment => {
    const amount = Math.min(left, payment.unallocated);
    left -= amount;
    return { payment, document, amount };
  });
  return saveMovements(
    store,
    movements.filter(({ amount }) => amount > 0),
  );
}
