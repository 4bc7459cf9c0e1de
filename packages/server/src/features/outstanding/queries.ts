import { z } from 'zod';

import {
  type Ageing,
  fromHundredths,
  type ListQuery,
  type OutstandingFilters,
  type OutstandingItem,
} from '@haulbook/data';

import { decodeCursor, encodeCursor, type Store } from '../../db';

import { type Figure, FIGURES, loadBalances } from './balances';

type Balance = Awaited<ReturnType<typeof loadBalances>>[number];

const toAgeing = (hundredthsOf: (figure: Figure) => string) =>
  Object.fromEntries(
    FIGURES.map(figure => [figure, fromHundredths(hundredthsOf(figure))]),
  ) as Ageing;

const totalsOf = (rows: Balance[]) =>
  toAgeing(figure =>
    String(rows.reduce((sum, row) => sum + BigInt(row[figure]), 0n)),
  );

const toItem = (row: Balance): OutstandingItem => ({
  partyId: row.partyId,
  name: row.name,
  active: row.active === 1,
  ...toAgeing(figure => row[figure]),
});

const positionSchema = z
  .tuple([z.string().regex(/^-?\d{1,30}$/), z.string()])
  .transform(([balance, partyId]) => ({ balance, partyId }));
type Position = z.output<typeof positionSchema>;

const largestFirst = (a: Position, b: Position) =>
  Number(BigInt(b.balance) - BigInt(a.balance)) ||
  Number(a.partyId > b.partyId) - Number(a.partyId < b.partyId);

/** The totals need every party's figures, so the page is cut from those. */
export async function listOutstanding(
  store: Store,
  { limit, cursor, ...filters }: OutstandingFilters & ListQuery,
) {
  const after = cursor && decodeCursor(cursor, positionSchema);
  const rows = await loadBalances(store, filters);
  const remaining = rows
    .filter(row => !after || largestFirst(after, row) < 0)
    .sort(largestFirst);
  const last = remaining.length > limit && remaining[limit - 1];
  return {
    items: remaining.slice(0, limit).map(toItem),
    nextCursor: last ? encodeCursor([last.balance, last.partyId]) : null,
    asOf: filters.asOf ?? store.today,
    totals: totalsOf(rows),
  };
}
