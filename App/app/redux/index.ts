// Features import this file, so it must not import the store, which imports them.
export { useAppDispatch, useAppSelector, useAppStore } from './hooks';
export type {
  AppDispatch,
  AppStore,
  DeviceStorage,
  RootState,
  Thunk,
} from './types';
export { watch } from './watch';
