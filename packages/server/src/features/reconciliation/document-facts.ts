import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import {
  type BilledManifest,
  type Day,
  DOC_TYPES,
  type DocumentFacts,
  foldForSearch,
  fromHundredths,
} from '@haulbook/data';

import type { DocumentRow, Store } from '../../db';
import { inBatches, openDocuments } from '../documents';

import { reviewedIds } from './payment-facts';

const COLUMNS = [
  'documents.id',
  'documents.seq',
  'documents.docType',
  'documents.partyId',
  'documents.number',
  'documents.date',
  'documents.dueDate',
  'documents.total',
  'documents.open',
] as const;

type FactColumns = Pick<
  DocumentRow,
  Exclude<keyof DocumentFacts, 'balance'> | 'open'
>;

const toFacts = (row: FactColumns): DocumentFacts => ({
  ...row,
  number: row.number ?? '',
  date: row.date ?? '',
  dueDate: row.dueDate ?? '',
  total: fromHundredths(row.total),
  balance: fromHundredths(row.open),
});

export async function loadOpenDocuments(store: Store) {
  const rows = await openDocuments(store)
    .select(COLUMNS)
    .where('docType', 'in', DOC_TYPES)
    .execute();
  return rows.map(toFacts);
}

/** The documents that each payment under review pays, by the payment's id. */
export async function loadPaidDocuments(store: Store, periodEnd: Day) {
  const standing = store
    .from('allocations')
    .select(['paymentId', 'docId'])
    .where('paymentId', 'in', reviewedIds(store, periodEnd))
    .groupBy(['paymentId', 'docId'])
    .having(({ fn }) => fn.sum('allocations.amount'), '>', sql.lit(0));
  // A left join keeps SQLite from starting at the documents and reading them all.
  const rows = await store.db
    .selectFrom(standing.as('standing'))
    .leftJoin('documents', join =>
      join
        .on('documents.org', '=', store.org.key)
        .onRef('documents.id', '=', 'standing.docId'),
    )
    .select([...COLUMNS, 'standing.paymentId'])
    .$castTo<FactColumns & { paymentId: string }>()
    .execute();
  return groupBy(
    rows
      .sort((a, b) => a.seq - b.seq)
      .map(row => ({ ...toFacts(row), paymentId: row.paymentId })),
    ({ paymentId }) => paymentId,
  );
}

/** The documents that have these numbers, by the number in its folded form. */
export async function loadNumbered(store: Store, numbers: string[]) {
  const rows = await inBatches(numbers, batch =>
    store
      .from('documents')
      .select(COLUMNS)
      .where('docType', 'in', DOC_TYPES)
      .where('searchNumber', 'in', batch)
      // A void bill gives up its number.
      .where(eb => eb('docType', '=', 'INVOICE').or('status', '<>', 'VOID'))
      .execute(),
  );
  const byNumber = groupBy(rows.map(toFacts), ({ number }) =>
    foldForSearch(number),
  );
  return new Map(Object.entries(byNumber));
}

/** Manifests first billed by that day, whose bills don't add up to their cost. */
export async function loadMisbilled(store: Store, periodEnd: Day) {
  const bills = store
    .from('documents')
    .innerJoin('manifests', join =>
      join
        .onRef('manifests.org', '=', 'documents.org')
        .onRef('manifests.id', '=', 'documents.manifestId'),
    )
    .where('documents.manifestId', 'is not', null)
    .where('documents.status', '<>', 'VOID');
  const misbilled = bills
    .select('documents.manifestId')
    .groupBy('documents.manifestId')
    .having(sql<boolean>`sum(total) <> min("vendorCost")`)
    .having(({ fn }) => fn.min('postedOn'), '<=', periodEnd);
  const rows = await bills
    .select(COLUMNS)
    .select([
      'manifests.id as manifestId',
      'manifests.number as manifestNo',
      'vendorCost',
    ])
    .where('documents.manifestId', 'in', misbilled)
    .execute();

  const manifests = new Map<string, BilledManifest>();
  for (const row of rows.sort((a, b) => a.seq - b.seq)) {
    const manifest = manifests.get(row.manifestId) ?? {
      id: row.manifestId,
      number: row.manifestNo,
      vendorCost: fromHundredths(row.vendorCost),
      bills: [],
    };
    manifest.bills.push(toFacts(row));
    manifests.set(manifest.id, manifest);
  }
  return [...manifests.values()];
}
