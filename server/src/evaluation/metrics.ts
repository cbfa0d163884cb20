import { MAX_SCORE, VERDICT_MIN_SCORES } from '@treadcast/common';
import type { Observation } from './observations.ts';

export type ScoreKey = 'score' | 'baseScore';

/** A metric is NaN if it needs a wet or a dry observation and there is none. */
export interface Metrics {
  /** The probability that a dry observation scores above a wet one. A tie counts as half. */
  auc: number;
  /** The fraction of wet observations that score RIDEABLE or better. */
  falseRide: number;
  /** The fraction of dry observations that score below RIDEABLE. */
  falseWait: number;
  balancedError: number;
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The number of observations at each integer score. */
function buildHistogram(
  observations: Observation[],
  scoreKey: ScoreKey,
  countKey: 'wetCount' | 'dryCount',
): number[] {
  const counts = new Array<number>(MAX_SCORE + 1).fill(0);
  for (const observation of observations) {
    const score = observation[scoreKey];
    counts[score] = (counts[score] ?? 0) + observation[countKey];
  }
  return counts;
}

function createMetrics(auc: number, falseRide: number, falseWait: number): Metrics {
  return { auc, falseRide, falseWait, balancedError: (falseRide + falseWait) / 2 };
}

export function computeMetrics(observations: Observation[], scoreKey: ScoreKey): Metrics {
  const wetCounts = buildHistogram(observations, scoreKey, 'wetCount');
  const dryCounts = buildHistogram(observations, scoreKey, 'dryCount');
  const wetTotal = getSum(wetCounts);
  const dryTotal = getSum(dryCounts);
  const concordantPairCounts = dryCounts.map(
    (dryCount, score) =>
      dryCount * (getSum(wetCounts.slice(0, score)) + (wetCounts[score] ?? 0) / 2),
  );
  const auc = getSum(concordantPairCounts) / (wetTotal * dryTotal);
  const falseRide = getSum(wetCounts.slice(VERDICT_MIN_SCORES.RIDEABLE)) / wetTotal;
  const falseWait = getSum(dryCounts.slice(0, VERDICT_MIN_SCORES.RIDEABLE)) / dryTotal;
  return createMetrics(auc, falseRide, falseWait);
}

/** The unweighted mean of each metric, over the elements of `metricsList` that define it. */
export function averageMetrics(metricsList: Metrics[]): Metrics {
  const getMean = (key: keyof Metrics) => {
    const values = metricsList.map(metrics => metrics[key]).filter(value => !Number.isNaN(value));
    return getSum(values) / values.length;
  };
  return createMetrics(getMean('auc'), getMean('falseRide'), getMean('falseWait'));
}
