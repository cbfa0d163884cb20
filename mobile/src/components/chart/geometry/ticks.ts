import {
  formatClockTime,
  formatMonthDay,
  formatWeekday,
  getLocalDate,
  HOUR_MS,
  type ClockFormat,
} from '@treadcast/common';
import { HOURS_PER_DAY } from '../../../utils/timeline';
import type { ChartLayout } from './layout';
import type { ChartSeries } from './series';
import { clampHour, type HourRange, type Viewport } from './viewport';

export interface Tick {
  hour: number;
  /** `hour` plus the network's UTC offset. Always an integer. */
  wallClockHour: number;
}

/** The ticks that have a mounted label: those of the viewport, and a margin on each side. */
export interface TickWindow extends HourRange {
  intervalHours: number;
}

export const MIN_TICK_SPACING = 43;

const INTERVALS_HOURS = [1, 2, 3, 6, 12, 24, 48, 72, 120, 168];
const MAX_INTERVAL_HOURS = 336;
/** Noon on Saturday, 1970-01-03. Day ticks are centered in their day, and week ticks on Saturdays. */
const TICK_ORIGIN_HOUR = 60;
/** A daylight saving transition shortens one interval. Below this fraction, labels would collide. */
const MIN_INTERVAL_RATIO = 0.8;
const WINDOW_STEP_TICKS = 6;

/** The shortest interval whose labels don't overlap. */
export function getTickInterval(spanHours: number, layout: ChartLayout): number {
  'worklet';
  const minHours = (MIN_TICK_SPACING * layout.textScale * spanHours) / layout.plotWidth;
  return INTERVALS_HOURS.find(hours => hours >= minHours) ?? MAX_INTERVAL_HOURS;
}

/** Changes only every `WINDOW_STEP_TICKS` ticks, so that a gesture rarely causes a React render. */
export function getTickWindow(viewport: Viewport, layout: ChartLayout): TickWindow {
  'worklet';
  const intervalHours = getTickInterval(viewport.spanHours, layout);
  const stepHours = intervalHours * WINDOW_STEP_TICKS;
  const maxSpanHours = intervalHours * Math.ceil(layout.plotWidth / MIN_TICK_SPACING);
  const startHour = (Math.floor(viewport.startHour / stepHours) - 1) * stepHours;
  return { intervalHours, startHour, endHour: startHour + maxSpanHours + 3 * stepHours };
}

export function isTickOfInterval(wallClockHour: number, intervalHours: number): boolean {
  'worklet';
  return (wallClockHour - TICK_ORIGIN_HOUR) % intervalHours === 0;
}

/** Ticks fall on whole local hours, which lie between the points where the UTC offset is fractional. */
export function listTicks(series: ChartSeries, tickWindow: TickWindow): Tick[] {
  const { range, utcOffsetHours } = series;
  const { intervalHours } = tickWindow;
  const ticks: Tick[] = [];
  const endHour = clampHour(tickWindow.endHour, range);
  for (let hour = clampHour(tickWindow.startHour, range); hour <= endHour; hour++) {
    const offsetHours = utcOffsetHours[hour - range.startHour] ?? 0;
    const wallClockHour = Math.ceil(hour + offsetHours);
    if (isTickOfInterval(wallClockHour, intervalHours)) {
      ticks.push({ hour: wallClockHour - offsetHours, wallClockHour });
    }
  }
  return ticks.filter((tick, index) => {
    const previousHour = ticks[index - 1]?.hour ?? -Infinity;
    return tick.hour - previousHour >= intervalHours * MIN_INTERVAL_RATIO;
  });
}

/** The two lines of a label: "3 PM" and "Sat" for hours, or "Sat" and "Jan 9" for days. */
export function formatTick(
  tick: Tick,
  intervalHours: number,
  clock: ClockFormat,
): [string, string] {
  const time = new Date(tick.wallClockHour * HOUR_MS).toISOString();
  const date = getLocalDate(time);
  return intervalHours < HOURS_PER_DAY
    ? [formatClockTime(time, clock), formatWeekday(date)]
    : [formatWeekday(date), formatMonthDay(date)];
}
