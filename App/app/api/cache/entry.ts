import type { Page, RouteName } from '@haulbook/data';

import { addressOf, type AnyInput } from '../routes';

/** What is asked of the server. */
export interface Question {
  name: RouteName;
  input: AnyInput;
  /** Reads this many full pages as one list. */
  pages?: number;
  /** Forms need it offline, so it is the last to be evicted. */
  isFetchedAhead?: boolean;
}

export interface Entry extends Question {
  answer: unknown;
  fetchedAt: number;
  /** In characters, as stored. */
  size: number;
  /** How many writes have replaced the answer since the app started. */
  writes?: number;
}

// A character takes up to three bytes, and a device may allow as little as 5 MB
// in all and 2 MB a value. Nearly all of an answer takes one or two.
export const CACHE_SIZE = 1_800_000;
export const ENTRY_SIZE = 450_000;

export const keyOf = ({ name, input, pages }: Question) =>
  addressOf(name, input) + (pages ? `#${pages}` : '');

export const entryOf = (
  question: Question,
  answer: unknown,
  fetchedAt: number,
): Entry => {
  const entry = { ...question, answer, fetchedAt };
  return { ...entry, size: JSON.stringify([keyOf(question), entry]).length };
};

export const isPage = (answer: unknown): answer is Page<{ id?: string }> =>
  typeof answer === 'object' && answer !== null && 'nextCursor' in answer;
