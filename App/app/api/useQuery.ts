import { useEffect, useRef } from 'react';
import { skipToken } from '@reduxjs/toolkit/query';

import type { LoadState } from '@app/components';
import { selectOwner } from '@app/features/session';
import { useAppSelector } from '@app/redux';

import { keyOf, type Question } from './cache/entry';
import { selectEntries } from './cache/slice';
import { useIsOnline } from './connection';
import { isGone, type ReadFailure } from './queries';
import { useIsInView } from './useIsInView';

/** In place of an input: read nothing yet. */
export type Skip = false | '' | null | undefined;

export interface ReadOptions {
  /** Reads again this often, while the screen is in view. */
  pollMs?: number;
}

/** What RTK Query's hooks take, for one question of the signed-in user. */
export function useQueryArguments(
  question: Question | Skip,
  { pollMs = 0 }: ReadOptions,
) {
  const owner = useAppSelector(selectOwner) ?? '';
  const isInView = useIsInView();
  const isOnline = useIsOnline();
  return [
    question ? { owner, question } : skipToken,
    { pollingInterval: isInView && isOnline ? pollMs : 0 },
  ] as const;
}

interface Result {
  isUninitialized: boolean;
  isFetching: boolean;
  isError: boolean;
  error?: object;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** Reads again on a return to the screen, and after a write once the screen is in view. */
function useRefresh(result: Result, readAt: number | undefined) {
  const { isFetching, isUninitialized, refetch } = result;
  const isInView = useIsInView();
  const isOutdated = useAppSelector(
    ({ connection }) => readAt !== undefined && readAt < connection.revision,
  );
  const wasHidden = useRef(false);
  useEffect(() => {
    const isDue = isOutdated || wasHidden.current;
    wasHidden.current = !isInView;
    if (isDue && isInView && !isFetching && !isUninitialized) refetch();
  }, [isOutdated, readAt, isInView, isFetching, isUninitialized, refetch]);
}

/** Joins a running query with the cache, and keeps it up to date. */
export function useAnswer<Answer>(
  question: Question | Skip,
  result: Result,
  reading: { answer: unknown; revision: number } | undefined,
) {
  const failure = result.isError ? (result.error as ReadFailure) : undefined;
  const key = question ? keyOf(question) : '';
  const entry = useAppSelector(state => selectEntries(state)[key]);
  const isOnline = useIsOnline();
  useRefresh(result, (failure ?? reading)?.revision);

  const answer = isGone(failure) ? undefined : (entry ?? reading)?.answer;
  const isUnreachable = !isOnline || failure?.status === 0;

  function stateOf(hasContent: boolean, cachedAt?: number): LoadState {
    const refetch = () => !result.isUninitialized && result.refetch();
    if (!question) return { isLoading: false, refetch };
    // Over cached content, the Offline banner says all there is to say.
    const offlineError = hasContent
      ? undefined
      : 'Connection needed. This isn’t saved on this device yet.';
    const error = isOnline ? failure?.detail : offlineError;
    return {
      isLoading: !hasContent && !error,
      error,
      refetch,
      fetchedAt: cachedAt ?? entry?.fetchedAt ?? result.fulfilledTimeStamp,
    };
  }

  return {
    answer: answer as Answer | undefined,
    failure,
    isUnreachable,
    stateOf,
  };
}
