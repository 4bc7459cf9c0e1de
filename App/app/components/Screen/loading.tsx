import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { EmptyState, Spinner } from '../EmptyState/EmptyState';

/** How the fetch behind a screen is going. */
export interface LoadState {
  isLoading: boolean;
  error?: string;
  /** The record doesn't exist or may not be read, so a retry can't help. */
  isGone?: boolean;
  refetch: () => unknown;
  fetchedAt?: number;
}

export const isUnsettled = (state: LoadState | undefined): state is LoadState =>
  Boolean(state?.isLoading || state?.error);

/** Fills a screen that has nothing to show yet. */
export function Unsettled({ state }: { state: LoadState }) {
  if (state.isLoading) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t load this"
      message={state.error}
      action={!state.isGone && retryOf(state)}
    />
  );
}

/** A failed retry shows through `state.error`, so its promise is not passed on. */
export const retryOf = (state: LoadState) => ({
  label: 'Retry',
  onPress: () => Promise.allSettled([state.refetch()]),
});

export function usePullToRefresh(state: LoadState | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  if (!state) return undefined;
  const refresh = async () => {
    setRefreshing(true);
    await retryOf(state).onPress();
    setRefreshing(false);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
