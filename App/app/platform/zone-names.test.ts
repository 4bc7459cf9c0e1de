import { withBothZoneNames } from './zone-names';

const Format = withBothZoneNames(function OlderPhone(locales, options) {
  if (options.timeZone !== 'Asia/Calcutta')
    throw new RangeError('Incorrect timeZone');
  return new Intl.DateTimeFormat(locales, options);
});

test.each(['Asia/Calcutta', 'Asia/Kolkata'])(
  '%s works on a phone that lists one of them',
  timeZone => {
    const options = { timeZone, timeStyle: 'short' };
    const moment = new Date('2027-03-31T18:45:00Z');
    expect(new Format('en-GB', options).format(moment)).toBe('00:15');
    expect(Format('en-GB', options).format(moment)).toBe('00:15');
  },
);

test('a zone that doesn’t exist is still refused', () => {
  expect(() => new Format('en-GB', { timeZone: 'Asia/Nowhere' })).toThrow(
    RangeError,
  );
});
