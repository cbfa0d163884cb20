import { findTimeZone } from '../src/catalog/timeZones.ts';
import { isDaylightHour } from '../src/time/daylight.ts';
import { formatZonedTime, listZonedHours } from '../src/time/zonedTime.ts';

test.each([
  ['Vancouver', 49.28, -123.12, 'CA', '2027-01-07T13:00:00-07:00'],
  ['Edmonton', 53.55, -113.49, 'CA', '2027-01-07T14:00:00-06:00'],
  ['Phoenix', 33.45, -112.07, 'US', '2027-01-07T13:00:00-07:00'],
  ["St. John's", 47.56, -52.71, 'CA', '2027-01-07T16:30:00-03:30'],
])('%s has its current offset in January 2027', (_city, lat, lon, country, expected) => {
  const timeZone = findTimeZone({ lat, lon }, country);
  expect(formatZonedTime(Date.parse('2027-01-07T20:00:00Z'), timeZone)).toBe(expected);
});

test.each([
  ['2027-03-14', 'America/Denver', 23],
  ['2027-11-07', 'America/Denver', 25],
  ['2027-03-14', 'America/Phoenix', 24],
])('%s in %s has %i distinct hours', (date, timeZone, expectedCount) => {
  const times = listZonedHours(Date.parse(date), 48, timeZone);
  expect(new Set(times.filter(time => time.startsWith(date))).size).toBe(expectedCount);
});

test('January daylight in Asheville covers the hours from 8:00 to 16:00', () => {
  const times = listZonedHours(Date.parse('2027-01-01T05:00:00Z'), 24, 'America/New_York');
  const daylightTimes = times.filter(time =>
    isDaylightHour(Date.parse(time), { lat: 35.5, lon: -82.6 }),
  );
  expect([daylightTimes[0], daylightTimes.at(-1)]).toEqual([
    '2027-01-01T08:00:00-05:00',
    '2027-01-01T16:00:00-05:00',
  ]);
});
