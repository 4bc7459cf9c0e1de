export { useAction, write } from './actions';
export { eraseCache, keepCacheOnDisk, withPriority } from './cache/disk';
export { type Cache, cacheSlice } from './cache/slice';
export {
  type Connection,
  connectionSlice,
  outdated,
  selectIsOnline,
  useIsOnline,
} from './connection';
export type { Failure } from './failure';
export { fetchAhead } from './fetch-ahead';
export { queries } from './queries';
export { probe, refreshMe } from './request';
export type { Answer, Input, ItemOf } from './routes';
export { fetchJson, send } from './transport';
export { useList, useListed, useWholeList } from './useList';
export { useRead } from './useRead';
export { useShareFile } from './useShareFile';
