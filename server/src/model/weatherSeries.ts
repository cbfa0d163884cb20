export const WEATHER_VARIABLES = [
  'precipMm',
  'tempC',
  'humidityPct',
  'solarWm2',
  'windKph',
] as const;
export type WeatherVariable = (typeof WEATHER_VARIABLES)[number];

/** Consecutive hours, in arrays of equal length. Null is a missing value. */
export type WeatherSeries = Record<WeatherVariable, (number | null)[]>;

/** `precipMm` fell in the hour before the timestamp, and includes snow water. */
export type WeatherHour = Record<WeatherVariable, number>;

const MAX_INTERPOLATED_HOURS = 3;

function interpolateValues(values: readonly (number | null)[]): (number | null)[] {
  const result = values.slice();
  let gapStart = values.indexOf(null);
  while (gapStart !== -1) {
    let gapEnd = gapStart;
    while (values[gapEnd] === null) {
      gapEnd++;
    }
    const gapLength = gapEnd - gapStart;
    const before = values[gapStart - 1] ?? null;
    const after = values[gapEnd] ?? null;
    if (before !== null && after !== null && gapLength <= MAX_INTERPOLATED_HOURS) {
      for (let offset = 0; offset < gapLength; offset++) {
        result[gapStart + offset] = before + ((after - before) * (offset + 1)) / (gapLength + 1);
      }
    }
    gapStart = values.indexOf(null, gapEnd);
  }
  return result;
}

/** Linearly fills each gap of up to `MAX_INTERPOLATED_HOURS` that has a value on both sides. */
export function interpolateGaps(series: WeatherSeries): WeatherSeries {
  return {
    precipMm: interpolateValues(series.precipMm),
    tempC: interpolateValues(series.tempC),
    humidityPct: interpolateValues(series.humidityPct),
    solarWm2: interpolateValues(series.solarWm2),
    windKph: interpolateValues(series.windKph),
  };
}

export function isHourComplete(series: WeatherSeries, index: number): boolean {
  return (
    series.precipMm[index] !== null &&
    series.tempC[index] !== null &&
    series.humidityPct[index] !== null &&
    series.solarWm2[index] !== null &&
    series.windKph[index] !== null
  );
}

/** The hour at `index`. Missing values default to saturated, dark, still air at `defaultTempC`. */
export function getWeatherHour(
  series: WeatherSeries,
  index: number,
  defaultTempC: number,
): WeatherHour {
  return {
    precipMm: Math.max(0, series.precipMm[index] ?? 0),
    tempC: series.tempC[index] ?? defaultTempC,
    humidityPct: series.humidityPct[index] ?? 100,
    solarWm2: series.solarWm2[index] ?? 0,
    windKph: series.windKph[index] ?? 0,
  };
}
