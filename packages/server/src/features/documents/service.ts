import {
  checkVoidable,
  type Day,
  type DocType,
  foldForSearch,
  fromHundredths,
  type Money,
  notFound,
  postingDay,
  statusWhenPaid,
  toHundredths,
} from '@haulbook/data';

import { type DocumentRow, newId, type NewRow, type Store } from '../../db';

import { openDays, postToLedger, takeBookEntryNo } from './books';
import { checkNumberIsFree } from './numbers';
import { saveTails } from './tails';

export type StoredDocument = NewRow<'documents'>;

/** An invoice's id is not a bill's, nor the other way round. */
export async function getDocument(store: Store, docType: DocType, id: string) {
  const row = await store.find('documents', id);
  if (row?.docType === docType) return row;
  throw notFound(docType === 'INVOICE' ? 'Invoice' : 'Bill');
}

/** Not saved yet. */
export async function blankDocument(
  store: Store,
  docType: DocType,
  partyId: string,
): Promise<StoredDocument> {
  return {
    id: newId(),
    docType,
    partyId,
    seq: await takeBookEntryNo(store),
    number: null,
    searchNumber: null,
    serial: null,
    status: 'DRAFT',
    opening: 0,
    date: null,
    dueDate: null,
    postedOn: null,
    taxRatePct: '0',
    subtotal: 0,
    tax: 0,
    total: 0,
    paid: 0,
    open: 0,
    manifestId: null,
    frozen: null,
    voidedAt: null,
    voidedOn: null,
    voidReason: null,
    createdAt: store.now,
  };
}

interface Terms {
  number: string;
  date: Day;
  dueDate: Day;
  subtotal: Money;
  total: Money;
}

/** The columns that a document takes as it enters the books. */
export const postedColumns = (
  store: Store,
  docType: DocType,
  { number, date, dueDate, subtotal, total }: Terms,
) =>
  ({
    number,
    searchNumber: foldForSearch(number),
    status: statusWhenPaid(docType, total, '0'),
    date,
    dueDate,
    postedOn: postingDay(date, openDays(store)),
    subtotal: toHundredths(subtotal),
    tax: toHundredths(total) - toHundredths(subtotal),
    total: toHundredths(total),
    open: toHundredths(total),
  }) as const;

export const postDocument = (
  store: Store,
  row: StoredDocument & { postedOn: Day },
) =>
  postToLedger(store, {
    seq: row.seq,
    partyId: row.partyId,
    date: row.postedOn,
    kind: 'DOCUMENT',
    docId: row.id,
    amount: row.total,
  });

/** Puts a debt in the books that was never a draft, and so has no lines or tax. */
export async function enterDocument(
  store: Store,
  docType: DocType,
  party: { id: string; name: string },
  {
    amount,
    ...terms
  }: Pick<Terms, 'number' | 'date' | 'dueDate'> & { amount: Money },
  more?: Partial<Pick<StoredDocument, 'manifestId' | 'opening' | 'frozen'>>,
) {
  await checkNumberIsFree(store, docType, party, terms.number);
  const row = {
    ...(await blankDocument(store, docType, party.id)),
    ...postedColumns(store, docType, {
      ...terms,
      subtotal: amount,
      total: amount,
    }),
    ...more,
  };
  await store.insert('documents', row);
  await postDocument(store, row);
  await saveTails(store, docType, row.id, row.searchNumber);
  return row;
}

export async function voidDocument(
  store: Store,
  row: DocumentRow,
  reason: string,
) {
  checkVoidable({ ...row, paidAmount: fromHundredths(row.paid) });
  await store.patch('documents', row, {
    status: 'VOID',
    open: 0,
    voidedAt: store.now,
    voidedOn: store.today,
    voidReason: reason,
  });
  await postToLedger(store, {
    partyId: row.partyId,
    date: store.today,
    kind: 'VOID',
    docId: row.id,
    amount: -row.total,
    note: reason,
  });
}
