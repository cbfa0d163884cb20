import type { Conditions } from './schemas/network.ts';
import { floorToHour, HOUR_MS, type LocalTime } from './time.ts';

/** The point of the hour that contains `timeMs`. Undefined in a gap and past the last point. */
export function findPointAt<T extends { time: LocalTime }>(
  points: readonly T[],
  timeMs: number,
): T | undefined {
  const hourMs = floorToHour(timeMs);
  return points.find(point => Date.parse(point.time) === hourMs);
}

/** The index in `forecastScores` of the hour that contains `timeMs`. */
export function getForecastIndex(conditions: Conditions, timeMs: number): number {
  const hourIndex = Math.floor((timeMs - Date.parse(conditions.forecastStartTime)) / HOUR_MS);
  // A device clock that is behind the server's gives a negative index.
  return Math.max(0, hourIndex);
}

/** The score of the hour that contains `timeMs`, so that cached `conditions` advance by themselves. */
export function getScoreAt(conditions: Conditions, timeMs: number): number | null {
  return conditions.forecastScores[getForecastIndex(conditions, timeMs)] ?? null;
}
