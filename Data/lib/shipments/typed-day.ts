import { addDays, type Day, field } from '../core';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR', 'GU'];

type Parts = [year: string | undefined, month: string, date: string];

const monthNamed = (name: string) =>
  String(MONTHS.findIndex(month => month.startsWith(name)) + 1);

function partsOf(text: string, country: string): Parts | undefined {
  const [, isoYear, isoMonth = '', isoDate = ''] =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? [];
  if (isoYear) return [isoYear, isoMonth, isoDate];

  const [, first, second = '', year] =
    /^(\d\d?|[a-z]{3,})(?:st|nd|rd|th)?(?:[-/. ]+|(?=[a-z]))(\d\d?|[a-z]{3,})(?:st|nd|rd|th)?(?:[-/., ]+(\d{4}|\d\d))?\.?$/.exec(
      text,
    ) ?? [];
  if (!first) return undefined;
  if (/^\D/.test(first)) return [year, monthNamed(first), second];
  if (/^\D/.test(second)) return [year, monthNamed(second), first];
  return MONTH_FIRST_COUNTRIES.includes(country)
    ? [year, first, second]
    : [year, second, first];
}

/**
 * Reads "today", "6 jan", "jan 6, 2027", "6/1/27" or "2027-01-06" from text that
 * is folded for search. With no year, it is the last such day up to today.
 */
export function readTypedDay(
  text: string,
  { today, country }: { today: Day; country: string },
): Day | undefined {
  if (text === 'today') return today;
  if (text === 'yesterday') return addDays(today, -1);
  const parts = partsOf(text, country);
  if (!parts) return undefined;
  const [year, month, date] = parts;
  const monthAndDate = `${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  const lastSuchYear =
    Number(today.slice(0, 4)) - (monthAndDate > today.slice(5) ? 1 : 0);
  return field.day.safeParse(
    `${year?.padStart(4, '20') ?? lastSuchYear}-${monthAndDate}`,
  ).data;
}
