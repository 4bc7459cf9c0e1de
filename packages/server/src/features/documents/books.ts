import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import {
  conflict,
  firstOpenDay,
  formatDate,
  type OpenDays,
  todayIn,
} from '@haulbook/data';

import type { NewRow, Store } from '../../db';

export const openDays = ({ org, today }: Store): OpenDays => ({
  today,
  firstOpen: firstOpenDay(org.closedThrough, today),
});

/** Turning today back would reopen a closed day, or leave entries in the future. */
export async function checkZoneChange(store: Store, timeZone: string) {
  const { today, org } = store;
  const there = todayIn(timeZone, store.now);
  if (there >= today) return;
  const hasLater = (table: 'ledgerEntries' | 'allocations') =>
    store
      .from(table)
      .select('seq')
      .where('date', '>', there)
      .limit(1)
      .executeTakeFirst();
  if (
    (org.closedThrough && org.closedThrough >= there) ||
    (await hasLater('ledgerEntries')) ||
    (await hasLater('allocations'))
  ) {
    throw conflict(
      'DAY_WOULD_REPEAT',
      `It is still ${formatDate(there)} in that time zone, and the books have moved past that day. Change it once it is ${formatDate(today)} there too`,
    );
  }
}

export const takeBookEntryNo = (store: Store, count = 1) =>
  store.takeSerial('nextBookEntryNo', count);

type LedgerEntry = NewRow<'ledgerEntries'>;

/** The entry for a new document or payment shares that record's `seq`. */
export async function postToLedger(
  store: Store,
  entry: Pick<LedgerEntry, 'partyId' | 'date' | 'kind' | 'amount'> &
    Partial<Pick<LedgerEntry, 'seq' | 'docId' | 'paymentId' | 'note'>>,
) {
  await store.insert('ledgerEntries', {
    docId: null,
    paymentId: null,
    note: '',
    ...entry,
    seq: entry.seq ?? (await takeBookEntryNo(store)),
  });
}

// Keeps a statement well below either database's limit on parameters.
const ROWS_PER_UPDATE = 2000;

/** Saves these columns of many changed rows at once. None of them may be null. */
export async function saveColumns<Table extends 'documents' | 'payments'>(
  store: Store,
  table: Table,
  rows: NewRow<Table>[],
  columns: (keyof NewRow<Table> & string)[],
) {
  const typed = (value: unknown) =>
    typeof value === 'number' ? sql`cast(${value} as bigint)` : sql`${value}`;
  // Both databases name the columns of a VALUES list column1, column2 and so on.
  const assignments = columns.map(
    (name, index) =>
      sql`${sql.ref(name)} = ${sql.ref(`changed.column${index + 2}`)}`,
  );
  for (const some of chunk(rows, ROWS_PER_UPDATE)) {
    const ids = some.map(row => Reflect.get(row, 'id'));
    const values = some.map(
      (row, index) =>
        sql`(${ids[index]}, ${sql.join(columns.map(name => typed(row[name])))})`,
    );
    await sql`
      update ${sql.table(table)} set ${sql.join(assignments)}
      from (values ${sql.join(values)}) as changed
      where org = ${store.org.key} and id in (${sql.join(ids)})
        and id = changed.column1`.execute(store.db);
  }
}
