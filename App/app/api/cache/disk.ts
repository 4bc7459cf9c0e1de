import { selectOwner } from '@app/features/session';
import { type AppStore, type DeviceStorage, watch } from '@app/redux';

import { routeOf } from '../routes';

import { type Entry, ENTRY_SIZE, isPage } from './entry';
import { type Entries, opened, restored } from './slice';

const PREFIX = 'cache:';
/** Raise it when an answer's shape changes: older entries are then dropped. */
const VERSION = 1;

const prefixOf = (owner: string) => `${PREFIX}${VERSION}:${owner}:`;

const cacheKeys = async (storage: DeviceStorage) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));

export const eraseCache = async (storage: DeviceStorage) =>
  storage.removeMany(await cacheKeys(storage));

/** For what can't be fetched again: if the device is full, the cache gives way. */
export const withPriority = (storage: DeviceStorage): DeviceStorage => ({
  getItem: key => storage.getItem(key),
  getMany: keys => storage.getMany(keys),
  getAllKeys: () => storage.getAllKeys(),
  removeItem: key => storage.removeItem(key),
  removeMany: keys => storage.removeMany(keys),
  setItem: (key, value) =>
    storage.setItem(key, value).catch(async () => {
      await eraseCache(storage);
      await storage.setItem(key, value);
    }),
});

/** A list that is too long keeps its first rows. A record that is too long isn't stored. */
function serialise(entry: Entry): string | undefined {
  const text = JSON.stringify({ ...entry, writes: undefined });
  if (text.length <= ENTRY_SIZE) return text;
  if (!isPage(entry.answer) || entry.answer.items.length === 0) return;
  const { items } = entry.answer;
  const count = Math.floor((items.length * ENTRY_SIZE * 0.95) / text.length);
  const answer = {
    ...entry.answer,
    items: items.slice(0, count),
    nextCursor: 'more',
  };
  return serialise({ ...entry, answer });
}

function parse(text: string | null): Entry[] {
  try {
    const entry: Entry = JSON.parse(text ?? '');
    return routeOf(entry.name) ? [entry] : [];
  } catch {
    return [];
  }
}

/** Mirrors the cache on the device, one key for each entry. */
export async function keepCacheOnDisk(store: AppStore, storage: DeviceStorage) {
  const alreadyStored = new WeakSet<Entry>();

  async function restore(owner: string | undefined) {
    store.dispatch(opened(owner));
    if (!owner) return;
    const keys = await cacheKeys(storage);
    const isOurs = (key: string) => key.startsWith(prefixOf(owner));
    await storage.removeMany(keys.filter(key => !isOurs(key)));
    const texts = await storage.getMany(keys.filter(isOurs));
    const entries = Object.values(texts).flatMap(parse);
    entries.forEach(entry => alreadyStored.add(entry));
    store.dispatch(restored({ owner, entries }));
    const { cache } = store.getState();
    if (cache.owner !== owner) return;
    await storage.removeMany(
      Object.keys(texts).filter(
        key => !cache.entries[key.slice(prefixOf(owner).length)],
      ),
    );
  }

  function mirror(prefix: string, entries: Entries, before: Entries) {
    const evicted = Object.keys(before).filter(key => !entries[key]);
    const writes = evicted.map(key => storage.removeItem(prefix + key));
    for (const [key, entry] of Object.entries(entries)) {
      if (entry === before[key] || alreadyStored.has(entry)) continue;
      const text = serialise(entry);
      const remove = () => storage.removeItem(prefix + key);
      writes.push(
        text ? storage.setItem(prefix + key, text).catch(remove) : remove(),
      );
    }
    return Promise.all(writes);
  }

  // The app works without its cache, so a storage error here stops nothing.
  const tolerate = (work: Promise<unknown>) => Promise.allSettled([work]);
  const stops = [
    watch(store, selectOwner, owner => tolerate(restore(owner))),
    watch(
      store,
      state => state.cache,
      ({ owner, entries }, before) =>
        owner &&
        owner === before.owner &&
        tolerate(mirror(prefixOf(owner), entries, before.entries)),
    ),
  ];
  await tolerate(restore(selectOwner(store.getState())));
  return () => stops.forEach(stop => stop());
}
