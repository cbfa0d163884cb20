import { HOUR_MS } from '@treadcast/common';
import { z } from 'zod';
import type { WeatherSeries } from '../model/weatherSeries.ts';

export interface LocationWeather {
  startMs: number;
  series: WeatherSeries;
  /** Empty if the weather API has no snow depth for the location. */
  snowDepthM: (number | null)[];
}

const valuesSchema = z.array(z.number().nullable());

function areConsecutiveHours(unixTimes: number[]): boolean {
  const firstHour = Math.floor((unixTimes[0] ?? 0) / 3600);
  return unixTimes.every((unixTime, index) => unixTime * 1000 === (firstHour + index) * HOUR_MS);
}

const variablesSchema = z.object({
  precipitation: valuesSchema,
  temperature_2m: valuesSchema,
  relative_humidity_2m: valuesSchema,
  wind_speed_10m: valuesSchema,
  shortwave_radiation: valuesSchema,
  snow_depth: valuesSchema.optional(),
});

export const HOURLY_VARIABLE_NAMES = variablesSchema.keyof().options;

const locationSchema = z.object({
  hourly_units: z.object({
    precipitation: z.literal('mm'),
    temperature_2m: z.literal('°C'),
    relative_humidity_2m: z.literal('%'),
    wind_speed_10m: z.literal('km/h'),
    shortwave_radiation: z.literal('W/m²'),
    snow_depth: z.string().optional(),
  }),
  hourly: variablesSchema
    .extend({
      time: z.array(z.number()).min(1).refine(areConsecutiveHours, 'must be consecutive hours'),
    })
    .refine(
      hourly => Object.values(hourly).every(values => values.length === hourly.time.length),
      'must have arrays of equal length',
    ),
});

/** Returns the locations in request order. One location arrives as an object, several as an array. */
export function parseForecastResponse(body: unknown, locationCount: number): LocationWeather[] {
  const result = z.array(locationSchema).length(locationCount).safeParse([body].flat());
  if (!result.success) {
    const issue = result.error.issues[0];
    throw new Error(
      `invalid response at ${issue?.path.join('.') || 'top level'}: ${issue?.message}`,
    );
  }
  return result.data.map(({ hourly, hourly_units: units }) => ({
    startMs: hourly.time[0]! * 1000,
    series: {
      precipMm: hourly.precipitation,
      tempC: hourly.temperature_2m,
      humidityPct: hourly.relative_humidity_2m,
      solarWm2: hourly.shortwave_radiation,
      windKph: hourly.wind_speed_10m,
    },
    snowDepthM: units.snow_depth === 'm' ? (hourly.snow_depth ?? []) : [],
  }));
}
