import { use, useEffect, useEffectEvent, useRef } from 'react';
import { NavigationContext } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { LoadState } from '@app/components';
import { selectOwner } from '@app/features/session';
import { useAppSelector, useAppStore } from '@app/redux';

import { keyOf, type Question } from './cache/entry';
import { selectEntries } from './cache/slice';
import { selectIsOnline } from './connection';
import { follow } from './follow';
import {
  type Endpoint,
  isGone,
  nameOf,
  type Query,
  selectProgress,
} from './queries';

/** In place of an input: read nothing yet. */
export type Skip = false | '' | null | undefined;

export interface ReadOptions {
  /** Reads again this often, while the screen is in view. */
  pollMs?: number;
}

function useFollower(endpoint: Endpoint, query: Query | Skip, pollMs?: number) {
  const store = useAppStore();
  const view = use(NavigationContext);
  const follower = useRef<ReturnType<typeof follow>>(undefined);
  const name = query && nameOf(endpoint, query);
  const start = useEffectEvent(() =>
    query ? follow(store, endpoint, query, view) : undefined,
  );
  useEffect(() => {
    follower.current = start();
    return follower.current?.stop;
  }, [name]);
  useEffect(() => {
    if (!pollMs) return;
    const timer = setInterval(() => follower.current?.poll(), pollMs);
    return () => clearInterval(timer);
  }, [pollMs]);
  return {
    refetch: () => follower.current?.refetch(),
    loadMore: () => follower.current?.loadMore(),
  };
}

/** The answer to one question of the signed-in user: the cache's, and then the server's. */
export function useAnswer<Answer>(
  endpoint: Endpoint,
  question: Question | Skip,
  { pollMs }: ReadOptions,
) {
  const owner = useAppSelector(selectOwner) ?? '';
  const query = question && { owner, question };
  const { refetch, loadMore } = useFollower(endpoint, query, pollMs);
  const name = query ? nameOf(endpoint, query) : '';
  const key = question ? keyOf(question) : '';
  const { answer, failure, isOnline, fetchedAt } = useAppSelector(state => {
    const entry = selectEntries(state)[key];
    const { reading, readAt, ...progress } = selectProgress(state, name);
    return {
      answer: isGone(progress.failure) ? undefined : (entry ?? reading)?.answer,
      failure: progress.failure,
      isOnline: selectIsOnline(state),
      // Only the Offline banner shows it, and it changes with every read.
      fetchedAt: !selectIsOnline(state) && (entry?.fetchedAt ?? readAt),
    };
  }, shallowEqual);

  function stateOf(hasContent: boolean, cachedAt?: number): LoadState {
    if (!question) return { isLoading: false, refetch };
    // Over cached content, the Offline banner says all there is to say.
    const offlineError = hasContent
      ? undefined
      : 'Connection needed. This isn’t saved on this device yet.';
    const error = isOnline ? failure?.detail : offlineError;
    return {
      isLoading: !hasContent && !error,
      error,
      isGone: isOnline && isGone(failure),
      refetch,
      fetchedAt: cachedAt ?? (fetchedAt || undefined),
    };
  }

  return {
    answer: answer as Answer | undefined,
    failure,
    isUnreachable: !isOnline || failure?.status === 0,
    stateOf,
    loadMore,
  };
}
