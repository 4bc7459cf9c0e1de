import {
  type Expression,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';

import {
  type Day,
  daysBetween,
  type ListQuery,
  type Page,
} from '@haulbook/data';

import { decodeCursor, encodeCursor, page, type Tables } from '../../db';

/** One way to match a search. Its keys are those of the index that serves it. */
export interface Match<Row> {
  rows: SelectQueryBuilder<Tables, 'documents' | 'payments', Row>;
  condition: Expression<SqlBool>;
  keys: Record<string, 'text' | 'number'>;
  direction: 'asc' | 'desc';
}

/** Reading up to a quarter's records is quicker than a broad search of all time. */
export const isShortRange = (
  { from, to }: { from?: Day; to?: Day },
  today: Day,
) => from !== undefined && daysBetween(from, to ?? today) <= 92;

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
export async function pageMatches<Row>(
  matches: Match<Row>[],
  { limit, cursor }: Pick<ListQuery, 'limit' | 'cursor'>,
): Promise<Page<Row>> {
  const [first, firstCursor] = cursor
    ? decodeCursor(cursor, z.tuple([z.int().min(0), z.string().nullable()]))
    : [0, null];
  const items: Row[] = [];
  for (const [
    index,
    { rows, condition, keys, direction },
  ] of matches.entries()) {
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
