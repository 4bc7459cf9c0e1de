import { addDays, type Day } from '../core';

/** The earliest day that anything may be dated. Null while no period is closed. */
export function firstOpenDay(closedThrough: Day | null, today: Day) {
  if (!closedThrough) return null;
  return closedThrough < today ? addDays(closedThrough, 1) : today;
}
