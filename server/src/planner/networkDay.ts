import {
  DAY_MS,
  floorToHour,
  getVerdict,
  HOUR_MS,
  type BestWindow,
  type TimeRange,
  type Verdict,
} from '@treadcast/common';
import type { DayRow } from '../db/dayRows.ts';
import { listZonedHours } from '../time/zonedTime.ts';
import { findBestWindow, getDayMeanScore, type DayHour } from './bestWindow.ts';
import type { RankingKey } from './ranking.ts';

/** The zones of the US and Canada are between 2.5 hours (Newfoundland) and 10 (Hawaii) behind UTC. */
const MIN_UTC_LAG_MS = 2 * HOUR_MS;
const MAX_UTC_LAG_MS = 10 * HOUR_MS;

export interface NetworkDay extends RankingKey {
  dayVerdict: Verdict | null;
  bestWindow: BestWindow | null;
}

/** The hours, from the current one on, that are in `date` or end it in any network's zone. */
export function getDayRange(date: string, nowMs: number): TimeRange {
  const utcMidnightMs = Date.parse(date);
  return {
    startMs: Math.max(utcMidnightMs + MIN_UTC_LAG_MS, floorToHour(nowMs)),
    endMs: utcMidnightMs + DAY_MS + MAX_UTC_LAG_MS,
  };
}

function getDayHour({ score, tempC, isDaylight, precipMm }: DayRow, index: number): DayHour | null {
  const hourScore = score[index] ?? null;
  if (hourScore === null) {
    return null;
  }
  // An hour that has a score has a value in every other array.
  return {
    score: hourScore,
    tempC: tempC[index]!,
    isDaylight: isDaylight[index]!,
    // What falls during an hour is stored at the next one. The hour's own value counts too, so
    // that no window starts at a point that the app shows as rain. A missing value is not dry.
    hasPrecipitation: precipMm[index] !== 0 || precipMm[index + 1] !== 0,
  };
}

/** `row` holds the hours of `range`, and is undefined before the network's first refresh. */
export function planNetworkDay(
  row: DayRow | undefined,
  timeZone: string,
  date: string,
  range: TimeRange,
): NetworkDay {
  const hourCount = (range.endMs - range.startMs) / HOUR_MS + 1;
  const times = listZonedHours(range.startMs, hourCount, timeZone);
  const hours = times.map((time, index) =>
    row && time.startsWith(date) ? getDayHour(row, index) : null,
  );
  const window = findBestWindow(hours);
  if (!window) {
    const meanScore = getDayMeanScore(hours);
    const dayVerdict = meanScore === null ? null : getVerdict(Math.round(meanScore));
    return { dayVerdict, bestWindow: null, windowHourCount: 0, meanScore };
  }
  return {
    dayVerdict: window.verdict,
    bestWindow: {
      startTime: times[window.startIndex]!,
      endTime: times[window.startIndex + window.hourCount]!,
      verdict: window.verdict,
    },
    windowHourCount: window.hourCount,
    meanScore: window.scoreSum / window.hourCount,
  };
}
