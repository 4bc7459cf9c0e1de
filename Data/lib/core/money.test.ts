import { money, positiveMoney } from './fields';
import { formatMoney } from './format';
import { fromHundredths, sumMoney, taxOn, toHundredths } from './money';

test.each([
  ['20.06', '3.61'],
  ['111.25', '20.03'],
  ['123456.50', '22222.17'],
])('18%% of %s is %s', (subtotal, tax) => {
  expect(taxOn(subtotal, '18')).toBe(tax);
});

test('sums stay exact past 2^53 hundredths', () => {
  expect(sumMoney(Array(10_001).fill('9999999999.99'))).toBe(
    '100009999999899.99',
  );
  expect(fromHundredths('10000999999989999')).toBe('100009999999899.99');
  expect(toHundredths('9999999999.99')).toBe(999_999_999_999);
});

test.each(['1500.5', '1500.50', '01500.5'])('the API takes %p', sent => {
  expect(money.parse(sent)).toBe('1500.50');
});

test.each([1500, '1.005', '1e3', '-1', '', '10000000000', '1,5', null])(
  'the API refuses %p as money',
  sent => {
    expect(money.safeParse(sent).success).toBe(false);
    expect(positiveMoney.safeParse(sent).success).toBe(false);
  },
);

test.each([
  ['482310', 'IN', 'INR', '₹4,82,310.00'],
  ['-12400.5', 'US', 'USD', '−$12,400.50'],
  ['1234567.8', 'DE', 'EUR', '€1.234.567,80'],
  ['-0.001', 'IN', 'INR', '₹0.00'],
])('%s in %s and %s shows as %s', (amount, country, currency, shown) => {
  expect(formatMoney(amount, { country, currency })).toBe(shown);
});
