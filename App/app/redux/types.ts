import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { createReducer } from './store';

export type DeviceStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getMany' | 'removeMany' | 'getAllKeys'
>;

export type RootState = ReturnType<ReturnType<typeof createReducer>>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export type Thunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
) => Result;
