import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { z } from 'zod';

import { text } from './fields';
import { toLatinDigits } from './text';

export const COUNTRIES: string[] = getCountries();

export const countryCode = z
  .string('Choose a country')
  .trim()
  .toUpperCase()
  .refine(code => COUNTRIES.includes(code), 'Use a country code, such as IN');

function toE164(typed: string, country: string) {
  const parsed = parsePhoneNumberFromString(
    toLatinDigits(typed),
    isSupportedCountry(country) ? country : undefined,
  );
  return parsed?.isValid() ? parsed.number : undefined;
}

/** Takes a number as typed in that country, or another's `+…`, and gives E.164. */
export const phoneIn = (country: string) =>
  text(40).transform((typed, context): string => {
    const number = toE164(typed, country);
    if (number) return number;
    context.addIssue(
      'Not a valid phone number. Start with + for another country',
    );
    return z.NEVER;
  });

export const formatPhone = (e164: string) =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
