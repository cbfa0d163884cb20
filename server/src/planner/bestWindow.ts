import { HOT_TEMP_C, VERDICT_MIN_SCORES, type Verdict } from '@treadcast/common';

const MIN_WINDOW_HOURS = 2;
const WINDOW_VERDICTS = ['PRIME', 'RIDEABLE'] as const;

export interface DayHour {
  score: number;
  tempC: number;
  isDaylight: boolean;
  hasPrecipitation: boolean;
}

/** One element per hour. Null is an hour with no estimate. */
export type DayHours = readonly (DayHour | null)[];

interface HourRun {
  startIndex: number;
  hourCount: number;
  scoreSum: number;
}

export interface RideWindow extends HourRun {
  verdict: Verdict;
}

/** Among runs of equal length, returns the one with the higher scores, and then the earlier. */
function findLongestRun(hours: DayHours, isEligible: (hour: DayHour) => boolean): HourRun {
  let longestRun: HourRun = { startIndex: 0, hourCount: 0, scoreSum: 0 };
  let run = longestRun;
  hours.forEach((hour, index) => {
    if (!hour || !isEligible(hour)) {
      run = { startIndex: index + 1, hourCount: 0, scoreSum: 0 };
      return;
    }
    run = {
      startIndex: run.startIndex,
      hourCount: run.hourCount + 1,
      scoreSum: run.scoreSum + hour.score,
    };
    if ((run.hourCount - longestRun.hourCount || run.scoreSum - longestRun.scoreSum) > 0) {
      longestRun = run;
    }
  });
  return longestRun;
}

/**
 * The longest run of at least `MIN_WINDOW_HOURS` dry daylight hours, at the best verdict that has
 * one. At that verdict, a run below `HOT_TEMP_C` is preferred to a longer one that reaches it.
 */
export function findBestWindow(hours: DayHours): RideWindow | null {
  for (const verdict of WINDOW_VERDICTS) {
    for (const tempLimitC of [HOT_TEMP_C, Infinity]) {
      const run = findLongestRun(
        hours,
        hour =>
          hour.isDaylight &&
          !hour.hasPrecipitation &&
          hour.score >= VERDICT_MIN_SCORES[verdict] &&
          hour.tempC < tempLimitC,
      );
      if (run.hourCount >= MIN_WINDOW_HOURS) {
        return { verdict, ...run };
      }
    }
  }
  return null;
}

/**
 * The mean score of the daylight hours, because a frozen night would hide a muddy day. Without
 * daylight it is the mean of all hours, and null if none has an estimate.
 */
export function getDayMeanScore(hours: DayHours): number | null {
  const scoredHours = hours.filter(hour => hour !== null);
  const daylightHours = scoredHours.filter(hour => hour.isDaylight);
  const countedHours = daylightHours.length > 0 ? daylightHours : scoredHours;
  if (countedHours.length === 0) {
    return null;
  }
  return countedHours.reduce((sum, hour) => sum + hour.score, 0) / countedHours.length;
}
