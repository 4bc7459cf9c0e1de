import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { ListQuery, Page } from '@haulbook/data';

import { decodeCursor, encodeCursor } from '../../db';

type Paging = Pick<ListQuery, 'limit' | 'cursor'>;

/** One way in which a row can match a search, which an index can serve. */
export interface Match<Row> {
  condition: Expression<SqlBool>;
  read(condition: Expression<SqlBool>, paging: Paging): Promise<Page<Row>>;
}

/** A range, because unlike LIKE it runs along an index in both databases. */
export const startsWith = (column: string, text: string) =>
  sql<SqlBool>`(${sql.ref(column)} >= ${text} and ${sql.ref(column)} < ${`${text}\u{10ffff}`})`;

/**
 * Pages through the rows of each match in turn, best first and each row once.
 * Joining the conditions with OR would read the whole table instead.
 */
export async function pageMatches<Row>(
  matches: Match<Row>[],
  { limit, cursor }: Paging,
): Promise<Page<Row>> {
  const [first, firstCursor] = cursor
    ? decodeCursor(cursor, z.tuple([z.int().min(0), z.string().nullable()]))
    : [0, null];
  const items: Row[] = [];
  for (const [index, { condition, read }] of matches.entries()) {
    if (index < first) continue;
    const notListedYet = matches
      .slice(0, index)
      .map(earlier => sql`(${earlier.condition}) is not true`);
    const room = limit - items.length;
    const found = await read(
      sql<SqlBool>`${sql.join([condition, ...notListedYet], sql` and `)}`,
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
