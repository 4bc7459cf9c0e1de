import { addDays, daysBetween, instantAt, localTime, todayIn } from './dates';

test('today is the day in the organisation’s zone', () => {
  expect(todayIn('Asia/Kolkata', '2027-03-31T18:45:00Z')).toBe('2027-04-01');
  expect(todayIn('America/Los_Angeles', '2027-03-01T02:00:00Z')).toBe(
    '2027-02-28',
  );
  expect(localTime('Asia/Kolkata', '2027-03-31T18:45:00Z').time).toBe('00:15');
});

test('day arithmetic ignores clock changes', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test.each([
  ['Asia/Kolkata', '2027-04-01', '00:15', '2027-03-31T18:45:00.000Z'],
  ['America/New_York', '2027-03-14', '03:30', '2027-03-14T07:30:00.000Z'],
])('in %s, %s at %s is %s', (zone, day, time, instant) => {
  expect(instantAt(zone, day, time)).toBe(instant);
});
