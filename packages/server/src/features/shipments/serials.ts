import { WAYBILL_DIGITS } from '@haulbook/data';

/** The most serials that one query looks up. */
export const MOST_SERIALS = 5000;

/**
 * The serials up to `highest` that hold the digits with `after` more digits
 * behind them, highest first. It stops at `MOST_SERIALS`.
 */
export function serialsHolding(digits: string, after: number, highest: number) {
  const run = 10 ** after;
  const step = 10 ** digits.length * run;
  const first = Number(digits) * run;
  const serials: number[] = [];
  for (
    let start = first + Math.floor((highest - first) / step) * step;
    start >= 0;
    start -= step
  ) {
    const last = Math.min(start + run - 1, highest);
    for (let serial = last; serial >= start; serial--) {
      if (serials.push(serial) === MOST_SERIALS) return serials;
    }
  }
  return serials;
}

/** The newest serials that hold the digits anywhere but at the very end. */
export function serialsAround(digits: string, highest: number) {
  const width = Math.max(WAYBILL_DIGITS, String(highest).length);
  return Array.from({ length: width - digits.length }, (_, index) =>
    serialsHolding(digits, index + 1, highest),
  )
    .flat()
    .sort((a, b) => b - a)
    .slice(0, MOST_SERIALS);
}
