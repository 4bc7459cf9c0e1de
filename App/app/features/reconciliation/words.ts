import { type Day, formatDate } from '@haulbook/data';

interface Period {
  periodStart: Day | null;
  periodEnd: Day;
}

/** "1 Dec to 31 Dec 2026". The first period has no start. */
export function periodName({ periodStart, periodEnd }: Period) {
  const end = formatDate(periodEnd);
  if (!periodStart) return `Up to ${end}`;
  return periodStart === periodEnd
    ? end
    : `${formatDate(periodStart, periodEnd)} to ${end}`;
}
