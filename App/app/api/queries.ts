import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  copyWithStructuralSharing,
  createApi,
  fakeBaseQuery,
  type InfiniteData,
} from '@reduxjs/toolkit/query';

import { LIMITS, type Page } from '@haulbook/data';

import type { AppDispatch, RootState, Thunk } from '@app/redux';

import { entryOf, keyOf, type Question } from './cache/entry';
import { forgotten, remembered, selectEntries } from './cache/slice';
import { type Failure, toFailure } from './failure';
import { request } from './request';
import { parametersOf } from './routes';

export interface Query {
  /** Part of the key, so that no user is shown the answer to another. */
  owner: string;
  question: Question;
}

/** The revision at which the read began: a later one makes it out of date. */
interface Stamp {
  revision: number;
}

type Reading<Answer = unknown> = Stamp & { answer: Answer };
type ReadFailure = Stamp & Failure;

const joinPages = (pages: Page<object>[]) => ({
  ...pages[0],
  items: pages.flatMap(page => page.items),
  nextCursor: pages.at(-1)?.nextCursor ?? null,
});

type Pages = InfiniteData<Reading<Page<object>>, string>;

const asOneReading = weakMapMemoize((pages: Pages['pages']): Reading => ({
  answer: joinPages(pages.map(page => page.answer)),
  revision: pages[0]?.revision ?? 0,
}));

const readPage = ({ name, input }: Question, paging: object) =>
  request(name, {
    ...input,
    query: { ...input.query, ...paging },
  }) as Thunk<Promise<Page<object>>>;

const readWhole =
  (question: Question): Thunk<Promise<unknown>> =>
  async dispatch => {
    if (!question.pages)
      return dispatch(request(question.name, question.input));
    const pages: Page<object>[] = [];
    do {
      const cursor = pages.at(-1)?.nextCursor;
      const paging = { cursor, limit: LIMITS.pageSize };
      pages.push(await dispatch(readPage(question, paging)));
    } while (pages.length < question.pages && pages.at(-1)?.nextCursor);
    return joinPages(pages);
  };

/** RTK Query can't know the store's type, since the store is built from it. */
const run = <Result>(
  store: { dispatch: unknown },
  thunk: Thunk<Result>,
): Result => (store.dispatch as AppDispatch)(thunk);

const stamped =
  <Answer>(
    read: Thunk<Promise<Answer>>,
  ): Thunk<Promise<{ data: Reading<Answer> } | { error: ReadFailure }>> =>
  async (dispatch, getState) => {
    const { revision } = getState().connection;
    try {
      return { data: { answer: await dispatch(read), revision } };
    } catch (thrown) {
      return { error: { ...toFailure(thrown), revision } };
    }
  };

const cacheAnswer =
  (
    { owner, question }: Query,
    arrival: Promise<unknown>,
  ): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const cached = () => selectEntries(getState())[keyOf(question)];
    const writes = cached()?.writes ?? 0;
    try {
      const arrived = await arrival;
      // A search is rarely typed twice, and would evict the lists that it searches.
      const isSearch = parametersOf(question.input).some(([is]) => is === 'q');
      // A write that overtook this read gave the newer record.
      if (isSearch || (cached()?.writes ?? 0) > writes) return;
      // An answer that hasn't changed then draws nothing again.
      const answer = copyWithStructuralSharing(cached()?.answer, arrived);
      const entry = { ...entryOf(question, answer, Date.now()), writes };
      dispatch(remembered({ owner, entries: [entry] }));
    } catch (rejection) {
      const { error } = rejection as { error?: Failure };
      if (isGone(error)) dispatch(forgotten(keyOf(question)));
    }
  };

/** The record was deleted, or the role may no longer see it. */
export const isGone = (failure?: Failure) =>
  failure?.status === 404 || failure?.status === 403;

export type Endpoint = 'read' | 'list';

export const nameOf = (endpoint: string, { owner, question }: Query) =>
  `${endpoint} ${owner} ${keyOf(question)}`;

/** Two endpoints serve every route: one reads an answer whole, one by pages. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<ReadFailure>(),
  serializeQueryArgs: ({ endpointName, queryArgs }) =>
    nameOf(endpointName, queryArgs as Query),
  endpoints: build => ({
    read: build.query<Reading, Query>({
      queryFn: ({ question }, store) =>
        run(store, stamped(readWhole(question))),
      onQueryStarted(query, store): Promise<void> {
        const arrival = store.queryFulfilled.then(({ data }) => data.answer);
        return run(store, cacheAnswer(query, arrival));
      },
    }),
    list: build.infiniteQuery<Reading<Page<object>>, Query, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: last => last.answer.nextCursor,
      },
      queryFn: ({ queryArg, pageParam: cursor }, store) =>
        run(store, stamped(readPage(queryArg.question, { cursor }))),
      onQueryStarted(query, store): Promise<void> {
        const arrival = store.queryFulfilled.then(
          ({ data }) => asOneReading(data.pages).answer,
        );
        return run(store, cacheAnswer(query, arrival));
      },
    }),
  }),
});

/** How the query of that name stands. */
export function selectProgress(state: RootState, name: string) {
  const own: ReturnType<typeof queries.reducer> = Reflect.get(
    state,
    queries.reducerPath,
  );
  const query = own.queries[name];
  const data = query?.data as Reading | Pages | undefined;
  return {
    isFetching: query?.status === 'pending',
    reading: data && 'pages' in data ? asOneReading(data.pages) : data,
    readAt: query?.fulfilledTimeStamp,
    failure:
      query?.status === 'rejected' ? (query.error as ReadFailure) : undefined,
  };
}
