import { minBy, orderBy, sum, uniqBy } from 'es-toolkit';
import {
  type Expression,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type { ListQuery, Page } from '@haulbook/data';

import { encodeCursor, page } from './paging';
import type { Store } from './store';
import type { Tables } from './tables';

// SQLite has no statistics here, so it walks whichever index gives the order
// asked for, however far. A list with many filters therefore chooses one of
// them to lead, and hides the rest from the planner with `sieve`.

export type Condition = Expression<SqlBool>;

type SerialTable = 'shipments' | 'loadingSheets' | 'manifests';

export type RowsOf<Table extends SerialTable> = SelectQueryBuilder<
  Tables,
  Table,
  Tables[Table]
>;

/** Queries that each run along one index, and between them hold a filter's rows. */
export type Path<Table extends SerialTable> = RowsOf<Table>[];

/** True when all the conditions hold, in a form that no index can answer. */
export const sieve = (conditions: Condition[]) =>
  sql<SqlBool>`(${sql.join([sql`1 = 1`, ...conditions], sql` and `)}) is true`;

/** A cross join is never reordered: each `wanted` value is looked up in turn. */
export const startingFrom = <Table extends SerialTable>(
  store: Store,
  table: Table,
  column: keyof Tables[Table] & string,
  values: Expression<unknown>,
) =>
  store.db
    .selectFrom(sql`${values}`.as('start'))
    .crossJoin(table as 'shipments')
    .selectAll(table as 'shipments')
    .where(
      sql<SqlBool>`org = ${store.org.key} and ${sql.ref(column)} = wanted`,
    ) as unknown as RowsOf<Table>;

/** So many rows are quick to read whole, and more are dense enough to walk to. */
export const FEW_ROWS = 5000;

/** Counts no further than `FEW_ROWS`. */
export async function lengthOf<Table extends SerialTable>(
  store: Store,
  path: Path<Table>,
) {
  const counts = [];
  for (const part of path) {
    const first = part
      .clearSelect()
      .select(sql`1`.as('one'))
      .limit(FEW_ROWS);
    const { count } = await store.db
      .selectFrom(sql`${first}`.as('first'))
      .select(sql<number>`count(*)`.as('count'))
      .executeTakeFirstOrThrow();
    counts.push(Number(count));
  }
  return Math.min(sum(counts), FEW_ROWS);
}

/** The path with the fewest rows. When all are long, it is the first. */
export async function shortestOf<Table extends SerialTable>(
  store: Store,
  paths: Path<Table>[],
) {
  if (paths.length < 2) return paths[0];
  const measured = [];
  for (const path of paths) {
    measured.push({ path, length: await lengthOf(store, path) });
  }
  return minBy(measured, ({ length }) => length)?.path;
}

/** One page of the path's rows that meet the conditions, latest first. */
export async function pageAlong<Table extends SerialTable>(
  path: Path<Table>,
  conditions: Condition[],
  query: Pick<ListQuery, 'limit' | 'cursor'>,
  time?: keyof Tables[Table] & string,
): Promise<Page<Tables[Table]>> {
  const keys = { ...(time && { [time]: 'text' }), serial: 'number' };
  const columns = Object.keys(keys) as (keyof Tables[Table])[];
  const pages: Page<Tables[Table]>[] = [];
  for (const part of path) {
    const rows = part.where(sieve(conditions));
    pages.push(await page(rows, keys as never, 'desc', query));
  }
  const rows = uniqBy(
    pages.flatMap(({ items }) => items),
    row => row.id,
  );
  const items = orderBy(rows, columns, ['desc']).slice(0, query.limit);
  const last = items.at(-1);
  const hasMore =
    rows.length > items.length || pages.some(({ nextCursor }) => nextCursor);
  return {
    items,
    nextCursor:
      last && hasMore ? encodeCursor(columns.map(name => last[name])) : null,
  };
}
