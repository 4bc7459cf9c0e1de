import type { RouteName } from '@haulbook/data';

import type { Thunk } from '@app/redux';

import { wrote } from '../connection';
import {
  type AnyInput,
  collectionOf,
  parametersOf,
  readerOf,
  routeOf,
} from '../routes';

import { type Entry, entryOf, isPage, keyOf } from './entry';
import { remembered, selectEntries } from './slice';

type Row = { id?: string };

/** The lists of a collection that hold the record, with its row replaced. */
function withRow(
  entries: Entry[],
  collection: string,
  id: string,
  replace: (row: Row) => Row[],
) {
  return entries.flatMap(entry => {
    const { answer } = entry;
    const holdsIt =
      routeOf(entry.name).path === collection &&
      isPage(answer) &&
      answer.items.some(row => row.id === id);
    if (!holdsIt) return [];
    const items = answer.items.flatMap(row =>
      row.id === id ? replace(row) : row,
    );
    return { ...entry, answer: { ...answer, items } };
  });
}

/** The lists that show new records first, so that one never vanishes between the queue and its list. */
const LEADS: Partial<Record<RouteName, RouteName>> = {
  createShipment: 'listShipments',
  createPayment: 'listPayments',
};

function withNewRow(entries: Entry[], list: RouteName | undefined, row: Row) {
  const fits = ([name, value]: [string, unknown]) =>
    name === 'limit' ||
    value === 'bookings' ||
    value === Reflect.get(row, name);
  return entries.flatMap(entry => {
    const { name, input, answer } = entry;
    const belongs =
      name === list &&
      isPage(answer) &&
      parametersOf(input).every(fits) &&
      !answer.items.some(({ id }) => id === row.id);
    if (!belongs) return [];
    const items = [row, ...answer.items];
    return entryOf(entry, { ...answer, items }, entry.fetchedAt);
  });
}

const updated = (row: Row, record: object) =>
  Object.fromEntries(
    Object.entries(row).map(([name, old]) => [
      name,
      name in record ? Reflect.get(record, name) : old,
    ]),
  );

/** Shows a write's answer wherever its record is cached, without waiting for a read. */
export const absorbWrite =
  (owner: string, name: RouteName, input: AnyInput, answer: unknown): Thunk =>
  (dispatch, getState) => {
    const cached = selectEntries(getState());
    const all = Object.values(cached);
    const record = answer as Row | undefined;
    const reader = readerOf(name);
    const entries: Entry[] = [];
    if (record?.id && reader) {
      const question = { name: reader, input: { id: record.id } };
      const writes = (cached[keyOf(question)]?.writes ?? 0) + 1;
      entries.push(
        { ...entryOf(question, record, Date.now()), writes },
        ...withRow(all, collectionOf(reader), record.id, row => [
          updated(row, record),
        ]),
        ...withNewRow(all, LEADS[name], record),
      );
    } else if (input.id && routeOf(name).method === 'DELETE') {
      entries.push(...withRow(all, collectionOf(name), input.id, () => []));
    }
    dispatch(remembered({ owner, entries }));
    dispatch(wrote(name));
  };
