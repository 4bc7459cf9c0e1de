import { Exact } from './money';
import { numberStyleOf } from './number-style';
import { toLatinDigits } from './text';

/** `value` is a plain decimal string ("1500.5"), or "" when nothing was typed. */
type TypedNumber = { value: string } | { error: string };

const SIGN_BEFORE = /^(?:[a-z]{0,3}\p{Sc}|rs\.?|kr\.?|rp|rm|r|[a-z]{3})/iu;
// "Lac" and "mil" multiply, so they must not pass for a currency's code.
const SIGN_AFTER = /(?:\p{Sc}|\/-|%|kg|kr\.?|zł|kč|(?!lac|mil)[a-z]{3})$/iu;
const GROUPED = /^[1-9]\d{0,2}(?:_\d{3})+$|^[1-9]\d?(?:_\d{2})+_\d{3}$/;

const NOT_A_NUMBER = { error: 'Enter a number, using digits' };

/** Reads an amount or a weight as people type it, and never guesses. */
export function parseTypedNumber(
  text: string,
  { country, decimals }: { country: string; decimals: number },
): TypedNumber {
  if (!text.trim()) return { value: '' };
  const bare = toLatinDigits(text)
    .trim()
    .replace(SIGN_BEFORE, '')
    .replace(SIGN_AFTER, '')
    .trim();
  if (/^[-−]/.test(bare)) return { error: 'Can’t be negative' };
  if (!/^[\d.,'’\s]+$/.test(bare) || !/\d/.test(bare)) return NOT_A_NUMBER;

  const [, before = bare, mark, after = ''] =
    /^(.*)([.,])(\d*)$/.exec(bare) ?? [];
  if (!mark || before.includes(mark)) return compose(bare, '', decimals);

  if (/^[1-9]\d{0,2}$/.test(before) && after.length === 3) {
    const isLocalDecimalMark = mark === numberStyleOf(country).decimal;
    if (!isLocalDecimalMark && decimals < 3) return compose(bare, '', decimals);
    if (!isLocalDecimalMark || decimals < 3) {
      return {
        error: `${bare} could mean two values. Type ${before}${after}, or ${before}${numberStyleOf(country).decimal}${after.slice(0, decimals) || '0'}`,
      };
    }
  }
  return compose(before, after, decimals);
}

function compose(
  whole: string,
  fraction: string,
  decimals: number,
): TypedNumber {
  const groupMarks = new Set(whole.replace(/\s/g, ' ').match(/\D/g));
  const isWellGrouped =
    groupMarks.size === 1 && GROUPED.test(whole.replace(/\D/g, '_'));
  if (groupMarks.size > 0 && !isWellGrouped) {
    return { error: 'Check the separators in this number' };
  }
  const value = new Exact(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (value.decimalPlaces() <= decimals) return { value: value.toFixed() };
  return {
    error: decimals
      ? `Use at most ${decimals} decimals`
      : 'Enter a whole number',
  };
}
