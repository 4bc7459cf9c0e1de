import fc from 'fast-check';

import { Exact } from '../core';

import { weighPackages } from './packages';

const line = (count, weightKg, lengthCm = 1, widthCm = 1, heightCm = 1) => ({
  count,
  weightKg,
  lengthCm,
  widthCm,
  heightCm,
});

test.each([
  ['volume wins', [line(1, '2', 50, 40, 30)], '12'],
  ['weight wins', [line(1, '12.001', 50, 40, 30)], '12.5'],
  ['half a kilogram stays', [line(1, '2.5')], '2.5'],
  ['a gram is charged as half a kilogram', [line(1, '0.001')], '0.5'],
  ['figures are per piece', [line(3, '2', 50, 40, 30)], '36'],
  ['lines are summed before rounding', [line(1, '0.2'), line(1, '0.2')], '0.5'],
  ['sums are exact', [line(3, '0.1'), line(1, '1.1'), line(1, '0.1')], '1.5'],
  [
    'totals are compared, not lines',
    [line(1, '10'), line(1, '1', 50, 40, 30)],
    '12.5',
  ],
])('%s', (_name, lines, chargeable) => {
  expect(weighPackages(lines, 5000).chargeableWeightKg).toBe(chargeable);
});

test('the divisor is the organisation’s', () => {
  expect(weighPackages([line(1, '2', 50, 40, 31)], 6000)).toEqual({
    pieces: 1,
    actualWeightKg: '2',
    volumetricWeightKg: '10.334',
    chargeableWeightKg: '10.5',
  });
});

test('the charge is the least half kilogram that covers weight and volume', () => {
  const side = fc.integer({ min: 1, max: 200 });
  const grams = fc.integer({ min: 1, max: 99_999 });
  const lines = fc.array(fc.tuple(side, grams, side, side, side), {
    minLength: 1,
  });
  fc.assert(
    fc.property(lines, given => {
      const sum = term => given.reduce((total, one) => total + term(one), 0);
      const halves = Math.max(
        Math.ceil(sum(([count, g]) => count * g) / 500),
        Math.ceil(sum(([count, , l, w, h]) => count * l * w * h) / 3000),
      );
      const { chargeableWeightKg } = weighPackages(
        given.map(([count, g, ...sides]) =>
          line(count, Exact.div(g, 1000).toFixed(), ...sides),
        ),
        6000,
      );
      expect(Number(chargeableWeightKg)).toBe(halves / 2);
    }),
    { seed: 1 },
  );
});
