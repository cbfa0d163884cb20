import { HOUR_MS, type Coordinates } from '@treadcast/common';
import { getPosition } from 'suncalc';

/** Whether the sun is above the horizon in the middle of the hour that starts at `hourMs`. */
export function isDaylightHour(hourMs: number, { lat, lon }: Coordinates): boolean {
  return getPosition(new Date(hourMs + HOUR_MS / 2), lat, lon).altitude > 0;
}
