import { HOUR_MS, type LocalTime } from '@treadcast/common';
import { LRUCache } from 'lru-cache';
// Node's own zone data is outdated for western Canada; moment-timezone bundles current data.
import moment from 'moment-timezone';

// Formatting is slow, and requests ask for the same few times in the same few zones.
const timeCache = new LRUCache<string, LocalTime>({ max: 50_000 });
const hourListCache = new LRUCache<string, readonly LocalTime[]>({ max: 500 });

export function formatZonedTime(timeMs: number, timeZone: string): LocalTime {
  const key = `${timeZone} ${Math.floor(timeMs / 1000)}`;
  let time = timeCache.get(key);
  if (!time) {
    time = moment.tz(timeMs, timeZone).format('YYYY-MM-DDTHH:mm:ssZ');
    timeCache.set(key, time);
  }
  return time;
}

/** The local times of `hourCount` consecutive hours from `startMs`. */
export function listZonedHours(
  startMs: number,
  hourCount: number,
  timeZone: string,
): readonly LocalTime[] {
  const key = `${timeZone} ${startMs} ${hourCount}`;
  let times = hourListCache.get(key);
  if (!times) {
    times = Array.from({ length: hourCount }, (_, index) =>
      formatZonedTime(startMs + index * HOUR_MS, timeZone),
    );
    hourListCache.set(key, times);
  }
  return times;
}
