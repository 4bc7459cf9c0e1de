import { v4 as uuid } from 'uuid';

import { type Answer, type Input, useIsOnline } from '@app/api';

import type { Draft, QueuedRoute } from '../queue/item';
import type { Outcome } from '../queue/queue';

import { useQueue } from './useSync';

/** Long enough for a fair connection, and short enough for a queue at the counter. */
const WAIT_MS = 4000;

/** Adds what the server can't know later: a record's id, or when an event happened. */
function completed(draft: Draft) {
  const added =
    draft.name === 'addShipmentEvent'
      ? { at: draft.input.body.at ?? new Date().toISOString() }
      : { id: draft.id };
  const body = { ...draft.input.body, ...added };
  return { ...draft, input: { ...draft.input, body } } as Draft;
}

/** Stores a draft, and waits a little for the server if it can be reached. */
export function useSubmitDraft() {
  const queue = useQueue();
  const isOnline = useIsOnline();
  return async (draft: Draft) =>
    queue().submit(completed(draft), isOnline ? WAIT_MS : 0);
}

/** Saves a booking, an event or a payment, with or without a connection. */
export function useSubmit<Name extends QueuedRoute>(name: Name) {
  const submit = useSubmitDraft();
  return (
    input: Input<Name>,
    { summary, queuedId }: { summary: string; queuedId?: string },
  ) =>
    submit({ id: queuedId ?? uuid(), name, input, summary } as Draft) as Promise<
      Outcome<Answer<Name>>
    >;
}
