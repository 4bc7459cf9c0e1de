import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import { firstOpenDay, type OpenDays } from '@haulbook/data';

import type { NewRow, Store } from '../../db';

export const openDays = ({ org, today }: Store): OpenDays => ({
  today,
  firstOpen: firstOpenDay(org.closedThrough, today),
});

export const takeBookEntryNo = (store: Store, count = 1) =>
  store.takeSerial('nextBookEntryNo', count);

type LedgerEntry = NewRow<'ledgerEntries'>;

export async function postToLedger(
  store: Store,
  entry: Pick<LedgerEntry, 'partyId' | 'date' | 'kind' | 'amount'> &
    Partial<Pick<LedgerEntry, 'docId' | 'paymentId' | 'note'>>,
) {
  await store.insert('ledgerEntries', {
    docId: null,
    paymentId: null,
    note: '',
    ...entry,
    seq: await takeBookEntryNo(store),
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
