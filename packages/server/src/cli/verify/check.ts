import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../db';

export interface Mismatch {
  org: number;
  /** What people call the record, such as its waybill. */
  label: string;
  stored: string | number | null;
  computed: string | number | null;
}

export interface Check {
  /** Reads as "<record>: <figure> is 5, but the records give 4". */
  figure: string;
  isMoney?: boolean;
  findMismatches(db: Db): Promise<Mismatch[]>;
}

/** One broken figure can break a million rows. These are enough to go on. */
const MOST_MISMATCHES = 20;

/** `rows` selects the four columns of a `Mismatch`, for every record. */
export const compare =
  (
    rows: RawBuilder<unknown>,
    isWrong = sql`stored is distinct from computed`,
  ) =>
  async (db: Db) => {
    const found = await sql<Mismatch>`
      select * from (${rows}) as figures
      where ${isWrong} limit ${MOST_MISMATCHES}`.execute(db);
    return found.rows;
  };

/** For a figure that only the rules in `@haulbook/data` can work out. */
export async function compareEach<Row>(
  batches: AsyncIterable<Row[]>,
  recompute: (row: Row) => Mismatch,
) {
  const found: Mismatch[] = [];
  for await (const rows of batches) {
    found.push(
      ...rows.map(recompute).filter(row => row.stored !== row.computed),
    );
    if (found.length >= MOST_MISMATCHES) break;
  }
  return found.slice(0, MOST_MISMATCHES);
}
