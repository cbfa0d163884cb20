import { getPlannedTime, resolvePlannerDate } from '../src/utils/planner';
import { buildNetworkSummary, NOW_MS } from './support/builders';

describe('resolvePlannerDate', () => {
  test('uses the date of the carried time', () => {
    const carriedTime = '2027-01-09T23:00:00-05:00';
    expect(resolvePlannerDate({ date: null, carriedTime }, NOW_MS)).toEqual({
      today: '2027-01-07',
      date: '2027-01-09',
      clampNotice: null,
    });
  });

  test('prefers a selected date to the carried time', () => {
    const selection = { date: '2027-01-08', carriedTime: '2027-01-15T10:00:00-05:00' };
    expect(resolvePlannerDate(selection, NOW_MS)).toMatchObject({
      date: '2027-01-08',
      clampNotice: null,
    });
  });

  test('clamps a later carried time to day 5', () => {
    const carriedTime = '2027-01-15T10:00:00-05:00';
    expect(resolvePlannerDate({ date: null, carriedTime }, NOW_MS)).toMatchObject({
      date: '2027-01-11',
      clampNotice: 'The planner covers 5 days, so this is Mon, Jan 11, not Fri, Jan 15.',
    });
  });

  test('clamps a past carried time to today', () => {
    const carriedTime = '2027-01-05T10:00:00-05:00';
    expect(resolvePlannerDate({ date: null, carriedTime }, NOW_MS)).toMatchObject({
      date: '2027-01-07',
      clampNotice: 'Tue, Jan 5 has passed, so this is today.',
    });
  });

  test('counts today in the UTC offset of the carried time', () => {
    const carriedTime = '2027-01-09T10:00:00-10:00';
    const nowMs = Date.parse('2027-01-08T09:00:00Z');
    expect(resolvePlannerDate({ date: null, carriedTime }, nowMs).today).toBe('2027-01-07');
  });
});

describe('getPlannedTime', () => {
  const DATE = '2027-01-09';
  const buildTime = hour => `${DATE}T${hour}:00:00-05:00`;
  const WINDOW = { startTime: buildTime(13), endTime: buildTime(17), verdict: 'PRIME' };

  test.each([
    ['the start of the window', WINDOW, null, buildTime(13)],
    ['a carried time inside the window', WINDOW, buildTime(15), buildTime(15)],
    ['the start of a window that excludes the carried time', WINDOW, buildTime(10), buildTime(13)],
    ['the carried time without a window', null, buildTime(10), buildTime(10)],
    ['noon with neither', null, null, buildTime(12)],
  ])('returns %s', (_name, bestWindow, carriedTime, expectedTime) => {
    expect(getPlannedTime({ ...buildNetworkSummary(), bestWindow }, DATE, carriedTime)).toBe(
      expectedTime,
    );
  });
});
