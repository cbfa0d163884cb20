import {
  clampPlannerDate,
  formatClockTime,
  formatDate,
  getLocalDate,
  MINUTE_MS,
  PLANNER_DAY_COUNT,
  toLocalTime,
  type BestWindow,
  type ClockFormat,
  type LocalTime,
  type PlannedNetwork,
} from '@treadcast/common';
import type { PlannerSelection } from '../stores/plannerStore';

interface PlannerDate {
  today: string;
  date: string;
  /** Tells the user that the date of `carriedTime` was outside the planner's range. */
  clampNotice: string | null;
}

function getDeviceDate(nowMs: number): string {
  const offsetMs = new Date(nowMs).getTimezoneOffset() * MINUTE_MS;
  return getLocalDate(new Date(nowMs - offsetMs).toISOString());
}

function describeClamping(requestedDate: string, date: string): string | null {
  if (requestedDate === date) {
    return null;
  }
  return requestedDate < date
    ? `${formatDate(requestedDate)} has passed, so this is today.`
    : `The planner covers ${PLANNER_DAY_COUNT} days, so this is ${formatDate(date)}, not ${formatDate(requestedDate)}.`;
}

export function resolvePlannerDate(
  { date: selectedDate, carriedTime }: Pick<PlannerSelection, 'date' | 'carriedTime'>,
  nowMs: number,
): PlannerDate {
  const today = carriedTime ? getLocalDate(toLocalTime(nowMs, carriedTime)) : getDeviceDate(nowMs);
  const requestedDate = selectedDate ?? (carriedTime ? getLocalDate(carriedTime) : today);
  const date = clampPlannerDate(requestedDate, today);
  return { today, date, clampNotice: describeClamping(requestedDate, date) };
}

export function formatBestWindow(bestWindow: BestWindow | null, clock: ClockFormat): string {
  if (!bestWindow) {
    return 'No good window';
  }
  return `Best ${formatClockTime(bestWindow.startTime, clock)} to ${formatClockTime(bestWindow.endTime, clock)}`;
}

function isInWindow(time: LocalTime, { startTime, endTime }: BestWindow): boolean {
  return Date.parse(time) >= Date.parse(startTime) && Date.parse(time) < Date.parse(endTime);
}

/**
 * The hour at which a planned network opens: `carriedTime` unless the best window excludes it,
 * else the start of the best window, else noon on `date`.
 */
export function getPlannedTime(
  { bestWindow, conditions }: PlannedNetwork,
  date: string,
  carriedTime: LocalTime | null,
): LocalTime | undefined {
  if (bestWindow) {
    return carriedTime && isInWindow(carriedTime, bestWindow) ? carriedTime : bestWindow.startTime;
  }
  if (carriedTime && getLocalDate(carriedTime) === date) {
    return carriedTime;
  }
  const noon = `${date}T12:00:00`;
  const utcOffset = conditions?.forecastStartTime.slice(noon.length);
  return utcOffset && noon + utcOffset;
}
