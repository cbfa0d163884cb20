import { HOUR_MS, type Coordinates } from '@treadcast/common';
import {
  WEATHER_VARIABLES,
  type WeatherVariable,
} from '@treadcast/server/src/model/weatherSeries.ts';
import type { WeatherRecord } from '@treadcast/server/src/weather/weatherCsv.ts';

/** An absent or null variable is sent as null. */
export type FakeWeatherHour = Partial<Record<WeatherVariable | 'snowDepthM', number | null>>;
export type WeatherSource = (location: Coordinates, timeMs: number) => FakeWeatherHour;

export const DRY_WEATHER = { precipMm: 0, tempC: 20, humidityPct: 60, solarWm2: 200, windKph: 10 };

/** Gives every location the weather of `record`, and nulls outside it. */
export function createReplaySource({ startMs, series }: WeatherRecord): WeatherSource {
  const hours = series.precipMm.map((_, index) =>
    Object.fromEntries(WEATHER_VARIABLES.map(variable => [variable, series[variable][index]])),
  );
  return (_location, timeMs) => hours[(timeMs - startMs) / HOUR_MS] ?? {};
}
