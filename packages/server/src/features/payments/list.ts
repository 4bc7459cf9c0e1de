import { type Expression, sql, type SqlBool } from 'kysely';

import {
  DIRECTIONS,
  foldForSearch,
  type ListQuery,
  type PaymentFilters,
} from '@haulbook/data';

import { page, type PaymentRow, type Store } from '../../db';
import { type Match, pageMatches, startsWith } from '../documents';
import { partiesNamed } from '../parties';

import { advances, describePayments } from './queries';

export function filterPayments(store: Store, filters: PaymentFilters) {
  const { direction, partyId, shipmentId, method, from, to } = filters;
  const { unallocated, reconciled } = filters;
  // Naming both directions lets the index of unallocated money be used.
  let rows = unallocated
    ? advances(store).where('direction', 'in', DIRECTIONS)
    : store.from('payments');
  if (unallocated === false) {
    rows = rows.where(eb => eb('unallocated', '=', 0).or('waiting', '=', 1));
  }
  if (reconciled !== undefined) {
    rows = rows.where('reconciliationId', reconciled ? 'is not' : 'is', null);
  }
  if (direction) rows = rows.where('direction', '=', direction);
  if (partyId) rows = rows.where('partyId', '=', partyId);
  if (shipmentId) rows = rows.where('shipmentId', '=', shipmentId);
  if (method) rows = rows.where('method', '=', method);
  if (from) rows = rows.where('date', '>=', from);
  if (to) rows = rows.where('date', '<=', to);
  return rows;
}

function pagePayments(store: Store, query: PaymentFilters & ListQuery) {
  const rows = filterPayments(store, query).selectAll();
  const latestFirst = { date: 'text', seq: 'number' } as const;
  const text = foldForSearch(query.q ?? '');
  if (!text) return page(rows, latestFirst, 'desc', query);

  const latestWhere = (condition: Expression<SqlBool>): Match<PaymentRow> => ({
    condition,
    read: (where, paging) =>
      page(rows.where(where), latestFirst, 'desc', paging),
  });
  const startingIn = (
    column: 'searchReference' | 'referenceDigits',
  ): Match<PaymentRow> => ({
    condition: startsWith(column, text),
    read: (where, paging) =>
      page(
        rows.where(where),
        { [column]: 'text', seq: 'number' },
        'asc',
        paging,
      ),
  });
  const withThatWaybill = store
    .from('shipments')
    .select('shipments.id')
    .where('waybill', '=', text.toUpperCase());
  return pageMatches(
    [
      latestWhere(sql`"shipmentId" = ${withThatWaybill}`),
      latestWhere(sql`"partyId" in ${partiesNamed(store, text)}`),
      startingIn('searchReference'),
      startingIn('referenceDigits'),
    ],
    query,
  );
}

export async function listPayments(
  store: Store,
  query: PaymentFilters & ListQuery,
) {
  const { items, nextCursor } = await pagePayments(store, query);
  return { items: await describePayments(store, items), nextCursor };
}
