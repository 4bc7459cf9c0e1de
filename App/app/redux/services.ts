import { keepCacheOnDisk, queries, withPriority } from '@app/api';
import { startSync } from '@app/features/sync';

import { openStore } from './store';
import type { DeviceStorage } from './types';

/** Starts the store, the cache and the queue from the device alone, with no network. */
export async function startServices(device: DeviceStorage) {
  const essential = withPriority(device);
  const store = await openStore(essential);
  const stopCache = await keepCacheOnDisk(store, device);
  const sync = startSync(store, essential);
  return {
    store,
    sync,
    stop() {
      sync.stop();
      stopCache();
      store.dispatch(queries.util.resetApiState());
    },
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
