import { DAY_MS, HOUR_MS, latitudeSchema, longitudeSchema } from '@treadcast/common';
import { z } from 'zod';
import type { WeatherSource } from './weatherSource.ts';

// The per-request limits of the hosted Open-Meteo service.
const MAX_LOCATIONS = 1000;
const MAX_REQUEST_WEIGHT = 5000;

const VARIABLES = {
  precipitation: { field: 'precipMm', unit: 'mm' },
  temperature_2m: { field: 'tempC', unit: '°C' },
  relative_humidity_2m: { field: 'humidityPct', unit: '%' },
  wind_speed_10m: { field: 'windKph', unit: 'km/h' },
  shortwave_radiation: { field: 'solarWm2', unit: 'W/m²' },
  snow_depth: { field: 'snowDepthM', unit: 'm' },
} as const;
const variableNameSchema = z.enum(Object.keys(VARIABLES) as (keyof typeof VARIABLES)[]);

const listSchema = z.string().transform(text => text.split(','));
const numberListSchema = listSchema.transform(items => items.map(Number));

export const forecastQuerySchema = z
  .strictObject({
    latitude: numberListSchema.pipe(z.array(latitudeSchema).max(MAX_LOCATIONS)),
    longitude: numberListSchema.pipe(z.array(longitudeSchema)),
    hourly: listSchema.pipe(z.array(variableNameSchema)),
    past_days: z.coerce.number().int().min(0).max(92).default(0),
    forecast_days: z.coerce.number().int().min(0).max(16).default(7),
    timeformat: z.literal('unixtime'),
    timezone: z.literal('GMT').optional(),
    models: z.string().optional(),
  })
  .refine(
    query => query.latitude.length === query.longitude.length,
    'latitude and longitude differ in length',
  )
  .refine(query => {
    const dayFactor = Math.max(1, (query.past_days + query.forecast_days) / 14);
    const locationWeight = Math.max(1, (query.hourly.length / 10) * dayFactor);
    return locationWeight * query.latitude.length <= MAX_REQUEST_WEIGHT;
  }, `The request's weight exceeds ${MAX_REQUEST_WEIGHT}`);
export type ForecastQuery = z.infer<typeof forecastQuerySchema>;

export function buildForecastBody(query: ForecastQuery, source: WeatherSource, nowMs: number) {
  const startMs = (Math.floor(nowMs / DAY_MS) - query.past_days) * DAY_MS;
  const hourCount = (query.past_days + query.forecast_days) * 24;
  const timesMs = Array.from({ length: hourCount }, (_, index) => startMs + index * HOUR_MS);

  const locations = query.latitude.map((lat, locationIndex) => {
    const location = { lat, lon: query.longitude[locationIndex]! };
    const hours = timesMs.map(timeMs => source(location, timeMs));
    const units: Record<string, string> = { time: 'unixtime' };
    const hourly: Record<string, (number | null)[]> = {
      time: timesMs.map(timeMs => timeMs / 1000),
    };
    for (const name of query.hourly) {
      const { field, unit } = VARIABLES[name];
      units[name] = unit;
      hourly[name] = hours.map(hour => hour[field] ?? null);
    }
    return {
      latitude: location.lat,
      longitude: location.lon,
      generationtime_ms: 0,
      utc_offset_seconds: 0,
      timezone: 'GMT',
      timezone_abbreviation: 'GMT',
      ...(locationIndex > 0 && { location_id: locationIndex }),
      hourly_units: units,
      hourly,
    };
  });
  return locations.length === 1 ? locations[0] : locations;
}
