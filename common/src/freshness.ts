import { HOUR_MS, type LocalTime } from './time.ts';

export type Freshness = 'Fresh' | 'Aging' | 'Stale';

const AGING_MIN_HOURS = 3;
const AGING_MAX_HOURS = 12;

export function getFreshness(modelTime: LocalTime, nowMs: number): Freshness {
  const ageHours = (nowMs - Date.parse(modelTime)) / HOUR_MS;
  if (ageHours < AGING_MIN_HOURS) {
    return 'Fresh';
  }
  return ageHours <= AGING_MAX_HOURS ? 'Aging' : 'Stale';
}
