import { formatClockTime, formatDayTime, formatModelTime, toLocalTime } from '../src/index.ts';

const localNow = '2027-01-07T09:00:00-07:00';

test.each([
  ['2027-01-07T14:00:00-07:00', '24h', '14:00'],
  ['2027-01-07T14:00:00-07:00', '12h', '2 PM'],
  ['2027-01-07T00:00:00-07:00', '12h', '12 AM'],
  ['2027-01-07T12:30:00-03:30', '12h', '12:30 PM'],
])('formatClockTime prints %s on the %s clock as %s', (time, clock, expected) => {
  expect(formatClockTime(time, clock)).toBe(expected);
});

test.each([
  ['2027-01-07T23:00:00-07:00', '11 PM today'],
  ['2027-01-09T14:00:00-07:00', 'Sat 2 PM'],
  ['2027-01-16T14:00:00-07:00', 'Sat, Jan 16, 2 PM'],
  ['2027-01-02T14:00:00-07:00', 'Sat, Jan 2, 2 PM'],
])('formatDayTime prints %s as %s', (time, expected) => {
  expect(formatDayTime(time, localNow, '12h')).toBe(expected);
});

test('formatModelTime omits the day until local midnight', () => {
  const nowMs = Date.parse('2027-01-07T23:30:00-07:00');
  expect(formatModelTime('2027-01-07T08:40:00-07:00', nowMs, '12h')).toBe('8:40 AM');
});

test('formatModelTime names the day of an older model time', () => {
  expect(formatModelTime('2027-01-06T20:40:00-07:00', Date.parse(localNow), '24h')).toBe(
    'Wed 20:40',
  );
});

test('toLocalTime applies a half-hour offset', () => {
  expect(toLocalTime(Date.parse('2027-01-08T02:00:00Z'), '2027-01-07T12:30:00-03:30')).toBe(
    '2027-01-07T22:30:00-03:30',
  );
});
