import {
  getAllCountries,
  getAllTimezones,
  getCountry,
  getCountryForTimezone,
  getTimezone,
} from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { data as currencies } from 'currency-codes';

import { COUNTRIES, foldForSearch, type Region } from '@haulbook/data';

// Hermes can't list or name countries, currencies or zones, so the lists come with the app.

export interface Choice {
  value: string;
  label: string;
  detail: string;
}

const byLabel = (a: Choice, b: Choice) =>
  foldForSearch(a.label) < foldForSearch(b.label) ? -1 : 1;

export const countryChoices = (): Choice[] =>
  Object.values(getAllCountries())
    .filter(({ id }) => COUNTRIES.includes(id))
    .map(({ id, name }) => ({ value: id, label: name, detail: id }))
    .sort(byLabel);

export const currencyChoices = (): Choice[] =>
  currencies.map(({ code, currency }) => ({
    value: code,
    label: code,
    detail: currency,
  }));

export const zoneChoices = (): Choice[] =>
  Object.values(getAllTimezones()).map(({ name, countries, utcOffsetStr }) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    detail: [
      `UTC${utcOffsetStr}`,
      ...countries.map(id => getCountry(id)?.name),
    ].join(' · '),
  }));

const currencyOf: Partial<Record<string, string>> = countryToCurrency;

/** The zone is kept if the country has it, and left to choose among several. */
export function regionOf(country: string, zone: string): Region {
  const zones: string[] = getCountry(country)?.timezones ?? [];
  const [only = ''] = zones.length === 1 ? zones : [];
  return {
    country,
    currency: currencyOf[country] ?? '',
    timeZone: zones.includes(zone) ? zone : only,
  };
}

/** A first guess. A device set to UTC suggests no country. */
export function regionAround(deviceZone: string): Region {
  const country = getCountryForTimezone(deviceZone)?.id ?? '';
  return regionOf(country, getTimezone(deviceZone)?.aliasOf ?? deviceZone);
}
