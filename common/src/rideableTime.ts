import type { Point } from './schemas/reading.ts';
import { floorToHour, HOUR_MS, type LocalTime } from './time.ts';
import { isRideable } from './verdict.ts';

export type Exposure = 'exposed' | 'shaded';
type ScoredPoint = Pick<Point, 'time' | 'score' | 'shadedScore'>;

/** A shorter run is too brief to travel to a trail and ride it. */
const MIN_RIDEABLE_HOURS = 3;

/** The first index of `MIN_RIDEABLE_HOURS` consecutive rideable scores. A null score ends a run. */
export function findRideableStartIndex(scores: readonly (number | null)[]): number | null {
  let runLength = 0;
  const endIndex = scores.findIndex(score => {
    runLength = score !== null && isRideable(score) ? runLength + 1 : 0;
    return runLength === MIN_RIDEABLE_HOURS;
  });
  return endIndex === -1 ? null : endIndex - MIN_RIDEABLE_HOURS + 1;
}

/** One element per hour, starting at the hour that contains `nowMs`; undefined in a gap. */
function listHoursFrom(points: readonly ScoredPoint[], nowMs: number): (ScoredPoint | undefined)[] {
  const startMs = floorToHour(nowMs);
  const sparseHours: ScoredPoint[] = [];
  for (const point of points) {
    const hourIndex = (Date.parse(point.time) - startMs) / HOUR_MS;
    if (hourIndex >= 0) {
      sparseHours[hourIndex] = point;
    }
  }
  return Array.from(sparseHours);
}

/**
 * The first hour from which the ground stays rideable for `MIN_RIDEABLE_HOURS`. That is the
 * current hour if it qualifies, and null if `points` hold no such run.
 */
export function findNextRideableTime(
  points: readonly ScoredPoint[],
  nowMs: number,
  exposure: Exposure = 'exposed',
): LocalTime | null {
  const hours = listHoursFrom(points, nowMs);
  const scoreKey = exposure === 'shaded' ? 'shadedScore' : 'score';
  const startIndex = findRideableStartIndex(hours.map(point => point?.[scoreKey] ?? null));
  return startIndex === null ? null : (hours[startIndex]?.time ?? null);
}

/**
 * The first hour below RIDEABLE after the rideable run that contains `nowMs`. Null if that hour
 * is not rideable, or if the run lasts until a gap or the last point, where its end is unknown.
 */
export function findRideableEndTime(
  points: readonly ScoredPoint[],
  nowMs: number,
): LocalTime | null {
  const hours = listHoursFrom(points, nowMs);
  const endIndex = hours.findIndex(point => !point || !isRideable(point.score));
  return endIndex > 0 ? (hours[endIndex]?.time ?? null) : null;
}
