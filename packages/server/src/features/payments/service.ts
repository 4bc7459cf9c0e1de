import {
  type Api,
  checkOpenDay,
  conflict,
  foldForSearch,
  forbidden,
  invalid,
  PAYMENT_SIDES,
  type RouteRequest,
  toHundredths,
} from '@haulbook/data';

import { newId, type Store, toBit } from '../../db';
import {
  openDays,
  postToLedger,
  saveTails,
  takeBookEntryNo,
} from '../documents';
import { requireParty } from '../parties';

import { allocate } from './allocating';
import { checkCollection } from './collections';
import { payFrom, type StoredPayment } from './movements';
import { describePayment } from './queries';

export async function createPayment(
  store: Store,
  { body }: RouteRequest<Api['createPayment']>,
) {
  const { direction, partyId, date, method, shipmentId = null } = body;
  const isCollection =
    shipmentId && direction === 'IN' && !body.allocations?.length;
  if (!isCollection && !store.can('bill')) throw forbidden();
  if (body.id && (await store.find('payments', body.id))) {
    throw conflict('ID_TAKEN', 'A payment with this id is already recorded');
  }
  const { partyKind } = PAYMENT_SIDES[direction];
  await requireParty(store, partyId, partyKind, 'partyId');
  checkOpenDay('date', date, openDays(store));
  const invoice =
    shipmentId && (await checkCollection(store, shipmentId, body));

  const amount = toHundredths(body.amount);
  const reference = body.reference ?? '';
  const searchReference = foldForSearch(reference);
  const payment: StoredPayment = {
    id: body.id ?? newId(),
    seq: await takeBookEntryNo(store),
    direction,
    partyId,
    date,
    amount,
    method,
    reference,
    searchReference,
    shipmentId,
    waiting: toBit(shipmentId !== null && !invoice),
    allocated: 0,
    refunded: 0,
    unallocated: amount,
    reversedOn: null,
    reverseReason: null,
    reconciliationId: null,
    userId: store.user.id,
    createdAt: store.now,
  };
  await store.insert('payments', payment);
  await saveTails(store, 'PAYMENT', payment.id, searchReference);
  await postToLedger(store, {
    seq: payment.seq,
    partyId,
    date,
    kind: 'PAYMENT',
    paymentId: payment.id,
    amount: -amount,
  });
  if (invoice) await payFrom(store, invoice, [payment]);
  if (!shipmentId) await allocate(store, payment, body);
  return describePayment(store, payment);
}

/** A reversed payment is final. */
export async function getLivePayment(store: Store, id: string) {
  const payment = await store.get('payments', id, 'Payment');
  if (payment.reversedOn) {
    throw conflict('PAYMENT_REVERSED', 'This payment has been reversed');
  }
  return payment;
}

export async function allocatePayment(
  store: Store,
  { id, body }: RouteRequest<Api['allocatePayment']>,
) {
  const payment = await getLivePayment(store, id);
  if (!body.allocations?.length && !body.autoAllocate) {
    throw invalid('allocations', 'Choose what to allocate it to');
  }
  await allocate(store, payment, body);
  return describePayment(store, payment);
}
