import { sql } from 'kysely';

import {
  addMoney,
  describeLedgerEntry,
  fromHundredths,
  type LedgerItem,
  type LedgerPage,
  type LedgerRange,
  type ListQuery,
  type Money,
  type PartyKind,
  subtractMoney,
  sumMoney,
} from '@haulbook/data';

import { exactSum, page, type Store } from '../../db';

type Paging = Pick<ListQuery, 'limit' | 'cursor'> & { latestFirst?: boolean };

function entriesOf(store: Store, partyId: string, { from, to }: LedgerRange) {
  let entries = store
    .from('ledgerEntries')
    .where('ledgerEntries.partyId', '=', partyId);
  if (from) entries = entries.where('ledgerEntries.date', '>=', from);
  if (to) entries = entries.where('ledgerEntries.date', '<=', to);
  return entries;
}

export async function ledgerTotals(
  store: Store,
  partyId: string,
  { from = '', to }: LedgerRange,
) {
  const sums = await entriesOf(store, partyId, { to })
    .select([
      exactSum(sql`case when date < ${from} then amount end`).as('opening'),
      exactSum(
        sql`case when date >= ${from} and kind in ('DOCUMENT', 'VOID') then amount end`,
      ).as('billed'),
      exactSum('amount').as('closing'),
    ])
    .executeTakeFirstOrThrow();
  const openingBalance = fromHundredths(sums.opening);
  const billed = fromHundredths(sums.billed);
  const closingBalance = fromHundredths(sums.closing);
  const paid = subtractMoney(addMoney(openingBalance, billed), closingBalance);
  return { openingBalance, billed, paid, closingBalance };
}

export const loadEntries = (
  store: Store,
  partyId: string,
  query: LedgerRange & Paging,
) =>
  page(
    entriesOf(store, partyId, query)
      .leftJoin('documents', join =>
        join
          .onRef('documents.org', '=', 'ledgerEntries.org')
          .onRef('documents.id', '=', 'ledgerEntries.docId'),
      )
      .leftJoin('payments', join =>
        join
          .onRef('payments.org', '=', 'ledgerEntries.org')
          .onRef('payments.id', '=', 'ledgerEntries.paymentId'),
      )
      .selectAll('ledgerEntries')
      .select(['docType', 'number', 'documents.date as documentDate'])
      .select(['dueDate', 'method', 'reference']),
    { 'ledgerEntries.date': 'text', 'ledgerEntries.seq': 'number' },
    query.latestFirst ? 'desc' : 'asc',
    query,
  );

type Entry = Awaited<ReturnType<typeof loadEntries>>['items'][number];

/** Call the result with each entry in turn, oldest first. */
export function runningFrom(start: Money, kind: PartyKind) {
  let balance = start;
  return (entry: Entry): LedgerItem => {
    const amount = fromHundredths(entry.amount);
    balance = addMoney(balance, amount);
    return {
      id: String(entry.seq),
      date: entry.date,
      kind: entry.kind,
      docType: entry.docType,
      docId: entry.docId,
      paymentId: entry.paymentId,
      reference: entry.number ?? entry.reference ?? '',
      ...describeLedgerEntry(kind, entry),
      amount,
      balance,
    };
  };
}

async function balanceBefore(store: Store, { partyId, date, seq }: Entry) {
  const { sum } = await entriesOf(store, partyId, {})
    .select(exactSum('amount').as('sum'))
    .where(sql<boolean>`(date, seq) < (${date}, ${seq})`)
    .executeTakeFirstOrThrow();
  return fromHundredths(sum);
}

export async function getLedger(
  store: Store,
  id: string,
  query: LedgerRange & Paging,
): Promise<LedgerPage> {
  const { name, kind } = await store.get('parties', id, 'Party');
  const { items: entries, nextCursor } = await loadEntries(store, id, query);
  const totals = await ledgerTotals(store, id, query);
  if (query.latestFirst) entries.reverse();
  const [oldest] = entries;
  let start = totals.openingBalance;
  if (query.cursor && oldest) {
    start = await balanceBefore(store, oldest);
  } else if (query.latestFirst) {
    const amounts = entries.map(({ amount }) => fromHundredths(amount));
    start = subtractMoney(totals.closingBalance, sumMoney(amounts));
  }
  const items = entries.map(runningFrom(start, kind));
  return {
    party: { id, name, kind },
    ...totals,
    items: query.latestFirst ? items.reverse() : items,
    nextCursor,
  };
}
