import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { cacheSlice, connectionSlice, queries } from '@app/api';
import { preferencesSlice, sessionSlice } from '@app/features/session';
import { queueSlice } from '@app/features/sync';

import { persisted } from './persistence';
import type { AppStore, DeviceStorage } from './types';

/** Resolves once the stored session and preferences are in the store. */
export async function openStore(storage: DeviceStorage) {
  const session = persisted(sessionSlice, storage);
  const preferences = persisted(preferencesSlice, storage);
  const store: AppStore = configureStore({
    reducer: {
      session: session.reducer,
      preferences: preferences.reducer,
      connection: connectionSlice.reducer,
      cache: cacheSlice.reducer,
      queue: queueSlice.reducer,
      queries: queries.reducer,
    },
    middleware: defaults =>
      // Both checks walk the whole cache on every action.
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        queries.middleware,
      ),
    // By default it waits for a frame, and none is drawn in the background.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return {
    store,
    reload: () =>
      Promise.all(
        [session, preferences].map(one => store.dispatch(one.reload)),
      ),
  };
}
