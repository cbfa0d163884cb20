import { averageMetrics, computeMetrics } from '../../src/evaluation/metrics.ts';

function computeFromScores(wetScores, dryScores) {
  const observations = [
    ...wetScores.map(score => ({ score, wetCount: 1, dryCount: 0 })),
    ...dryScores.map(score => ({ score, wetCount: 0, dryCount: 1 })),
  ];
  return computeMetrics(observations, 'score');
}

test('AUC is the fraction of pairs in which the dry observation scores higher', () => {
  expect(computeFromScores([10, 50], [30, 90]).auc).toBe(0.75);
});

test('AUC counts a tie as half', () => {
  expect(computeFromScores([40], [40]).auc).toBe(0.5);
});

test('a wet observation is a false ride from a score of 60', () => {
  expect(computeFromScores([0, 0, 59, 60], [100]).falseRide).toBe(0.25);
});

test('a dry observation is a false wait below a score of 60', () => {
  expect(computeFromScores([0], [59, 60, 100, 100]).falseWait).toBe(0.25);
});

test('balanced error weighs wet and dry equally, whatever their counts', () => {
  expect(computeFromScores([100], [100, 100, 100]).balancedError).toBe(0.5);
});

test('an hour weighs as much as its number of observations', () => {
  const observations = [
    { score: 90, wetCount: 1, dryCount: 11 },
    { score: 10, wetCount: 9, dryCount: 0 },
  ];
  expect(computeMetrics(observations, 'score').falseRide).toBe(0.1);
});

test('the mean over files skips a file that does not define the metric', () => {
  const metricsList = [computeFromScores([0, 100], [100]), computeFromScores([], [100])];
  expect(averageMetrics(metricsList).falseRide).toBe(0.5);
});
