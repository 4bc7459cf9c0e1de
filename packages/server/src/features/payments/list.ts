import { sql } from 'kysely';

import {
  foldForSearch,
  type ListQuery,
  type PaymentFilters,
} from '@haulbook/data';

import { page, type Store } from '../../db';
import { filterColumn, pageMatches, startsWith } from '../documents';
import { partiesNamed } from '../parties';

import { advances, describePayments } from './queries';

const BY_DAY = { date: 'text', seq: 'number' } as const;

export function filterPayments(
  store: Store,
  filters: PaymentFilters & { q?: string },
) {
  const { direction, partyId, shipmentId, method, from, to } = filters;
  const { unallocated, reconciled, q } = filters;
  const column = (name: string) => filterColumn(name, !q);
  let rows = unallocated ? advances(store) : store.from('payments');
  if (unallocated === false) {
    rows = rows.where(eb => eb('unallocated', '=', 0).or('waiting', '=', 1));
  }
  if (reconciled !== undefined) {
    rows = rows.where(
      column('reconciliationId'),
      reconciled ? 'is not' : 'is',
      null,
    );
  }
  if (direction) rows = rows.where('direction', '=', sql.lit(direction));
  if (partyId) rows = rows.where('partyId', '=', partyId);
  if (shipmentId) rows = rows.where('shipmentId', '=', shipmentId);
  if (method) rows = rows.where('method', '=', method);
  if (from) rows = rows.where(column('date'), '>=', from);
  if (to) rows = rows.where(column('date'), '<=', to);
  return rows;
}

function pagePayments(store: Store, query: PaymentFilters & ListQuery) {
  const rows = filterPayments(store, query).selectAll();
  const text = foldForSearch(query.q ?? '');
  if (!text) return page(rows, BY_DAY, 'desc', query);
  const withThatWaybill = store
    .from('shipments')
    .select('shipments.id')
    .where('waybill', '=', text.toUpperCase());
  return pageMatches(
    rows,
    [
      {
        condition: sql`"shipmentId" = ${withThatWaybill}`,
        keys: BY_DAY,
        direction: 'desc',
      },
      {
        condition: sql`"partyId" in ${partiesNamed(store, text)}`,
        keys: { partyId: 'text', ...BY_DAY },
        direction: 'desc',
      },
      {
        condition: startsWith('searchReference', text),
        keys: { searchReference: 'text', seq: 'number' },
        direction: 'asc',
      },
      {
        condition: startsWith('referenceDigits', text),
        keys: { referenceDigits: 'text', seq: 'number' },
        direction: 'asc',
      },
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
