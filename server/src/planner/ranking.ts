import { VERDICTS, type Verdict } from '@treadcast/common';

export interface RankingKey {
  /** Null without a window. */
  windowVerdict: Verdict | null;
  windowHourCount: number;
  /** Of the window, else of the day. Null with no estimate. */
  meanScore: number | null;
  distanceKm: number | null;
}

function getVerdictRank({ windowVerdict }: RankingKey): number {
  return windowVerdict ? VERDICTS.indexOf(windowVerdict) : VERDICTS.length;
}

/** Sorts by the window's verdict, then its length, then the mean score, then the distance. */
export function compareRankingKeys(first: RankingKey, second: RankingKey): number {
  return (
    getVerdictRank(first) - getVerdictRank(second) ||
    second.windowHourCount - first.windowHourCount ||
    (second.meanScore ?? -1) - (first.meanScore ?? -1) ||
    (first.distanceKm ?? 0) - (second.distanceKm ?? 0)
  );
}
