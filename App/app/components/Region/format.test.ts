import { createFormat } from './format';

const format = createFormat(
  { country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata' },
  '2027-04-01',
);

test.each([
  ['2027-03-31T18:45:00.000Z', 'Today 00:15'],
  ['2027-03-31T18:15:00.000Z', 'Yesterday 23:45'],
  ['2027-01-04T15:35:00.000Z', '4 Jan 21:05'],
  ['2026-12-30T03:42:00.000Z', '30 Dec 2026 09:12'],
])('%s reads %s in Kolkata', (instant, text) => {
  expect(format.dateTime(instant)).toBe(text);
});

test('a recent moment is counted in minutes, also from a clock that is ahead', () => {
  expect(format.ago(Date.now() - 270_000)).toBe('4 min ago');
  expect(format.ago(Date.now() + 90_000)).toBe('Just now');
});
