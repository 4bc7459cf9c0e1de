import { groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import {
  fromHundredths,
  type Payment,
  type PaymentDetail,
  type Settlement,
} from '@haulbook/data';

import { exactSum, type Hundredths, type Store } from '../../db';
import type { StoredDocument } from '../documents';
import { loadPartyNames } from '../parties';

import type { StoredPayment } from './movements';

/** Payments with money that is free to allocate. */
export const advances = (store: Store) =>
  store
    .from('payments')
    .where('unallocated', '>', sql.lit(0))
    .where('waiting', '=', 0);

export const advancesOf = (store: Store, document: StoredDocument) =>
  advances(store)
    .where('direction', '=', document.docType === 'INVOICE' ? 'IN' : 'OUT')
    .where('partyId', '=', document.partyId);

/** One row for each key, with take-backs deducted, and none where nothing is left. */
export function netAllocations<Row extends { amount: Hundredths }>(
  rows: Row[],
  keyOf: (row: Row) => string,
) {
  return Object.values(groupBy(rows, keyOf)).flatMap(group => {
    const [first] = group;
    const amount = sumBy(group, row => row.amount);
    return first && amount > 0 ? [{ ...first, amount }] : [];
  });
}

export const allocationsOf = (store: Store, paymentIds: string[]) =>
  store
    .from('allocations')
    .innerJoin('documents', join =>
      join
        .onRef('documents.org', '=', 'allocations.org')
        .onRef('documents.id', '=', 'allocations.docId'),
    )
    .select([
      'paymentId',
      'docId',
      'amount',
      'allocations.seq',
      'allocations.date',
      'docType',
      'number',
    ])
    .where('paymentId', 'in', paymentIds)
    .orderBy('paymentId')
    .orderBy('allocations.seq')
    .execute();

type Allocations = Awaited<ReturnType<typeof allocationsOf>>;

async function toPayments(
  store: Store,
  rows: StoredPayment[],
  theirAllocations: Allocations,
): Promise<Payment[]> {
  const nameOf = await loadPartyNames(
    store,
    rows.map(row => row.partyId),
  );
  const allocations = groupBy(theirAllocations, row => row.paymentId);
  const shipments = await store.getAll(
    'shipments',
    rows.flatMap(row => row.shipmentId ?? []),
    'Shipment',
  );
  const waybills = new Map(shipments.map(row => [row.id, row.waybill]));
  return rows.map(row => ({
    id: row.id,
    direction: row.direction,
    partyId: row.partyId,
    partyName: nameOf(row.partyId),
    date: row.date,
    amount: fromHundredths(row.amount),
    method: row.method,
    reference: row.reference,
    allocations: netAllocations(allocations[row.id] ?? [], a => a.docId).map(
      ({ docType, docId, number, amount }) => ({
        docType,
        docId,
        number: number ?? '',
        amount: fromHundredths(amount),
      }),
    ),
    refunded: fromHundredths(row.refunded),
    unallocated: fromHundredths(row.unallocated),
    shipmentId: row.shipmentId,
    waybill: waybills.get(row.shipmentId ?? '') ?? null,
    waiting: row.waiting === 1,
    reversedOn: row.reversedOn,
    reverseReason: row.reverseReason,
    reconciled: row.reconciliationId !== null,
    createdAt: row.createdAt,
  }));
}

export async function describePayments(store: Store, rows: StoredPayment[]) {
  if (rows.length === 0) return [];
  const ids = rows.map(row => row.id);
  return toPayments(store, rows, await allocationsOf(store, ids));
}

async function historyOf(
  store: Store,
  payment: StoredPayment,
  allocations: Allocations,
) {
  const entries =
    payment.refunded > 0 || payment.reversedOn
      ? await store
          .from('ledgerEntries')
          .select(['seq', 'kind', 'date', 'amount', 'note'])
          .where('paymentId', '=', payment.id)
          .execute()
      : [];
  return [
    ...allocations.map(row => ({
      ...row,
      kind: row.amount > 0 ? ('ALLOCATION' as const) : ('TAKE_BACK' as const),
      note: row.number ?? '',
    })),
    ...entries.flatMap(({ kind, ...row }) =>
      kind === 'REFUND' || kind === 'REVERSAL' ? [{ ...row, kind }] : [],
    ),
  ]
    .sort((a, b) => a.seq - b.seq)
    .map(({ kind, date, amount, note }) => ({
      kind,
      date,
      amount: fromHundredths(Math.abs(amount)),
      note,
    }));
}

/** For a write that already holds the row. */
export async function describePayment(
  store: Store,
  row: StoredPayment,
): Promise<PaymentDetail> {
  const allocations = await allocationsOf(store, [row.id]);
  const [payment] = await toPayments(store, [row], allocations);
  const user =
    row.userId === store.user.id
      ? store.user
      : await store.db
          .selectFrom('users')
          .select('name')
          .where('id', '=', row.userId)
          .executeTakeFirstOrThrow();
  return {
    ...(payment as Payment),
    recordedBy: user.name,
    history: await historyOf(store, row, allocations),
  };
}

export const getPayment = async (store: Store, id: string) =>
  describePayment(store, await store.get('payments', id, 'Payment'));

const allocationsTo = (store: Store, docId: string) =>
  store
    .from('allocations')
    .innerJoin('payments', join =>
      join
        .onRef('payments.org', '=', 'allocations.org')
        .onRef('payments.id', '=', 'allocations.paymentId'),
    )
    .select([
      'paymentId',
      'payments.date',
      'method',
      'reference',
      'allocations.amount',
    ])
    .where('docId', '=', docId)
    .orderBy('allocations.seq')
    .execute();

export async function settlementOf(
  store: Store,
  document: StoredDocument,
): Promise<Settlement> {
  const allocations =
    document.paid > 0 ? await allocationsTo(store, document.id) : [];
  const { advance } = await advancesOf(store, document)
    .select(exactSum('unallocated').as('advance'))
    .executeTakeFirstOrThrow();
  return {
    payments: netAllocations(allocations, row => row.paymentId).map(row => ({
      ...row,
      amount: fromHundredths(row.amount),
    })),
    advance: fromHundredths(advance),
  };
}
