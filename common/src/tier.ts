import { floorToHour, HOUR_MS, type TimeRange } from './time.ts';

export type Tier = 'free' | 'pro';

interface TierLimits {
  historyHours: number;
  forecastHours: number;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { historyHours: 240, forecastHours: 72 },
  pro: { historyHours: 720, forecastHours: 240 },
};

export const FREE_WATCH_LIMIT = 1;

/** The hours that `tier` may see, counted from the current hour. */
export function getTierRange(tier: Tier, nowMs: number): TimeRange {
  const currentHourMs = floorToHour(nowMs);
  const { historyHours, forecastHours } = TIER_LIMITS[tier];
  return {
    startMs: currentHourMs - historyHours * HOUR_MS,
    endMs: currentHourMs + forecastHours * HOUR_MS,
  };
}
