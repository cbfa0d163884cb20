import { getFreshness, HOUR_MS } from '../src/index.ts';

const modelTime = '2027-01-07T08:00:00-05:00';

test.each([
  [2.99, 'Fresh'],
  [3, 'Aging'],
  [12, 'Aging'],
  [12.01, 'Stale'],
])('a model time %d hours old is %s', (ageHours, expected) => {
  expect(getFreshness(modelTime, Date.parse(modelTime) + ageHours * HOUR_MS)).toBe(expected);
});
