import {
  type Expression,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';

import type { ListQuery, Page } from '@haulbook/data';

import { decodeCursor, encodeCursor, page } from '../../db';

/** One way to match a search. Its keys are those of the index that serves it. */
interface Match<DB, Table extends keyof DB> {
  condition: Expression<SqlBool>;
  keys: Parameters<typeof page<DB, Table, unknown>>[1];
  direction: 'asc' | 'desc';
}

/**
 * A text column for a filter. With no statistics, SQLite can't tell which of
 * several filters is narrowest, so only the one that leads may use its index.
 */
export const filterColumn = (name: string, leads: boolean) =>
  leads ? sql.ref(name) : sql`(${sql.ref(name)} || '')`;

/** A range, because unlike LIKE it runs along an index in both databases. */
export const startsWith = (column: string, text: string) =>
  sql<SqlBool>`(${sql.ref(column)} >= ${text} and ${sql.ref(column)} < ${`${text}\u{10ffff}`})`;

/**
 * Pages through the rows of each match in turn, best first and each row once.
 * Joining the conditions with OR would read the whole table instead.
 */
export async function pageMatches<DB, Table extends keyof DB, Row>(
  rows: SelectQueryBuilder<DB, Table, Row>,
  matches: Match<DB, Table>[],
  { limit, cursor }: Pick<ListQuery, 'limit' | 'cursor'>,
): Promise<Page<Row>> {
  const [first, firstCursor] = cursor
    ? decodeCursor(cursor, z.tuple([z.int().min(0), z.string().nullable()]))
    : [0, null];
  const items: Row[] = [];
  for (const [index, { condition, keys, direction }] of matches.entries()) {
    if (index < first) continue;
    const notListedYet = matches
      .slice(0, index)
      .map(earlier => sql`(${earlier.condition}) is not true`);
    const room = limit - items.length;
    const found = await page(
      rows.where(
        sql<SqlBool>`${sql.join([condition, ...notListedYet], sql` and `)}`,
      ),
      keys,
      direction,
      {
        limit: Math.max(room, 1),
        cursor: (index === first && firstCursor) || undefined,
      },
    );
    if (room === 0 && found.items.length > 0) {
      return { items, nextCursor: encodeCursor([index, null]) };
    }
    items.push(...found.items);
    if (found.nextCursor) {
      return { items, nextCursor: encodeCursor([index, found.nextCursor]) };
    }
  }
  return { items, nextCursor: null };
}
