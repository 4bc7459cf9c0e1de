import fc from 'fast-check';

import { formatMoney } from './format';
import { fromHundredths, toMoney } from './money';
import { COUNTRIES } from './phone';
import { parseTypedNumber } from './typed-number';

const amount = (text, country = 'IN') =>
  parseTypedNumber(text, { country, decimals: 2 });
const weight = (text, country = 'IN') =>
  parseTypedNumber(text, { country, decimals: 3 });

test.each([
  ['1,500.00', 'IN', '1500'],
  ['1,500', 'IN', '1500'],
  ['1,50,000', 'IN', '150000'],
  ['1,23,456.50', 'IN', '123456.5'],
  ['1.500,00', 'IN', '1500'],
  ['12,50', 'IN', '12.5'],
  ['12,5', 'US', '12.5'],
  [' ₹ 1,500 ', 'IN', '1500'],
  ['Rs. 1500/-', 'IN', '1500'],
  ['1500 INR', 'IN', '1500'],
  ['१२३.५', 'IN', '123.5'],
  ['.5', 'IN', '0.5'],
  ['12.', 'IN', '12'],
  ['1.500', 'DE', '1500'],
  ['1 500,25 €', 'FR', '1500.25'],
  ["1'500.25", 'CH', '1500.25'],
  ['  ', 'IN', ''],
])('the amount %p in %s is %p', (text, country, value) => {
  expect(amount(text, country)).toEqual({ value });
});

test.each([
  ['1.500', 'IN', /two values/],
  ['1,500', 'DE', /two values/],
  ['1,5,0', 'IN', /separators/],
  ['12 50', 'IN', /separators/],
  ['12.3456', 'IN', /2 decimals/],
  ['0,125', 'IN', /2 decimals/],
  ['-5', 'IN', /negative/],
  ['1e3', 'IN', /digits/],
  ['1.5k', 'IN', /digits/],
  ['2 lac', 'IN', /digits/],
  ['2 lakh', 'IN', /digits/],
  ['₹', 'IN', /digits/],
])('the amount %p in %s gets a message', (text, country, message) => {
  expect(amount(text, country)).toEqual({
    error: expect.stringMatching(message),
  });
});

test('a weight may have three decimals, which makes other forms ambiguous', () => {
  expect(weight('2,5')).toEqual({ value: '2.5' });
  expect(weight('1.250 kg')).toEqual({ value: '1.25' });
  expect(weight('1,250', 'DE')).toEqual({ value: '1.25' });
  expect(weight('1,250').error).toMatch('Type 1250, or 1.250');
});

test('whatever is shown as money reads back as the same amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999_999_999_999 }),
      fc.constantFrom(...COUNTRIES),
      fc.constantFrom('INR', 'USD', 'EUR', 'AED', 'BRL'),
      (hundredths, country, currency) => {
        const money = fromHundredths(hundredths);
        const shown = formatMoney(money, { country, currency });
        expect(toMoney(amount(shown, country).value)).toBe(money);
      },
    ),
    { seed: 1 },
  );
});
