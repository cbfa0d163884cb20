import { HOUR_MS } from '@treadcast/common';
import type { WeatherSource } from './weatherSource.ts';

const STORM_PERIOD_HOURS = 110;
const STORM_DURATION_HOURS = 8;
const MAX_STORM_RATE_MM = 8;

/** A deterministic value in [0, 1) that looks random as `seed` varies. */
function getNoise(seed: number): number {
  const value = Math.sin(seed) * 10_000;
  return value - Math.floor(value);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Each period starts with a storm. Most are light, and a few are downpours. */
function getPrecipitationMm(locationSeed: number, hour: number): number {
  const shiftedHour = hour + Math.floor(getNoise(locationSeed) * STORM_PERIOD_HOURS);
  const stormHour = shiftedHour % STORM_PERIOD_HOURS;
  if (stormHour >= STORM_DURATION_HOURS) {
    return 0;
  }
  const intensity = getNoise(locationSeed + shiftedHour - stormHour) ** 2;
  const envelope = Math.sin((Math.PI * (stormHour + 0.5)) / STORM_DURATION_HOURS) ** 2;
  return roundToTenth(MAX_STORM_RATE_MM * intensity * envelope);
}

/** Deterministic weather with no seasons: storms differ by location, and the north is colder. */
export const generateWeather: WeatherSource = ({ lat, lon }, timeMs) => {
  const hour = timeMs / HOUR_MS;
  const locationSeed = lat * 131 + lon * 173;
  const precipMm = getPrecipitationMm(locationSeed, hour);
  const hourAngle = ((hour + lon / 15 - 12) / 24) * 2 * Math.PI;
  const dailyCycle = Math.cos(hourAngle - Math.PI / 4);
  const weeklyCycle = Math.sin(hour / 35 + lon / 5);
  const noise = getNoise(locationSeed + hour);
  return {
    precipMm,
    tempC: roundToTenth(50 - 0.9 * lat + 5 * dailyCycle + 5 * weeklyCycle + noise),
    humidityPct: precipMm > 0 ? 95 : Math.round(62 - 22 * dailyCycle),
    solarWm2: Math.round(Math.max(0, Math.cos(hourAngle)) * (precipMm > 0 ? 120 : 720)),
    windKph: roundToTenth(8 + 3 * dailyCycle + 6 * noise + precipMm),
    snowDepthM: 0,
  };
};
