import type { WeatherSeries } from '../model/weatherSeries.ts';

/** Parallel arrays with one element per hour. The score arrays are null where there is no estimate. */
export interface HourArrays extends WeatherSeries {
  isDaylight: boolean[];
  score: (number | null)[];
  shadedScore: (number | null)[];
  surfaceStateIndex: (number | null)[];
  rainPenalty: (number | null)[];
  dryingBonus: (number | null)[];
  coldPenalty: (number | null)[];
}
export type HourField = keyof HourArrays;

/** The column of `network_hours` that stores each array. */
export const HOUR_COLUMNS: Record<HourField, string> = {
  precipMm: 'precip_mm',
  tempC: 'temp_c',
  humidityPct: 'humidity_pct',
  solarWm2: 'solar_wm2',
  windKph: 'wind_kph',
  isDaylight: 'is_daylight',
  score: 'score',
  shadedScore: 'shaded_score',
  surfaceStateIndex: 'surface_state_index',
  rainPenalty: 'rain_penalty',
  dryingBonus: 'drying_bonus',
  coldPenalty: 'cold_penalty',
};
export const HOUR_FIELDS = Object.keys(HOUR_COLUMNS) as HourField[];

/** SQL for the array subscript of the hour that contains the timestamp `timeSql`, such as `$1`. */
export function buildHourSubscriptSql(timeSql: string): string {
  return `floor(date_part('epoch', ${timeSql}::timestamptz - start_time) / 3600)::int + 1`;
}

/**
 * SQL that selects `fields` from the hour of `startSql` to that of `endSql`, as far as
 * they are stored. JSON, because pg parses it several times faster than an array literal.
 */
export function buildHourSlicesSql(
  fields: readonly HourField[],
  startSql: string,
  endSql: string,
): string {
  const slice = `[${buildHourSubscriptSql(startSql)} : ${buildHourSubscriptSql(endSql)}]`;
  return fields.map(field => `to_json(${HOUR_COLUMNS[field]}${slice}) AS "${field}"`).join(', ');
}
