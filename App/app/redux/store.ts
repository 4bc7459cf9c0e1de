import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { cacheSlice, connectionSlice, queries } from '@app/api';
import { preferencesSlice, sessionSlice } from '@app/features/session';
import { queueSlice } from '@app/features/sync';

import type { AppStore, DeviceStorage } from './types';

function createReducer(storage: DeviceStorage) {
  // With a timeout, a slow disk would be read as empty and then overwritten.
  const stored = { storage, version: 1, timeout: 0 };
  return combineReducers({
    session: persistReducer(
      { ...stored, key: 'session' },
      sessionSlice.reducer,
    ),
    preferences: persistReducer(
      { ...stored, key: 'preferences' },
      preferencesSlice.reducer,
    ),
    connection: connectionSlice.reducer,
    cache: cacheSlice.reducer,
    queue: queueSlice.reducer,
    queries: queries.reducer,
  });
}

/** Resolves once the stored session and preferences are in the store. */
export function openStore(storage: DeviceStorage) {
  const store = configureStore({
    reducer: createReducer(storage),
    middleware: defaults =>
      // Both checks walk the whole cache on every action.
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        queries.middleware,
      ),
    // By default it waits for a frame, and none is drawn in the background.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });
  return new Promise<AppStore>(resolve =>
    persistStore(store, null, () => resolve(store)),
  );
}
