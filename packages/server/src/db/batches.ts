import { sql } from 'kysely';

import type { Db } from './database';

const ROWS_AT_ONCE = 500;

/** Reads a whole table in order of its key, with little of it in memory. */
export async function* batchesOf<Row extends object>(
  db: Db,
  table: string,
  key: (keyof Row & string)[],
) {
  if (key.length === 0) {
    // Only small tables have no key.
    const { rows } = await sql<Row>`select * from ${sql.table(table)}`.execute(
      db,
    );
    while (rows.length > 0) yield rows.splice(0, ROWS_AT_ONCE);
    return;
  }
  const columns = sql.join(key.map(column => sql.ref(column)));
  let rest = sql``;
  for (;;) {
    const { rows } = await sql<Row>`
      select * from ${sql.table(table)} ${rest}
      order by ${columns} limit ${sql.lit(ROWS_AT_ONCE)}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    rest = sql`where (${columns}) > (${sql.join(key.map(column => last[column]))})`;
  }
}
