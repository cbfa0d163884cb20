import {
  findRideableStartIndex,
  formatDayTime,
  getForecastIndex,
  getScoreAt,
  getVerdict,
  HOUR_MS,
  isRideable,
  toLocalTime,
  type ClockFormat,
  type Conditions,
  type Verdict,
} from '@treadcast/common';

export function getCurrentVerdict(conditions: Conditions | null, nowMs: number): Verdict | null {
  const score = conditions && getScoreAt(conditions, nowMs);
  return score === null ? null : getVerdict(score);
}

/** The scores from the hour that contains `nowMs`, since cached `conditions` start in the past. */
export function listUpcomingScores(conditions: Conditions, nowMs: number): (number | null)[] {
  return conditions.forecastScores.slice(getForecastIndex(conditions, nowMs));
}

/** When the network becomes, or stops being, rideable. Null if `conditions` have run out. */
export function describeOutlook(
  conditions: Conditions,
  nowMs: number,
  clock: ClockFormat,
): string | null {
  const { forecastStartTime, nextRideableTime } = conditions;
  const scores = listUpcomingScores(conditions, nowMs);
  const firstHourMs = Date.parse(forecastStartTime) + getForecastIndex(conditions, nowMs) * HOUR_MS;

  function formatHour(index: number, referenceTime = forecastStartTime): string {
    const time = toLocalTime(firstHourMs + index * HOUR_MS, referenceTime);
    return formatDayTime(time, toLocalTime(nowMs, forecastStartTime), clock);
  }

  if (scores.every(score => score === null)) {
    return null;
  }
  const startIndex = isRideable(scores[0] ?? 0) ? 0 : findRideableStartIndex(scores);
  if (startIndex === null) {
    return 'Not rideable soon';
  }
  if (startIndex > 0) {
    // `nextRideableTime` has the UTC offset that applies after a daylight saving transition.
    return `Rideable from ${formatHour(startIndex, nextRideableTime ?? forecastStartTime)}`;
  }
  const endIndex = scores.findIndex(score => score !== null && !isRideable(score));
  return endIndex === -1 ? 'Good to ride' : `Rideable until ${formatHour(endIndex)}`;
}
