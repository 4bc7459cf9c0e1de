import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectOwner } from '@app/features/session';
import type { RootState } from '@app/redux';

import { CACHE_SIZE, type Entry, ENTRY_SIZE, keyOf } from './entry';

export type Entries = Record<string, Entry>;

export interface Cache {
  owner?: string;
  entries: Entries;
}

const MOST_ENTRIES = 400;
const NO_ENTRIES: Entries = {};

/** Keeps what was fetched ahead, then what has just arrived, then the newest. */
function bounded(entries: Entries, arrived: Entries = {}): Entries {
  const rank = ([key, entry]: [string, Entry]) =>
    entry.isFetchedAhead ? 2 : Number(key in arrived);
  let size = 0;
  const kept = Object.entries(entries)
    .sort((a, b) => rank(b) - rank(a) || b[1].fetchedAt - a[1].fetchedAt)
    .filter(([key, entry], index) => {
      size += Math.min(entry.size, ENTRY_SIZE);
      return key in arrived || (size <= CACHE_SIZE && index < MOST_ENTRIES);
    });
  return Object.fromEntries(kept);
}

const byKey = (entries: Entry[]): Entries =>
  Object.fromEntries(entries.map(entry => [keyOf(entry), entry]));

type Batch = PayloadAction<{ owner: string; entries: Entry[] }>;

/** The last answer to each question. Screens paint from here, and `disk.ts` mirrors it. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: { entries: NO_ENTRIES } as Cache,
  reducers: {
    opened: (_cache, { payload }: PayloadAction<string | undefined>) => ({
      owner: payload,
      entries: NO_ENTRIES,
    }),
    restored(cache, { payload: { owner, entries } }: Batch) {
      if (owner !== cache.owner) return;
      cache.entries = bounded({ ...byKey(entries), ...cache.entries });
    },
    remembered(cache, { payload: { owner, entries } }: Batch) {
      if (owner !== cache.owner) return;
      const arrived = byKey(entries);
      cache.entries = bounded({ ...cache.entries, ...arrived }, arrived);
    },
    forgotten(cache, { payload: key }: PayloadAction<string>) {
      delete cache.entries[key];
    },
  },
});

export const { forgotten, opened, remembered, restored } = cacheSlice.actions;

export const selectEntries = (state: RootState) =>
  state.cache.owner === selectOwner(state) ? state.cache.entries : NO_ENTRIES;
