import { useMemo } from 'react';

import { useAppSelector } from '@app/redux';

import type { QueuedItem, QueuedRoute } from '../queue/item';
import { selectQueued } from '../slice';

/** The unsent items of one kind, oldest first, whether waiting or refused. */
export function useQueued<Name extends QueuedRoute>(name: Name) {
  const items = useAppSelector(selectQueued);
  return useMemo(
    () => items.filter(item => item.name === name) as QueuedItem<Name>[],
    [items, name],
  );
}

export function useQueueCounts() {
  const items = useAppSelector(selectQueued);
  const refused = items.filter(item => item.refusal).length;
  return { refused, waiting: items.length - refused };
}
