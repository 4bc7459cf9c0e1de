import { addDays, type Day, invalid } from '../core';

/** The earliest day that anything may be dated. Null while no period is closed. */
export function firstOpenDay(closedThrough: Day | null, today: Day) {
  if (!closedThrough) return null;
  return closedThrough < today ? addDays(closedThrough, 1) : today;
}

export function checkPeriodEnd(periodEnd: Day, today: Day) {
  if (periodEnd > today) {
    throw invalid('periodEnd', 'A period can’t end after today');
  }
}

/** The last closed day may be closed again, for what was added or corrected since. */
export const isClosable = (
  periodEnd: Day,
  closedThrough: Day | null,
  paymentCount: number,
) =>
  !closedThrough ||
  periodEnd > closedThrough ||
  (periodEnd === closedThrough && paymentCount > 0);
