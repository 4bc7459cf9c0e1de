import { Refusal } from '@haulbook/data';

import {
  type Failure,
  isRefusal,
  toFailure,
  toRefusal,
} from '@app/api/failure';

import { dependsOn, type Draft, type QueuedItem } from './item';
import type { Shelf } from './shelf';

export type Outcome<Saved = unknown> =
  | { status: 'saved'; id: string; record: Saved }
  | { status: 'queued'; id: string };

type Verdict = { record: unknown } | { refusal: Failure };

interface Surroundings {
  shelf: Shelf;
  /** Resolves with the server's answer, or rejects with a `Refusal`. */
  send: (item: QueuedItem) => Promise<unknown>;
  onChange: (inOrder: QueuedItem[]) => void;
  /** After each round of sending, with what cut it short, if anything did. */
  onRest: (setback?: Failure) => void;
}

const SAVED_BEFORE_THE_EDIT =
  'This had already been saved as first entered, so the change wasn’t applied. Discard this copy, and correct the saved record.';

/** Bookings, events and payments on their way to the server: stored first, then sent in order. */
export class Queue {
  private items: QueuedItem[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  private sending?: Promise<void>;
  private hasNewWork = false;
  /** The forms that are still open, waiting to hear about their item. */
  private readonly forms = new Map<
    string,
    { tell: (verdict: Verdict) => void; keepIfRefused: boolean }
  >();

  constructor(private readonly around: Surroundings) {}

  /** Reads the device again, since another tab may have changed it. */
  load() {
    return this.inTurn(async () => this.show(await this.around.shelf.all()));
  }

  /**
   * Stores a draft, in place of any item with its id, and waits up to `waitMs`
   * for the server. A refusal within that time is thrown to the caller.
   */
  async submit(draft: Draft, waitMs = 0): Promise<Outcome> {
    const { id } = draft;
    const keepIfRefused = await this.store(draft);
    if (waitMs === 0) {
      void this.flush();
      return { status: 'queued', id };
    }
    const verdict = await new Promise<Verdict | void>(resolve => {
      const tell = (heard: Verdict | void) => {
        clearTimeout(timer);
        if (this.forms.get(id)?.tell === tell) this.forms.delete(id);
        resolve(heard);
      };
      const timer = setTimeout(() => tell(), waitMs);
      this.forms.set(id, { tell, keepIfRefused });
      void this.flush().then(tell);
    });
    if (!verdict) return { status: 'queued', id };
    if ('refusal' in verdict) throw toRefusal(verdict.refusal);
    return { status: 'saved', id, record: verdict.record };
  }

  async discard(id: string) {
    await this.inTurn(() => this.remove(id));
    void this.flush();
  }

  /** Sends all that can be sent. A call made meanwhile joins the same round. */
  flush() {
    this.hasNewWork = true;
    this.sending ??= this.sendAll();
    return this.sending;
  }

  private async sendAll() {
    let setback: Failure | undefined;
    try {
      do {
        this.hasNewWork = false;
        await this.load();
        const stuck: QueuedItem[] = [];
        for (const { id } of this.items) await this.advance(id, stuck);
      } while (this.hasNewWork);
    } catch (thrown) {
      setback = toFailure(thrown);
    }
    this.sending = undefined;
    this.around.onRest(setback);
  }

  /** Sends one item, unless it is refused or depends on one in `stuck`. */
  private async advance(id: string, stuck: QueuedItem[]) {
    const item = await this.around.shelf.get(id);
    if (!item) return this.hide(id);
    if (item.refusal || stuck.some(earlier => dependsOn(item, earlier))) {
      stuck.push(item);
      return;
    }
    const verdict = await this.ask(item);
    const isDone = await this.inTurn(() => this.settle(item, verdict));
    if (!isDone) stuck.push(item);
  }

  private async ask(item: QueuedItem): Promise<Verdict> {
    try {
      return { record: await this.around.send(item) };
    } catch (thrown) {
      const failure = toFailure(thrown);
      if (!isRefusal(failure)) throw thrown;
      if (failure.code !== 'KEY_REUSED') return { refusal: failure };
      const { status, code } = failure;
      return { refusal: { status, code, detail: SAVED_BEFORE_THE_EDIT } };
    }
  }

  /** Resolves with whether the item has left the queue. */
  private async settle(sent: QueuedItem, verdict: Verdict) {
    const stored = await this.around.shelf.get(sent.id);
    // Edited while on its way: the verdict is about the old input.
    if (stored && JSON.stringify(stored.input) !== JSON.stringify(sent.input)) {
      return false;
    }
    const form = this.forms.get(sent.id);
    if (stored && 'refusal' in verdict && (!form || form.keepIfRefused)) {
      await this.put({ ...stored, ...verdict });
      form?.tell(verdict);
      return false;
    }
    // The form hears first: its wait must not run out after the item is gone.
    if ('refusal' in verdict) form?.tell(verdict);
    await this.remove(sent.id);
    form?.tell(verdict);
    return true;
  }

  /** Resolves with whether it replaced an item. */
  private store({ id, name, input, summary }: Draft) {
    return this.inTurn(async () => {
      const stored = await this.around.shelf.all();
      const earlier = stored.find(item => item.id === id);
      const { queuedAt, order } = earlier ?? {
        queuedAt: new Date().toISOString(),
        order: Math.max(Date.now(), (stored.at(-1)?.order ?? 0) + 1),
      };
      const draft = { id, name, input, summary } as Draft;
      await this.put({ ...draft, queuedAt, order });
      return Boolean(earlier);
    }).catch(() => {
      throw new Refusal(
        507,
        'DEVICE_FULL',
        'Not saved: this device’s storage is full or can’t be written. Free some space, and try again.',
      );
    });
  }

  private async put(item: QueuedItem) {
    await this.around.shelf.put(item);
    const others = this.items.filter(({ id }) => id !== item.id);
    this.show([...others, item].sort((a, b) => a.order - b.order));
  }

  private async remove(id: string) {
    await this.around.shelf.remove(id);
    this.hide(id);
  }

  private hide(id: string) {
    this.show(this.items.filter(item => item.id !== id));
  }

  private show(items: QueuedItem[]) {
    this.items = items;
    this.around.onChange(items);
  }

  /** Changes to the device happen one at a time, each seeing the last. */
  private inTurn<Result>(work: () => Promise<Result>) {
    const result = this.turn.then(work);
    this.turn = Promise.allSettled([result]);
    return result;
  }
}
