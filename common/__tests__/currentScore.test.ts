import { findPointAt, getScoreAt, HOUR_MS } from '../src/index.ts';

const startTime = '2027-01-07T08:00:00-05:00';
const startMs = Date.parse(startTime);
const points = [{ time: startTime }, { time: '2027-01-07T10:00:00-05:00' }];
const conditions = { forecastStartTime: startTime, forecastScores: [40, 45] };

test('findPointAt returns the point of the hour in progress', () => {
  expect(findPointAt(points, startMs + 0.9 * HOUR_MS)).toBe(points[0]);
});

test('findPointAt returns nothing in a gap', () => {
  expect(findPointAt(points, startMs + HOUR_MS)).toBeUndefined();
});

test('getScoreAt advances with the clock', () => {
  expect(getScoreAt(conditions, startMs + HOUR_MS)).toBe(45);
});

test('getScoreAt returns null past the last forecast score', () => {
  expect(getScoreAt(conditions, startMs + 2 * HOUR_MS)).toBeNull();
});
