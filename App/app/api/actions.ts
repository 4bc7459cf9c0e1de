import { useCallback } from 'react';
import { v4 as uuid } from 'uuid';

import { type RouteName, unauthorised } from '@haulbook/data';

import { selectOwner } from '@app/features/session';
import { type Thunk, useAppDispatch } from '@app/redux';

import { absorbWrite } from './cache/writes';
import { outdated } from './connection';
import { isRefusal, toFailure } from './failure';
import { refreshMe, request } from './request';
import {
  type Answer,
  type AnyInput,
  collectionOf,
  type Input,
  type JsonRoute,
  routeOf,
} from './routes';

interface WriteOptions {
  /** False updates only the record itself, for rapid ticks on a checklist. */
  refresh?: boolean;
}

/** Writes to these can change the user's organisation, its settings or their role. */
const CHANGES_ME = ['/orgs', '/invites', '/members', '/reconciliations'];

/** Sends `owner`'s write, and brings what is shown up to date with its outcome. */
export const write =
  (
    owner: string | undefined,
    name: RouteName,
    input: AnyInput,
    key: string,
    { refresh = true }: WriteOptions = {},
  ): Thunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    // If it had to wait its turn, the token may by now be someone else's.
    if (selectOwner(getState()) !== owner) throw unauthorised();
    try {
      const answer = await dispatch(request(name, input, key));
      if (owner) dispatch(absorbWrite(owner, name, input, answer));
      if (CHANGES_ME.includes(collectionOf(name))) await dispatch(refreshMe());
      // The caller goes first: a screen that now closes need not read again.
      if (refresh) setTimeout(() => dispatch(outdated()));
      return answer;
    } catch (thrown) {
      if (toFailure(thrown).status === 409) dispatch(outdated());
      throw thrown;
    }
  };

interface Attempt {
  request: string;
  key: string;
  outcome: Promise<unknown>;
  isRunning: boolean;
}

/** For each record, the last write that is running or whose fate is unknown. */
const unsettled = new Map<string, Attempt>();

/**
 * Writes to one record go in turn, so that its answers arrive in order. A repeat
 * of the last one keeps its key: a retry or a double tap can't do it twice.
 */
const writeOnce =
  (
    name: RouteName,
    input: AnyInput,
    options?: WriteOptions,
  ): Thunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const owner = selectOwner(getState());
    const record = `${owner} ${input.id ?? name}`;
    const asked = JSON.stringify([name, input]);
    const last = unsettled.get(record);
    const isRepeat = last?.request === asked;
    if (isRepeat && last.isRunning) return last.outcome;

    const key = isRepeat ? last.key : uuid();
    const outcome = Promise.allSettled([last?.outcome]).then(() =>
      dispatch(write(owner, name, input, key, options)),
    );
    const attempt = { request: asked, key, outcome, isRunning: true };
    unsettled.set(record, attempt);
    const end = (isKnown: boolean) => {
      attempt.isRunning = false;
      if (isKnown && unsettled.get(record) === attempt)
        unsettled.delete(record);
    };
    outcome.then(
      () => end(true),
      thrown => end(isRefusal(toFailure(thrown))),
    );
    return outcome;
  };

/** Calls a route now. It needs a connection, and rejects with a `Refusal`. */
export function useAction<Name extends JsonRoute>(name: Name) {
  const dispatch = useAppDispatch();
  return useCallback(
    (input: Input<Name>, options?: WriteOptions) =>
      dispatch(
        routeOf(name).method === 'GET'
          ? request(name, input)
          : writeOnce(name, input, options),
      ) as Promise<Answer<Name>>,
    [dispatch, name],
  );
}
