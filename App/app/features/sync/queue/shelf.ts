import type { DeviceStorage } from '@app/redux';

import type { QueuedItem } from './item';

/** An item of another version is left as it is, for the app that can read it. */
const VERSION = 1;

function parse(text: string | null): QueuedItem | undefined {
  try {
    const { version, item } = JSON.parse(text ?? '');
    return version === VERSION ? item : undefined;
  } catch {
    return undefined;
  }
}

/** One owner's items on the device. Each has its own key, so two tabs never overwrite each other's. */
export function shelfOf(storage: DeviceStorage, owner: string) {
  const prefix = `queue:${owner}:`;
  return {
    async all() {
      const keys = await storage.getAllKeys();
      const texts = await storage.getMany(
        keys.filter(key => key.startsWith(prefix)),
      );
      return Object.values(texts)
        .flatMap(text => parse(text) ?? [])
        .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
    },
    get: async (id: string) => parse(await storage.getItem(prefix + id)),
    put: (item: QueuedItem) =>
      storage.setItem(
        prefix + item.id,
        JSON.stringify({ version: VERSION, item }),
      ),
    remove: (id: string) => storage.removeItem(prefix + id),
  };
}

export type Shelf = ReturnType<typeof shelfOf>;
