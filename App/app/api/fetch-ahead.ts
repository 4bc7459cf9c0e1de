import { API, can, type RouteName } from '@haulbook/data';

import { selectOwner } from '@app/features/session';
import type { Thunk } from '@app/redux';

import { keyOf, type Question } from './cache/entry';
import { selectEntries } from './cache/slice';
import { queries } from './queries';
import { type Input, type ListRoute, routeOf } from './routes';

const FRESH_FOR_MS = 3 * 60_000;

const ahead = <Name extends ListRoute>(
  name: Name,
  input: Input<Name>,
  pages: number,
): Question => ({ name, input, pages, isFetchedAhead: true });

/** What the forms need offline, and the writes that change each list. */
const LISTS: { question: Question; changedBy: RegExp }[] = [
  { question: ahead('listBranches', {}, 3), changedBy: /^\/branches/ },
  {
    question: ahead('listParties', { query: { active: true } }, 8),
    changedBy: /^\/parties/,
  },
  {
    question: ahead('listOpenDocuments', {}, 6),
    changedBy: /^\/(invoices|vendor-bills|payments)/,
  },
  {
    question: ahead(
      'listShipments',
      { query: { status: 'OUT_FOR_DELIVERY' } },
      2,
    ),
    changedBy: /^\/shipments\/:id/,
  },
];

/** Fetches each list that is missing, old, or changed by one of these writes. */
export const fetchAhead =
  (writes: RouteName[] = []): Thunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    const owner = selectOwner(getState());
    const role = getState().session.me?.role;
    if (!owner || !role) return;
    const due = LISTS.filter(({ question, changedBy }) => {
      const { permission } = API[question.name as ListRoute];
      const entry = selectEntries(getState())[keyOf(question)];
      const isOld =
        Math.abs(Date.now() - (entry?.fetchedAt ?? 0)) > FRESH_FOR_MS;
      const isChanged = writes.some(name => changedBy.test(routeOf(name).path));
      return can(role, permission) && (isOld || isChanged);
    });
    await Promise.all(
      due.map(({ question }) =>
        dispatch(
          queries.endpoints.read.initiate(
            { owner, question },
            { subscribe: false, forceRefetch: true },
          ),
        ),
      ),
    );
  };
