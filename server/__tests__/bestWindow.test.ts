import { findBestWindow, getDayMeanScore } from '../src/planner/bestWindow.ts';
import { compareRankingKeys } from '../src/planner/ranking.ts';

const PRIME = { score: 80, tempC: 20, isDaylight: true, hasPrecipitation: false };
const PERFECT = { ...PRIME, score: 100 };
const RIDEABLE = { ...PRIME, score: 60 };
const CAUTION = { ...PRIME, score: 59 };
const DARK = { ...PRIME, isDaylight: false };
const RAIN = { ...PRIME, hasPrecipitation: true };
const HOT = { ...PRIME, tempC: 35 };

test.each([
  ['the longest run', [PRIME, PRIME, CAUTION, PRIME, PRIME, PRIME], ['PRIME', 3, 3]],
  ['the better verdict over the longer run', [RIDEABLE, RIDEABLE, PRIME, PRIME], ['PRIME', 2, 2]],
  ['RIDEABLE around a single PRIME hour', [RIDEABLE, PRIME, RIDEABLE], ['RIDEABLE', 0, 3]],
  ['the higher scores among equal runs', [PRIME, PRIME, RAIN, PERFECT, PRIME], ['PRIME', 3, 2]],
  ['the earlier of identical runs', [PRIME, PRIME, RAIN, PRIME, PRIME], ['PRIME', 0, 2]],
  ['hours under 35 °C', [HOT, HOT, HOT, PRIME, PRIME], ['PRIME', 3, 2]],
  ['hot hours over a worse verdict', [RIDEABLE, RIDEABLE, HOT, HOT], ['PRIME', 2, 2]],
])('the best window is %s', (_name, hours, [verdict, startIndex, hourCount]) => {
  expect(findBestWindow(hours)).toMatchObject({ verdict, startIndex, hourCount });
});

test.each([
  ['below RIDEABLE', CAUTION],
  ['in the dark', DARK],
  ['with rain', RAIN],
  ['with no estimate', null],
])('an hour %s is never part of a window', (_name, hour) => {
  expect(findBestWindow([PRIME, hour, hour, PRIME])).toBeNull();
});

test.each([
  ['counts only daylight', [DARK, DARK, CAUTION, null], 59],
  ['counts the dark when no daylight is left', [DARK], 80],
  ['is null with no estimate', [null], null],
])("the day's mean score %s", (_name, hours, expectedScore) => {
  expect(getDayMeanScore(hours)).toBe(expectedScore);
});

test('the ranking is by verdict, window length and mean score', () => {
  const rankedKeys = [
    { bestWindow: { verdict: 'PRIME' }, windowHourCount: 2, meanScore: 80 },
    { bestWindow: { verdict: 'RIDEABLE' }, windowHourCount: 9, meanScore: 60 },
    { bestWindow: { verdict: 'RIDEABLE' }, windowHourCount: 8, meanScore: 75 },
    { bestWindow: { verdict: 'RIDEABLE' }, windowHourCount: 8, meanScore: 70 },
    { bestWindow: null, windowHourCount: 0, meanScore: 90 },
    { bestWindow: null, windowHourCount: 0, meanScore: 0 },
    { bestWindow: null, windowHourCount: 0, meanScore: null },
  ];
  expect(rankedKeys.toReversed().sort(compareRankingKeys)).toEqual(rankedKeys);
});
