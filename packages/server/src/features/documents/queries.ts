import { sql } from 'kysely';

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

import { filterColumn, pageMatches, startsWith } from './search';
import type { StoredDocument } from './service';

interface DocumentFilters {
  status?: DocumentRow['status'];
  overdue?: boolean;
  partyId?: string;
  manifestId?: string;
  from?: Day;
  to?: Day;
  q?: string;
}

const OLDEST_FIRST = { dueDate: 'text', date: 'text', seq: 'number' } as const;

export const openDocuments = (store: Store) =>
  store.from('documents').where('documents.open', '>', sql.lit(0));

/** The narrowest filter given. Most documents end up paid, so that status is wide. */
function leadingFilter(filters: DocumentFilters) {
  const { q, manifestId, partyId, overdue, status, from, to } = filters;
  if (q) return 'q';
  if (manifestId) return 'manifestId';
  if (partyId) return 'partyId';
  if (overdue) return 'dueDate';
  if (status && status !== 'PAID') return 'status';
  return from || to ? 'date' : 'status';
}

export function filterDocuments(
  store: Store,
  docType: DocType,
  filters: DocumentFilters,
) {
  const { status, overdue, partyId, manifestId, from, to } = filters;
  const leader = leadingFilter(filters);
  const column = (name: string) => filterColumn(name, name === leader);
  let rows = overdue
    ? openDocuments(store).where(column('dueDate'), '<', store.today)
    : store.from('documents');
  if (overdue === false) {
    rows = rows.where(eb =>
      eb('open', '=', 0).or('dueDate', '>=', store.today),
    );
  }
  if (status) rows = rows.where(column('status'), '=', status);
  if (partyId) rows = rows.where(column('partyId'), '=', partyId);
  if (manifestId) rows = rows.where(column('manifestId'), '=', manifestId);
  if (from) rows = rows.where(column('date'), '>=', from);
  if (to) rows = rows.where(column('date'), '<=', to);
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
    return leadingFilter(query) === 'date'
      ? page(rows, { date: 'text', seq: 'number' }, 'desc', query)
      : page(rows, { seq: 'number' }, 'desc', query);
  }
  // No invoice has the serial 0.
  const serial = /^\d{1,12}$/.test(text) ? Number(text) : 0;
  return pageMatches(
    rows,
    [
      {
        condition: sql`"searchNumber" = ${text}`,
        keys: { seq: 'number' },
        direction: 'desc',
      },
      {
        condition: sql`serial = ${serial}`,
        keys: { seq: 'number' },
        direction: 'desc',
      },
      {
        condition: sql`"partyId" in ${partiesNamed(store, text)}`,
        keys: { partyId: 'text', seq: 'number' },
        direction: 'desc',
      },
      {
        condition: startsWith('searchNumber', text),
        keys: { searchNumber: 'text', seq: 'number' },
        direction: 'asc',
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
