import {
  countDaysBetween,
  getLocalDate,
  toLocalTime,
  toWallClock,
  type LocalTime,
} from './time.ts';

export const CLOCK_FORMATS = ['12h', '24h'] as const;
export type ClockFormat = (typeof CLOCK_FORMATS)[number];

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** A weekday alone identifies a date only inside this window of seven days around today. */
const WEEKDAY_WINDOW = { minDayOffset: -1, maxDayOffset: 5 };

/** "3 PM", "8:40 AM" or "14:00". */
export function formatClockTime(time: LocalTime, clock: ClockFormat): string {
  const wallClock = toWallClock(time);
  const hour = wallClock.getUTCHours();
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0');
  if (clock === '24h') {
    return `${String(hour).padStart(2, '0')}:${minutes}`;
  }
  const minuteSuffix = minutes === '00' ? '' : `:${minutes}`;
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Sat", for a `YYYY-MM-DD` date. */
export function formatWeekday(date: string): string {
  return `${WEEKDAY_NAMES[new Date(date).getUTCDay()]}`;
}

/** "Jan 9", for a `YYYY-MM-DD` date. */
export function formatMonthDay(date: string): string {
  const midnight = new Date(date);
  return `${MONTH_NAMES[midnight.getUTCMonth()]} ${midnight.getUTCDate()}`;
}

/** "Sat, Jan 9", for a `YYYY-MM-DD` date. */
export function formatDate(date: string): string {
  return `${formatWeekday(date)}, ${formatMonthDay(date)}`;
}

/** "3 PM today", "Sat 2 PM" or, where a weekday would be ambiguous, "Sat, Jan 16, 2 PM". */
export function formatDayTime(time: LocalTime, localNow: LocalTime, clock: ClockFormat): string {
  const date = getLocalDate(time);
  const dayOffset = countDaysBetween(getLocalDate(localNow), date);
  const clockTime = formatClockTime(time, clock);
  if (dayOffset === 0) {
    return `${clockTime} today`;
  }
  if (dayOffset >= WEEKDAY_WINDOW.minDayOffset && dayOffset <= WEEKDAY_WINDOW.maxDayOffset) {
    return `${formatWeekday(date)} ${clockTime}`;
  }
  return `${formatDate(date)}, ${clockTime}`;
}

/** "8:40 AM" for a `modelTime` of today, and otherwise with its day. */
export function formatModelTime(modelTime: LocalTime, nowMs: number, clock: ClockFormat): string {
  const localNow = toLocalTime(nowMs, modelTime);
  return getLocalDate(modelTime) === getLocalDate(localNow)
    ? formatClockTime(modelTime, clock)
    : formatDayTime(modelTime, localNow, clock);
}
