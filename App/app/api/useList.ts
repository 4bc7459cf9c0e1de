import { useState } from 'react';

import { LIMITS, type Page } from '@haulbook/data';

import { useAppSelector } from '@app/redux';

import { keyOf, type Question } from './cache/entry';
import { listsOf, mergeRows, rowsIn } from './cache/rows';
import { selectEntries } from './cache/slice';
import type { Answer, Input, ItemOf, ListRoute } from './routes';
import { type ReadOptions, type Skip, useAnswer } from './useAnswer';
import { useIsSlow } from './useIsSlow';

interface ListOptions<Item> extends ReadOptions {
  /** Offline, the list is every cached row of the route that passes this. */
  matches?: (item: Item) => boolean;
  /** Sorts those rows as the server would. */
  compare?: (a: Item, b: Item) => number;
  /** For rows that have no `id`. */
  keyOf?: (item: Item) => string;
}

const idOf = (item: unknown) => (item as { id?: string }).id ?? item;

/** The last answer that differed only in its search, so that rows stay while one is typed. */
function useLastSearch<Value>(question: Question | Skip, answer?: Value) {
  const list =
    question &&
    keyOf({
      ...question,
      input: { ...question.input, query: { ...question.input.query, q: '' } },
    });
  const [last, setLast] = useState({ list, answer });
  if (answer && answer !== last.answer) setLast({ list, answer });
  return last.list === list ? last.answer : undefined;
}

function useRows<Name extends ListRoute>(
  question: Question | Skip,
  read: ReturnType<typeof useAnswer<Answer<Name>>>,
  { matches, compare, keyOf: rowKey }: ListOptions<ItemOf<Name>>,
) {
  const { answer, failure, isUnreachable, stateOf } = read;
  const earlier = useLastSearch(question, answer);
  const isSlow = useIsSlow(Boolean(question) && !answer && !failure);
  const entries = useAppSelector(state =>
    (isUnreachable || isSlow) && matches ? selectEntries(state) : undefined,
  );
  const lists =
    entries && question
      ? listsOf(entries, question.name, question.input.id)
      : [];

  const cached = mergeRows<ItemOf<Name>>(lists, rowKey ?? idOf).filter(row =>
    matches?.(row),
  );
  // While the server may still answer, no cached match doesn't mean no match.
  if (cached.length > 0 || (isUnreachable && lists.length > 0)) {
    const items = compare ? cached.sort(compare) : cached;
    const cachedAt = answer ? undefined : lists[0]?.fetchedAt;
    return {
      items,
      page: answer,
      hasMore: false,
      state: stateOf(true, cachedAt),
    };
  }
  const page = answer ?? (failure || isUnreachable ? undefined : earlier);
  const { items, nextCursor } = (page ?? {}) as Partial<Page<ItemOf<Name>>>;
  return {
    items,
    page,
    hasMore: Boolean(nextCursor),
    state: stateOf(answer !== undefined),
  };
}

/** A list that grows by a page as it is scrolled. */
export function useList<Name extends ListRoute>(
  name: Name,
  input: Input<Name> | Skip,
  options: ListOptions<ItemOf<Name>> = {},
) {
  const question = input && { name, input };
  const read = useAnswer<Answer<Name>>('list', question, options);
  return { ...useRows<Name>(question, read, options), loadMore: read.loadMore };
}

const ALL_PAGES = LIMITS.shipmentsAtOnce / LIMITS.pageSize;

/** Every page of a small list. Past 5,000 rows it stops, with `hasMore` set. */
export function useWholeList<Name extends ListRoute>(
  name: Name,
  input: Input<Name> | Skip,
  options: ListOptions<ItemOf<Name>> = {},
) {
  const question = input && { name, input, pages: ALL_PAGES };
  const read = useAnswer<Answer<Name>>('read', question, options);
  return useRows<Name>(question, read, options);
}

/** A record's row in any cached list, for a detail screen to show until the record comes. */
export function useListed<Name extends ListRoute>(
  name: Name,
  id: string | Skip,
) {
  return useAppSelector(state => {
    if (!id) return undefined;
    return listsOf(selectEntries(state), name)
      .map(list => rowsIn<ItemOf<Name>>(list).find(row => idOf(row) === id))
      .find(Boolean);
  });
}
