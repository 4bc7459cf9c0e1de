import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Cache, Connection } from '@app/api';
import type { Preferences, Session } from '@app/features/session';
import type { QueueState } from '@app/features/sync';

export type DeviceStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getMany' | 'removeMany' | 'getAllKeys'
>;

/** Spelled out, since RTK Query's part of the store is built on these thunks. */
export interface RootState {
  session: Session;
  preferences: Preferences;
  connection: Connection;
  cache: Cache;
  queue: QueueState;
}

export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export type Thunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
) => Result;
