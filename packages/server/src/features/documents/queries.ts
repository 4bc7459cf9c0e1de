import { type Expression, sql, type SqlBool } from 'kysely';

import {
  type Allocatable,
  type Api,
  type Day,
  type DocType,
  foldForSearch,
  fromHundredths,
  type ListQuery,
  type OpenDocument,
  type RouteRequest,
} from '@haulbook/data';

import { type DocumentRow, page, type Store } from '../../db';
import { loadPartyNames, partiesNamed } from '../parties';

import { type Match, pageMatches, startsWith } from './search';
import type { StoredDocument } from './service';

export interface DocumentFilters {
  status?: DocumentRow['status'];
  overdue?: boolean;
  partyId?: string;
  manifestId?: string;
  from?: Day;
  to?: Day;
}

const OLDEST_FIRST = { dueDate: 'text', date: 'text', seq: 'number' } as const;

export const openDocuments = (store: Store) =>
  store.from('documents').where('documents.open', '>', sql.lit(0));

export function filterDocuments(
  store: Store,
  docType: DocType,
  { status, overdue, partyId, manifestId, from, to }: DocumentFilters,
) {
  let rows = overdue
    ? openDocuments(store).where('dueDate', '<', store.today)
    : store.from('documents');
  if (overdue === false) {
    rows = rows.where(eb =>
      eb('open', '=', 0).or('dueDate', '>=', store.today),
    );
  }
  if (status) rows = rows.where('status', '=', status);
  if (partyId) rows = rows.where('partyId', '=', partyId);
  if (manifestId) rows = rows.where('manifestId', '=', manifestId);
  if (from) rows = rows.where('date', '>=', from);
  if (to) rows = rows.where('date', '<=', to);
  return rows.where('docType', '=', docType);
}

/** Latest first, except that overdue ones start with the longest overdue. */
export function pageDocuments(
  store: Store,
  docType: DocType,
  query: DocumentFilters & ListQuery,
) {
  const rows = filterDocuments(store, docType, query).selectAll();
  const text = foldForSearch(query.q ?? '');
  if (!text) {
    if (query.overdue) return page(rows, OLDEST_FIRST, 'asc', query);
    return query.from || query.to
      ? page(rows, { date: 'text', seq: 'number' }, 'desc', query)
      : page(rows, { seq: 'number' }, 'desc', query);
  }

  const latestWhere = (condition: Expression<SqlBool>): Match<DocumentRow> => ({
    condition,
    read: (where, paging) =>
      page(rows.where(where), { seq: 'number' }, 'desc', paging),
  });
  const serials = /^\d{1,12}$/.test(text) ? [Number(text)] : [];
  return pageMatches(
    [
      latestWhere(sql`"searchNumber" = ${text}`),
      ...serials.map(serial => latestWhere(sql`serial = ${serial}`)),
      latestWhere(sql`"partyId" in ${partiesNamed(store, text)}`),
      {
        condition: startsWith('searchNumber', text),
        read: (where, paging) =>
          page(
            rows.where(where),
            { searchNumber: 'text', seq: 'number' },
            'asc',
            paging,
          ),
      },
    ],
    query,
  );
}

/** Only a draft lacks a number and dates, and a draft is never open. */
export const toAllocatable = (row: StoredDocument): Allocatable => ({
  id: row.id,
  docType: row.docType,
  number: row.number ?? '',
  date: row.date ?? '',
  dueDate: row.dueDate ?? '',
  seq: row.seq,
  balance: fromHundredths(row.open),
});

export async function describeOpenDocuments(
  store: Store,
  rows: StoredDocument[],
): Promise<OpenDocument[]> {
  const nameOf = await loadPartyNames(
    store,
    rows.map(row => row.partyId),
  );
  return rows.map(row => ({
    ...toAllocatable(row),
    partyId: row.partyId,
    partyName: nameOf(row.partyId),
    total: fromHundredths(row.total),
    paidAmount: fromHundredths(row.paid),
  }));
}

export async function listOpenDocuments(
  store: Store,
  { query }: RouteRequest<Api['listOpenDocuments']>,
) {
  const { docType, partyId } = query;
  let rows = openDocuments(store)
    .selectAll()
    .where('docType', 'in', docType ? [docType] : ['INVOICE', 'VENDOR_BILL']);
  if (partyId) rows = rows.where('partyId', '=', partyId);
  const { items, nextCursor } = await page(rows, OLDEST_FIRST, 'asc', query);
  return { items: await describeOpenDocuments(store, items), nextCursor };
}
