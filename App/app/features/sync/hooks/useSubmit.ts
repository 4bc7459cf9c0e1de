import { v4 as uuid } from 'uuid';

import { type Answer, type Input, useIsOnline } from '@app/api';
import { useAppSelector } from '@app/redux';

import type { Draft, QueuedRoute } from '../queue/item';
import type { Outcome } from '../queue/queue';
import { selectQueued } from '../slice';

import { useQueue } from './useSync';

/** Long enough for a fair connection, and short enough for a queue at the counter. */
const WAIT_MS = 4000;

const timeOf = (draft?: Draft) =>
  draft?.name === 'createPayment' ? undefined : draft?.input.body.at;

/** Adds what the server can't know later: a record's id, and when it really happened. */
function completed(draft: Draft, earlier?: Draft) {
  const body = {
    ...draft.input.body,
    ...(draft.name !== 'addShipmentEvent' && { id: draft.id }),
    ...(draft.name !== 'createPayment' && {
      at: timeOf(earlier) ?? timeOf(draft) ?? new Date().toISOString(),
    }),
  };
  return { ...draft, input: { ...draft.input, body } } as Draft;
}

/** Stores a draft, and waits a little for the server if it can be reached. */
export function useSubmitDraft() {
  const queue = useQueue();
  const isOnline = useIsOnline();
  const items = useAppSelector(selectQueued);
  return async (draft: Draft) => {
    const earlier = items.find(({ id }) => id === draft.id);
    return queue().submit(completed(draft, earlier), isOnline ? WAIT_MS : 0);
  };
}

/** Saves a booking, an event or a payment, with or without a connection. */
export function useSubmit<Name extends QueuedRoute>(name: Name) {
  const submit = useSubmitDraft();
  return (
    input: Input<Name>,
    { summary, queuedId }: { summary: string; queuedId?: string },
  ) =>
    submit({
      id: queuedId ?? uuid(),
      name,
      input,
      summary,
    } as Draft) as Promise<Outcome<Answer<Name>>>;
}
