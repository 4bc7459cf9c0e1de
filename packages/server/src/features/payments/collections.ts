import { groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import {
  type CollectionState,
  compareMoney,
  conflict,
  formatMoney,
  fromHundredths,
  invalid,
  isPositive,
  leftToCollect,
  type Money,
  mostToCollect,
  NO_MONEY,
  type PaymentInput,
  takesCollections,
} from '@haulbook/data';

import type { NewRow, Store } from '../../db';
import { filterColumn } from '../documents';

type Shipment = Pick<
  NewRow<'shipments'>,
  'id' | 'customerId' | 'freight' | 'invoiceId' | 'paymentMode' | 'status'
>;

/** Two queries, however many shipments there are. */
async function loadCollections(store: Store, shipments: Shipment[]) {
  const invoiceIds = shipments.flatMap(({ invoiceId }) => invoiceId ?? []);
  const invoices = invoiceIds.length
    ? await store
        .from('documents')
        .select(['id', 'status', 'taxRatePct', 'open'])
        .where('id', 'in', [...new Set(invoiceIds)])
        .execute()
    : [];
  const receipts = await store
    .from('payments')
    .innerJoin('shipments', join =>
      join
        .onRef('shipments.org', '=', 'payments.org')
        .onRef('shipments.id', '=', 'payments.shipmentId')
        .onRef('shipments.customerId', '=', 'payments.partyId'),
    )
    .select([
      'shipments.id',
      'payments.unallocated',
      sql<number>`(
        select cast(coalesce(sum(allocations.amount), 0) as bigint)
        from allocations
        where allocations.org = payments.org
          and allocations."paymentId" = payments.id
          and ${filterColumn('allocations.docId', false)} = shipments."invoiceId"
      )`.as('onInvoice'),
    ])
    .where(
      'payments.shipmentId',
      'in',
      shipments.map(({ id }) => id),
    )
    .execute();

  const issued = new Map(
    invoices.filter(row => row.status !== 'DRAFT').map(row => [row.id, row]),
  );
  const receiptsOf = groupBy(receipts, row => row.id);
  return ({ id, freight, invoiceId }: Shipment): CollectionState => {
    const invoice = issued.get(invoiceId ?? '');
    return {
      freight: fromHundredths(freight),
      taxRatePct: (invoice ?? store.org).taxRatePct,
      collected: fromHundredths(
        sumBy(receiptsOf[id] ?? [], row => row.unallocated + row.onInvoice),
      ),
      invoiceBalance: invoice ? fromHundredths(invoice.open) : null,
    };
  };
}

/** An amount for each PREPAID or TO_PAY shipment; zero once cancelled or returned. */
export async function amountsToCollect(store: Store, rows: Shipment[]) {
  const amounts = new Map<string, Money>(
    rows
      .filter(row => row.paymentMode !== 'CREDIT')
      .map(row => [row.id, NO_MONEY]),
  );
  const collectable = rows.filter(takesCollections);
  if (collectable.length === 0) return amounts;
  const stateOf = await loadCollections(store, collectable);
  for (const row of collectable) {
    amounts.set(row.id, leftToCollect(stateOf(row)));
  }
  return amounts;
}

/** Checks a receipt that names a shipment, and gives its issued invoice, if any. */
export async function checkCollection(
  store: Store,
  shipmentId: string,
  { direction, partyId, amount, allocations }: PaymentInput,
) {
  const shipment = await store.get('shipments', shipmentId, 'Shipment');
  const { waybill, invoiceId } = shipment;
  if (direction !== 'IN') {
    throw invalid('shipmentId', 'Only a receipt can name a shipment');
  }
  if (allocations?.length) {
    throw invalid('allocations', `This goes to the invoice of ${waybill}`);
  }
  if (shipment.customerId !== partyId) {
    const message = `${waybill} is booked for another customer`;
    throw invalid('partyId', message, 'NOT_COLLECTABLE');
  }
  if (shipment.paymentMode === 'CREDIT') {
    const message = `${waybill} is on credit, so there is nothing to collect`;
    throw invalid('shipmentId', message, 'NOT_COLLECTABLE');
  }
  if (!takesCollections(shipment)) {
    throw conflict(
      'NOT_COLLECTABLE',
      `${waybill} is ${shipment.status.toLowerCase()}, so there is nothing to collect`,
    );
  }

  const state = (await loadCollections(store, [shipment]))(shipment);
  const issuedId = state.invoiceBalance && invoiceId;
  const left = leftToCollect(state);
  if (compareMoney(amount, left) > 0) {
    const lines = issuedId ? await lineAmounts(store, issuedId) : [];
    if (compareMoney(amount, mostToCollect(state, lines)) > 0) {
      throw invalid(
        'amount',
        isPositive(left)
          ? `Only ${formatMoney(left, store.org)} is left to collect for ${waybill}`
          : `${waybill} is already paid for`,
        'OVER_COLLECTION',
      );
    }
  }
  return issuedId ? store.get('documents', issuedId, 'Invoice') : undefined;
}

async function lineAmounts(store: Store, invoiceId: string) {
  const lines = await store
    .from('invoiceLines')
    .select('amount')
    .where('invoiceId', '=', invoiceId)
    .execute();
  return lines.map(line => fromHundredths(line.amount));
}
