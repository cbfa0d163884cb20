import { addDays, getLocalDate, HOUR_MS, toWallClock, type LocalTime } from '@treadcast/common';

const SATURDAY = 6;

/**
 * In hours from the start of Saturday: from Friday 18:00, until Saturday noon for a roundup that
 * an outage delayed.
 */
const SENDING_PERIOD = { startHour: -6, endHour: 12 };

/** Today on a Saturday, else the next Saturday. */
export function getRoundupDate(localNow: LocalTime): string {
  return addDays(getLocalDate(localNow), SATURDAY - toWallClock(localNow).getUTCDay());
}

/** Negative before that Saturday. */
function getHoursSinceRoundupDate(localNow: LocalTime): number {
  return (toWallClock(localNow).getTime() - Date.parse(getRoundupDate(localNow))) / HOUR_MS;
}

export function isRoundupDue(localNow: LocalTime): boolean {
  const hour = getHoursSinceRoundupDate(localNow);
  return hour >= SENDING_PERIOD.startHour && hour < SENDING_PERIOD.endHour;
}

/** The end of the Saturday of `getRoundupDate`. */
export function getRoundupEndMs(localNow: LocalTime): number {
  return Math.round(Date.parse(localNow) + (24 - getHoursSinceRoundupDate(localNow)) * HOUR_MS);
}
