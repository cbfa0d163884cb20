export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch, like `Date.now`. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Both bounds are inclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/**
 * An ISO time with a network's UTC offset, such as `2027-01-07T13:00:00-07:00`. Only the server
 * applies time zone rules, because the zone data on phones is often outdated.
 */
export type LocalTime = string;

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function floorToHour(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

/** Returns a Date whose `getUTC*` methods give the wall-clock fields of `time`. */
export function toWallClock(time: LocalTime): Date {
  return new Date(`${time.slice(0, WALL_CLOCK_LENGTH)}Z`);
}

/** Expresses `timeMs` in the UTC offset of `referenceTime`. */
export function toLocalTime(timeMs: number, referenceTime: LocalTime): LocalTime {
  const offsetMs = toWallClock(referenceTime).getTime() - Date.parse(referenceTime);
  const wallClock = new Date(timeMs + offsetMs).toISOString().slice(0, WALL_CLOCK_LENGTH);
  return wallClock + referenceTime.slice(WALL_CLOCK_LENGTH);
}

/** Returns the `YYYY-MM-DD` part of `time`. */
export function getLocalDate(time: LocalTime): string {
  return time.slice(0, DATE_LENGTH);
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
