import { keepCacheOnDisk, queries, withPriority } from '@app/api';
import { startSync } from '@app/features/sync';
import { listenToOtherTabs } from '@app/platform/other-tabs';

import { openStore } from './store';
import type { DeviceStorage } from './types';

/** Starts the store, the cache and the queue from the device alone, with no network. */
export async function startServices(device: DeviceStorage) {
  const essential = withPriority(device);
  const { store, reload } = await openStore(essential);
  const stopCache = await keepCacheOnDisk(store, device);
  const sync = startSync(store, essential);
  // One browser has one session: every tab follows a sign-in or a sign-out.
  const stopListening = listenToOtherTabs(reload);
  return {
    store,
    sync,
    stop() {
      stopListening();
      sync.stop();
      stopCache();
      store.dispatch(queries.util.resetApiState());
    },
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
