import { findNextRideableTime, findRideableEndTime, HOUR_MS, toLocalTime } from '../src/index.ts';

const START_TIME = '2027-01-07T08:00:00-05:00';
const START_MS = Date.parse(START_TIME);

function getTime(hourIndex) {
  return toLocalTime(START_MS + hourIndex * HOUR_MS, START_TIME);
}

/** A null score is an hour with no estimate, which a reading omits. */
function buildPoints(scores, shadedScores = []) {
  return scores
    .map((score, index) => ({
      time: getTime(index),
      score,
      shadedScore: shadedScores[index] ?? null,
    }))
    .filter(point => point.score !== null);
}

describe('findNextRideableTime', () => {
  test.each([
    ['returns the first of 3 hours at 60 or more', [59, 60, 60, 60], 1],
    ['skips a run of 2 hours', [70, 70, 30, 70, 70, 70], 3],
    ['does not join runs across a gap', [70, 70, null, 70, 70, 70], 3],
    ['looks past a gap at the current hour', [null, 70, 70, 70], 1],
  ])('%s', (_name, scores, expectedIndex) => {
    expect(findNextRideableTime(buildPoints(scores), START_MS)).toBe(getTime(expectedIndex));
  });

  test('returns the hour in progress, and no earlier one', () => {
    expect(findNextRideableTime(buildPoints([70, 70, 70, 70]), START_MS + 1.9 * HOUR_MS)).toBe(
      getTime(1),
    );
  });

  test('returns null if the points end before the run is 3 hours long', () => {
    expect(findNextRideableTime(buildPoints([30, 70, 70]), START_MS)).toBeNull();
  });

  test('returns null after the last point', () => {
    expect(findNextRideableTime(buildPoints([70, 70, 70]), START_MS + 3 * HOUR_MS)).toBeNull();
  });

  test('uses shadedScore for shaded ground', () => {
    const points = buildPoints([70, 70, 70, 70], [50, 60, 60, 60]);
    expect(findNextRideableTime(points, START_MS, 'shaded')).toBe(getTime(1));
  });

  test('returns null for shaded ground on a network without the split', () => {
    expect(findNextRideableTime(buildPoints([70, 70, 70]), START_MS, 'shaded')).toBeNull();
  });

  test('counts hours across a change of UTC offset', () => {
    const times = [
      '2027-03-14T01:00:00-05:00',
      '2027-03-14T03:00:00-04:00',
      '2027-03-14T04:00:00-04:00',
    ];
    const points = times.map(time => ({ time, score: 70, shadedScore: null }));
    expect(findNextRideableTime(points, Date.parse(times[0]))).toBe(times[0]);
  });
});

describe('findRideableEndTime', () => {
  test('returns the first hour below 60', () => {
    expect(findRideableEndTime(buildPoints([80, 60, 59, 80, 30]), START_MS)).toBe(getTime(2));
  });

  test('ignores past hours', () => {
    expect(findRideableEndTime(buildPoints([30, 80, 30]), START_MS + 1.5 * HOUR_MS)).toBe(
      getTime(2),
    );
  });

  test.each([
    ['the current hour is not rideable', [30, 80, 30]],
    ['the current hour has no estimate', [null, 80, 30]],
    ['the run lasts to the last point', [80, 80]],
    ['the run ends in a gap', [80, null, 30]],
    ['there are no points', []],
  ])('returns null if %s', (_name, scores) => {
    expect(findRideableEndTime(buildPoints(scores), START_MS)).toBeNull();
  });
});
