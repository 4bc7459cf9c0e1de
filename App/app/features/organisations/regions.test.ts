import { regionAround, regionOf } from './regions';

test.each([
  ['Asia/Calcutta', 'IN', 'INR', 'Asia/Kolkata'],
  ['America/Chicago', 'US', 'USD', 'America/Chicago'],
  ['Europe/Oslo', 'NO', 'NOK', 'Europe/Berlin'],
  ['UTC', '', '', ''],
])('a device in %s suggests %s', (zone, country, currency, timeZone) => {
  expect(regionAround(zone)).toEqual({ country, currency, timeZone });
});

test('a country with several zones leaves the choice open', () => {
  expect(regionOf('US', 'Asia/Kolkata').timeZone).toBe('');
});
