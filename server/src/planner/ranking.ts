import { VERDICTS, type Verdict } from '@treadcast/common';

export interface RankingKey {
  bestWindow: { verdict: Verdict } | null;
  windowHourCount: number;
  /** Of the window, else of the day. Null with no estimate. */
  meanScore: number | null;
}

function getVerdictRank({ bestWindow }: RankingKey): number {
  return bestWindow ? VERDICTS.indexOf(bestWindow.verdict) : VERDICTS.length;
}

/** Sorts best first: by the window's verdict, then its length, then the mean score. */
export function compareRankingKeys(first: RankingKey, second: RankingKey): number {
  return (
    getVerdictRank(first) - getVerdictRank(second) ||
    second.windowHourCount - first.windowHourCount ||
    (second.meanScore ?? -1) - (first.meanScore ?? -1)
  );
}
