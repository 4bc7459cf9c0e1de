import { unauthorised } from '@haulbook/data';

import { outdated, write } from '@app/api';
import { selectOwner } from '@app/features/session';
import type { AppStore, DeviceStorage } from '@app/redux';

import { Queue } from './queue/queue';
import { shelfOf } from './queue/shelf';
import { queueSlice, selectQueued } from './slice';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

/** Spread out, so that a depot's phones don't all return at the same moment. */
const pauseAfter = (setbacks: number) =>
  Math.min(FIRST_PAUSE_MS * 2 ** setbacks, LONGEST_PAUSE_MS) *
  (0.75 + Math.random() / 4);

/** Joins one owner's queue to the store and the server, and retries with backoff. */
export function startSender(
  store: AppStore,
  storage: DeviceStorage,
  owner: string,
) {
  const { changed, rested } = queueSlice.actions;
  let isStopped = false;
  let hasSaved = false;
  let setbacks = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isCurrent = () => !isStopped && selectOwner(store.getState()) === owner;

  const queue: Queue = new Queue({
    shelf: shelfOf(storage, owner),
    async send({ name, input, id }) {
      if (isStopped) throw unauthorised();
      return store.dispatch(write(owner, name, input, id, { refresh: false }));
    },
    onChange(items) {
      const shown = selectQueued(store.getState());
      if (!isCurrent() || (shown.length === 0 && items.length === 0)) return;
      store.dispatch(changed({ owner, items }));
      // What left the queue has been saved, here or by another tab.
      hasSaved ||= items.length < shown.length;
    },
    onRest(setback) {
      if (!isCurrent()) return;
      // Once a round, or a long queue would have every list read again for each item.
      if (hasSaved) store.dispatch(outdated());
      hasSaved = false;
      store.dispatch(rested(setback?.detail));
      clearTimeout(timer);
      if (!setback) setbacks = 0;
      else timer = setTimeout(() => queue.flush(), pauseAfter(setbacks++));
    },
  });

  return {
    queue,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
