import type { RouteName } from '@haulbook/data';

import { parametersOf } from '../routes';

import { type Entry, isPage } from './entry';
import type { Entries } from './slice';

const filtersOf = ({ input }: Entry) =>
  parametersOf(input)
    .filter(([name]) => name !== 'limit')
    .map(String);

/** A whole list holds every row that a narrower one could still hold. */
const supersedes = (newer: Entry, older: Entry) =>
  isPage(newer.answer) &&
  newer.answer.nextCursor === null &&
  filtersOf(newer).every(filter => filtersOf(older).includes(filter));

/** The cached lists of a route that still say something, newest first. */
export function listsOf(entries: Entries, name: RouteName, id?: string) {
  return Object.values(entries)
    .filter(entry => entry.name === name && entry.input.id === id)
    .sort((a, b) => b.fetchedAt - a.fetchedAt)
    .filter(
      (entry, index, lists) =>
        !lists.slice(0, index).some(newer => supersedes(newer, entry)),
    );
}

export const rowsIn = <Item>({ answer }: Entry) =>
  (isPage(answer) ? answer.items : []) as Item[];

/** The newest copy of each row. The longest list leads, to keep the server's order. */
export function mergeRows<Item>(
  newestFirst: Entry[],
  keyOf: (item: Item) => unknown,
) {
  const longestFirst = [...newestFirst].sort(
    (a, b) => rowsIn(b).length - rowsIn(a).length,
  );
  // A Map keeps the place of a key's first value, and the content of its last.
  const rows = [...longestFirst, ...[...newestFirst].reverse()].flatMap(
    rowsIn<Item>,
  );
  return [...new Map(rows.map(row => [keyOf(row), row])).values()];
}
