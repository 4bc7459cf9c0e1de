import { type Kysely, sql } from 'kysely';

import { batchesOf } from './batches';
import type { Db } from './database';
import { exactSum } from './expressions';
import type { OnProgress } from './sqlite-file';

type AnyRow = Record<string, unknown>;

interface TableShape {
  name: string;
  key: string[];
  integers: string[];
}

/** Asks SQLite, so that a new table is copied with no change here. */
async function tablesOf(sqlite: Db) {
  const { rows } = await sql<{
    table: string;
    name: string;
    type: string;
    pk: number;
  }>`
    select t.name as "table", c.name, c.type, c.pk
    from sqlite_master t, pragma_table_info(t.name) c
    where t.type = 'table' and t.name not like 'kysely%' and t.name not like 'sqlite%'
    order by t.rowid, c.pk`.execute(sqlite);
  const tables = new Map<string, TableShape>();
  for (const { table, name, type, pk } of rows) {
    const shape = tables.get(table) ?? { name: table, key: [], integers: [] };
    if (pk) shape.key.push(name);
    if (/int/i.test(type)) shape.integers.push(name);
    tables.set(table, shape);
  }
  return [...tables.values()];
}

/** The count of rows, and the sum of every amount, weight and counter. */
async function totalsOf(db: Db, { name, integers }: TableShape) {
  const sums = integers.map(column => exactSum(column).as(column));
  const { rows } = await sql<Record<string, string>>`
    select ${sql.join([sql`cast(count(*) as text) as "rows"`, ...sums])}
    from ${sql.table(name)}`.execute(db);
  return { ...rows[0] };
}

async function copyTables(
  from: Db,
  to: Db,
  tables: TableShape[],
  onProgress: OnProgress,
) {
  const expected = await Promise.all(
    tables.map(table => totalsOf(from, table)),
  );
  const total = expected.reduce((sum, { rows }) => sum + Number(rows), 0);
  const target = to as unknown as Kysely<Record<string, AnyRow>>;
  let done = 0;
  for (const [index, table] of tables.entries()) {
    for await (const rows of batchesOf<AnyRow>(from, table.name, table.key)) {
      await target.insertInto(table.name).values(rows).execute();
      onProgress((done += rows.length), total);
    }
    const [copied, original] = [await totalsOf(to, table), expected[index]].map(
      totals => JSON.stringify(totals),
    );
    if (copied !== original) {
      throw new Error(
        `The copy of ${table.name} adds up to ${copied}, not ${original}.`,
      );
    }
  }
}

/** Replaces everything in PostgreSQL, inside the caller's transaction. */
export async function copyToPostgres(
  sqlite: Db,
  postgres: Db,
  onProgress: OnProgress,
) {
  const tables = await tablesOf(sqlite);
  const everyTable = sql.join(tables.map(({ name }) => sql.table(name)));
  await sql`truncate ${everyTable}`.execute(postgres);
  await sql`set constraints all deferred`.execute(postgres);
  await copyTables(sqlite, postgres, tables, onProgress);
  await sql`analyze ${everyTable}`.execute(postgres);
}

/** Fills an empty SQLite database, which must be open without foreign key checks. */
export async function copyToSqlite(
  postgres: Db,
  sqlite: Db,
  onProgress: OnProgress,
) {
  await copyTables(postgres, sqlite, await tablesOf(sqlite), onProgress);
}
