import { floorToHour, HOUR_MS } from '@treadcast/common';
import type { WeatherHistory } from '../db/weatherHistory.ts';
import {
  interpolateGaps,
  isHourComplete,
  WEATHER_VARIABLES,
  type WeatherSeries,
  type WeatherVariable,
} from '../model/weatherSeries.ts';
import type { LocationWeather } from './forecastResponse.ts';

/** A value forecast further ahead than this is too uncertain to replace a missing one. */
const MAX_SUBSTITUTE_LEAD_HOURS = 48;

function createSeries(getValues: (variable: WeatherVariable) => (number | null)[]): WeatherSeries {
  const entries = WEATHER_VARIABLES.map(variable => [variable, getValues(variable)]);
  return Object.fromEntries(entries);
}

export function sliceSeries(series: WeatherSeries, startIndex: number): WeatherSeries {
  return createSeries(variable => series[variable].slice(startIndex));
}

function getStoredValue(
  history: WeatherHistory | undefined,
  variable: WeatherVariable,
  timeMs: number,
): number | null {
  if (!history || timeMs > history.modelTime.getTime() + MAX_SUBSTITUTE_LEAD_HOURS * HOUR_MS) {
    return null;
  }
  return history[variable][(timeMs - history.startTime.getTime()) / HOUR_MS] ?? null;
}

/**
 * Overwrites `history` with the non-null values of `fetched`, up to the last complete fetched
 * hour, and interpolates short gaps. Returns null if that hour is before the current one.
 */
export function mergeWeather(
  history: WeatherHistory | undefined,
  fetched: LocationWeather,
  nowMs: number,
): { startMs: number; series: WeatherSeries } | null {
  const completeFlags = fetched.series.precipMm.map((_, index) =>
    isHourComplete(fetched.series, index),
  );
  const firstIndex = completeFlags.indexOf(true);
  const endMs = fetched.startMs + completeFlags.lastIndexOf(true) * HOUR_MS;
  if (firstIndex === -1 || endMs < floorToHour(nowMs)) {
    return null;
  }

  // A stored state belongs to the first stored hour. Without one, the model starts as early as it can.
  const storedStartMs = history?.startTime.getTime() ?? Infinity;
  const startMs = history?.initialState
    ? storedStartMs
    : Math.min(storedStartMs, fetched.startMs + firstIndex * HOUR_MS);

  const series = createSeries(variable => {
    const fetchedValues = fetched.series[variable];
    const values: (number | null)[] = [];
    for (let timeMs = startMs; timeMs <= endMs; timeMs += HOUR_MS) {
      const fetchedValue = fetchedValues[(timeMs - fetched.startMs) / HOUR_MS];
      values.push(fetchedValue ?? getStoredValue(history, variable, timeMs));
    }
    return values;
  });
  return { startMs, series: interpolateGaps(series) };
}
