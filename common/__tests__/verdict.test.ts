import { getVerdict } from '../src/index.ts';

test.each([
  ['PRIME', 80, 100],
  ['RIDEABLE', 60, 79],
  ['TACKY_CAUTION', 40, 59],
  ['SOFT', 20, 39],
  ['STAY_OFF', 0, 19],
])('%s covers the scores from %i to %i', (verdict, minScore, maxScore) => {
  expect([getVerdict(minScore), getVerdict(maxScore)]).toEqual([verdict, verdict]);
});
