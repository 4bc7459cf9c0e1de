import { type Maybe, present } from '../action';

/** Joins the parts of a line with " · ", leaving out the empty ones. No line starts with a dot. */
export const dotted = (...parts: Maybe<string>[]) =>
  present(parts).join('\u00a0· ');
