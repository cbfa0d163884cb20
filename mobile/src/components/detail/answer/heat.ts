import { HOT_TEMP_C, formatDayTime, formatTemperature } from '@treadcast/common';
import type { FormatOptions } from '../../../hooks/useFormatOptions';
import { HOURS_PER_DAY, listEntriesFrom, type Timeline } from '../../../utils/timeline';

/** Names the hottest of the next 24 hours if it is dangerous, which a dry trail's score hides. */
export function describeHeat(timeline: Timeline, options: FormatOptions): string | null {
  const { nowMs, localNow, units, clock } = options;
  const [hottest] = listEntriesFrom(timeline, nowMs)
    .slice(0, HOURS_PER_DAY)
    .flatMap(entry => entry.point ?? [])
    .sort((first, second) => second.tempC - first.tempC);
  if (!hottest || hottest.tempC < HOT_TEMP_C) {
    return null;
  }
  const peak = formatTemperature(hottest.tempC, units);
  return `Dangerous heat, peaking at ${peak} about ${formatDayTime(hottest.time, localNow, clock)}. Ride in the cool hours and carry extra water.`;
}
