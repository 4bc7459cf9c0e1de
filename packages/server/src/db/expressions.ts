import { type Expression, sql, type SqlBool } from 'kysely';

import { searchWords } from '@haulbook/data';

type Column = string | Expression<unknown>;

const toExpression = (column: Column) =>
  typeof column === 'string' ? sql.ref(column) : column;

/** A sum as text, which stays exact past 2^53. Read it with `fromHundredths`. */
export const exactSum = (column: Column) =>
  sql<string>`cast(coalesce(sum(${toExpression(column)}), 0) as text)`;

/** True when the column holds the text, with `%` and `_` taken as themselves. */
export const contains = (column: Column, text: string) =>
  sql<SqlBool>`${toExpression(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** The SQL twin of `matchesSearch`, for a column stored through `foldForSearch`. */
export const hasEveryWord = (column: Column, query: string) =>
  sql<SqlBool>`(${sql.join(
    [sql`1 = 1`, ...searchWords(query).map(word => contains(column, word))],
    sql` and `,
  )})`;
