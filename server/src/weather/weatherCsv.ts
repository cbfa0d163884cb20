import { HOUR_MS } from '@treadcast/common';
import { z } from 'zod';
import { allowEmptyCells, decimalSchema, readCsv, type CsvRow } from '../csv/readCsv.ts';
import type { WeatherSeries } from '../model/weatherSeries.ts';

export interface WeatherRecord {
  /** The time of index 0 of `series`. */
  startMs: number;
  series: WeatherSeries;
}

/** About 57 years. Bounds the memory that one mistyped year can allocate. */
const MAX_HOUR_COUNT = 500_000;

/** The range rejects missing-value codes such as -9999. */
function createMeasurementSchema(min: number, max: number) {
  const message = `expected a number from ${min} to ${max}`;
  return allowEmptyCells(decimalSchema.pipe(z.number().min(min, message).max(max, message)));
}

/** Rewrites the forms that pandas, psql and strftime print, such as `2026-10-04 09:00-04`. */
function normalizeTime(cell: string): string {
  return cell
    .replace(/[T ](\d\d:\d\d)(:\d\d)?/, (_match, clock, seconds = ':00') => `T${clock}${seconds}`)
    .replace(/([+-]\d\d)(\d\d)?$/, (_match, hours, minutes = '00') => `${hours}:${minutes}`);
}

const isoTimeSchema = z.iso.datetime({
  offset: true,
  error: 'expected an ISO time with an offset, such as 2026-10-04T13:00:00Z',
});

export const weatherRowSchema = z.object({
  time: z.string().transform(normalizeTime).pipe(isoTimeSchema).transform(Date.parse),
  precip_mm: createMeasurementSchema(0, 500),
  temp_c: createMeasurementSchema(-90, 60),
  // Real sensors read slightly over 100% in fog, and slightly under 0 W/m² at night.
  humidity_pct: createMeasurementSchema(0, 110),
  solar_wm2: createMeasurementSchema(-50, 2000),
  wind_kph: createMeasurementSchema(0, 500),
});
type WeatherRow = z.output<typeof weatherRowSchema>;

/** Converts the `rows` read from `path` to consecutive hours. A skipped hour is null. */
export function toWeatherRecord(path: string, rows: CsvRow<WeatherRow>[]): WeatherRecord {
  const startMs = rows[0]?.row.time ?? 0;
  const sparseRows: (WeatherRow | undefined)[] = [];
  for (const { line, row } of rows) {
    const hourIndex = (row.time - startMs) / HOUR_MS;
    const location = `${path}: line ${line}, column time`;
    if (!Number.isInteger(hourIndex)) {
      throw new Error(`${location}: expected a whole number of hours after the first row`);
    }
    if (hourIndex < sparseRows.length) {
      throw new Error(`${location}: expected a later hour than the previous row`);
    }
    if (hourIndex >= MAX_HOUR_COUNT) {
      throw new Error(`${location}: the file exceeds the limit of ${MAX_HOUR_COUNT} hours`);
    }
    sparseRows[hourIndex] = row;
  }
  const hourRows = Array.from(sparseRows);

  function getColumn(name: keyof WeatherRow): (number | null)[] {
    const values = hourRows.map(row => row?.[name] ?? null);
    if (values.every(value => value === null)) {
      throw new Error(`${path}: column ${name}: every cell is empty`);
    }
    return values;
  }

  return {
    startMs,
    series: {
      precipMm: getColumn('precip_mm'),
      tempC: getColumn('temp_c'),
      humidityPct: getColumn('humidity_pct'),
      solarWm2: getColumn('solar_wm2'),
      windKph: getColumn('wind_kph'),
    },
  };
}

/** Reads hourly weather. An empty cell or a skipped hour is null. */
export async function readWeatherCsv(path: string): Promise<WeatherRecord> {
  return toWeatherRecord(path, await readCsv(path, weatherRowSchema));
}
