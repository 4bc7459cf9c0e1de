import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { memoise } from './memoise';

dayjs.extend(utc);

/** A business date, `YYYY-MM-DD`. These compare and sort as plain strings. */
export type Day = string;
/** An ISO timestamp in UTC, with milliseconds. These sort as strings too. */
export type Instant = string;

/** A day is handled as UTC midnight, so the device's zone never shifts it. */
export const formatDay = (day: Day, pattern: string) =>
  dayjs.utc(day).format(pattern);

export const addDays = (day: Day, days: number): Day =>
  dayjs.utc(day).add(days, 'day').format('YYYY-MM-DD');

export const daysBetween = (from: Day, to: Day) =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const startOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export const latestDay = (first: Day, ...others: (Day | null | undefined)[]) =>
  others.reduce<Day>((last, day) => (day && day > last ? day : last), first);

const clockOf = memoise(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    }),
);

export function isTimeZone(name: string) {
  try {
    return Boolean(Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

/** The day and `HH:mm` that a wall clock in the zone shows at that moment. */
export function localTime(timeZone: string, at: Date | Instant) {
  const [month, date, year, hour, minute] =
    clockOf(timeZone).format(new Date(at)).match(/\d+/g) ?? [];
  return {
    day: `${year}-${month}-${date}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

export const todayIn = (timeZone: string, now: Date | Instant): Day =>
  localTime(timeZone, now).day;

/** The moment at which a wall clock in the zone shows that day and time. */
export function instantAt(timeZone: string, day: Day, time: string): Instant {
  const wanted = Date.parse(`${day}T${time}Z`);
  const correct = (guess: number) => {
    const shown = localTime(timeZone, new Date(guess));
    return guess + wanted - Date.parse(`${shown.day}T${shown.time}Z`);
  };
  // The second pass matters when the clocks change between guess and answer.
  return new Date(correct(correct(wanted))).toISOString();
}

export const timeAfter = (
  from: Instant,
  count: number,
  unit: 'minute' | 'hour' | 'day',
): Instant => dayjs.utc(from).add(count, unit).toISOString();
