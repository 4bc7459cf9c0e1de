import { createContext, use } from 'react';

import { unauthorised } from '@haulbook/data';

import type { Sync } from '../sync';

export const SyncContext = createContext<Sync | undefined>(undefined);

export function useSync() {
  const sync = use(SyncContext);
  if (!sync) throw new Error('This needs a DataProvider above it');
  return sync;
}

/** Gives the queue of whoever is signed in at the time of the call. */
export function useQueue() {
  const sync = useSync();
  return () => {
    const queue = sync.queue();
    if (!queue) throw unauthorised();
    return queue;
  };
}
