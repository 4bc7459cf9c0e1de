import { addDays, type Day } from '../core';

export const AGEING_BUCKETS = [
  'notDue',
  'days0to30',
  'days31to60',
  'days61to90',
  'over90',
] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];

export const AGEING_LABELS: Record<AgeingBucket, string> = {
  notDue: 'Not due',
  days0to30: '0–30 days',
  days31to60: '31–60 days',
  days61to90: '61–90 days',
  over90: '90+ days',
};

/**
 * The due dates that fall in each bucket, both ends included. A document is
 * 0 days late on its due date, so it leaves "Not due" a day before it is overdue.
 */
export function dueDatesByBucket(
  asOf: Day,
): Record<AgeingBucket, [first: Day, last: Day]> {
  const late = (days: number) => addDays(asOf, -days);
  return {
    notDue: [late(-1), '9999-12-31'],
    days0to30: [late(30), late(0)],
    days31to60: [late(60), late(31)],
    days61to90: [late(90), late(61)],
    over90: ['0001-01-01', late(91)],
  };
}
