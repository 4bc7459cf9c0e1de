import { matchesSearch, toLatinDigits } from '../core';

import type { Party } from './schema';

/** A search as part of a stored phone number, which lacks a national number's leading zero. */
export const asPhoneFragment = (query: string) =>
  toLatinDigits(query)
    .replace(/[\s()+-]/g, '')
    .replace(/^0+(?=.)/, '');

/** What `q` finds on the server, for the cached list. */
export function partyMatches({ name, taxId, phone }: Party, query: string) {
  const fragment = asPhoneFragment(query);
  return (
    matchesSearch(name, query) ||
    matchesSearch(taxId ?? '', query) ||
    (fragment !== '' && phone.includes(fragment))
  );
}
