import { DRY_WEATHER } from '@treadcast/dev/weather/weatherSource.ts';
import { createInitialState } from '../../src/model/modelState.ts';
import { scoreHours } from '../../src/model/scoreModel.ts';
import { WEATHER_VARIABLES } from '../../src/model/weatherSeries.ts';

export const MODERATE_LOAM = { terrain: 'loam', drainageClass: 'moderate' };
export const SLOW_CLAY = { terrain: 'clay', drainageClass: 'slow' };
export const FAST_SAND = { terrain: 'sand', drainageClass: 'fast' };

export function buildHours(hourCount, overrides = {}) {
  return Array.from({ length: hourCount }, () => ({ ...DRY_WEATHER, ...overrides }));
}

/** Dry days that start at midnight. The low is at 03:00, the high at 15:00 and sunset at 18:00. */
export function buildDays(dayCount, { lowC, highC, peakSolarWm2 = 500 }) {
  return Array.from({ length: dayCount * 24 }, (_, hour) => {
    const getCycle = peakHour => Math.cos(((hour - peakHour) * Math.PI) / 12);
    return {
      ...DRY_WEATHER,
      tempC: (highC + lowC) / 2 + ((highC - lowC) / 2) * getCycle(15),
      humidityPct: 70 - 20 * getCycle(15),
      solarWm2: Math.max(0, peakSolarWm2 * getCycle(12)),
    };
  });
}

/** Spreads `totalMm` over the 4 hours from noon of the first day. */
export function addStorm(hours, totalMm) {
  return hours.map((hour, index) =>
    index >= 12 && index < 16 ? { ...hour, precipMm: totalMm / 4 } : hour,
  );
}

export function toSeries(hours) {
  return Object.fromEntries(WEATHER_VARIABLES.map(name => [name, hours.map(hour => hour[name])]));
}

export function scoreWeather(hours, soil = MODERATE_LOAM, snowDepthM = null) {
  const series = toSeries(hours);
  return scoreHours(series, soil, createInitialState(series, snowDepthM));
}
