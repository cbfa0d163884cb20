import { HOUR_MS, toLocalTime, type LocalTime, type Point } from '@treadcast/common';

export const HOURS_PER_DAY = 24;

export interface TimelineEntry {
  time: LocalTime;
  /** Undefined where the hour has no estimate. */
  point?: Point;
}

/** One entry for each hour from `startHour` to `endHour`, which count from the Unix epoch. */
export interface Timeline {
  startHour: number;
  endHour: number;
  entries: TimelineEntry[];
}

export function toEpochHour(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS);
}

/** Null without points. An hour in a gap takes the UTC offset of the point after the gap. */
export function buildTimeline(points: Point[]): Timeline | null {
  if (!points[0]) {
    return null;
  }
  const startHour = toEpochHour(Date.parse(points[0].time));
  const entries: TimelineEntry[] = [];
  for (const point of points) {
    const pointHour = toEpochHour(Date.parse(point.time));
    for (let hour = startHour + entries.length; hour < pointHour; hour++) {
      entries.push({ time: toLocalTime(hour * HOUR_MS, point.time) });
    }
    entries.push({ time: point.time, point });
  }
  return { startHour, endHour: startHour + entries.length - 1, entries };
}

/** The entry of `hour`, or the first or last entry if `hour` is outside `timeline`. */
export function getNearestEntry(timeline: Timeline, hour: number): TimelineEntry {
  const { startHour, endHour, entries } = timeline;
  return entries[Math.max(0, Math.min(hour, endHour) - startHour)]!;
}

/** Expresses `timeMs` in the network's UTC offset at that time. */
export function toNetworkTime(timeline: Timeline, timeMs: number): LocalTime {
  return toLocalTime(timeMs, getNearestEntry(timeline, toEpochHour(timeMs)).time);
}

/** The entries from the hour that contains `timeMs`. */
export function listEntriesFrom(timeline: Timeline, timeMs: number): TimelineEntry[] {
  return timeline.entries.slice(Math.max(0, toEpochHour(timeMs) - timeline.startHour));
}
