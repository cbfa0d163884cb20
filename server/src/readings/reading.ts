import {
  getVerdict,
  HOUR_MS,
  SURFACE_STATES,
  type Inputs,
  type Network,
  type Point,
  type Reading,
  type TimeRange,
} from '@treadcast/common';
import type { ReadingRow, StoredHours } from '../db/readings.ts';
import { formatZonedTime, listZonedHours } from '../time/zonedTime.ts';

interface ReadingOptions {
  nowMs: number;
  requestedRange: TimeRange;
  weatherSourceName: string;
}

function buildPoints(network: Network, hours: StoredHours, options: ReadingOptions): Point[] {
  const { nowMs, requestedRange } = options;
  const startMs = hours.startTime.getTime();
  const times = listZonedHours(startMs, hours.score.length, network.timeZone);
  const points: Point[] = [];
  hours.score.forEach((score, index) => {
    const timeMs = startMs + index * HOUR_MS;
    if (score === null || timeMs < requestedRange.startMs || timeMs > requestedRange.endMs) {
      return;
    }
    // An hour that has a score has a value in every other array.
    points.push({
      time: times[index]!,
      isForecast: timeMs > nowMs,
      isDaylight: hours.isDaylight[index]!,
      surfaceState: SURFACE_STATES[hours.surfaceStateIndex[index]!]!,
      precipMm: hours.precipMm[index]!,
      verdict: getVerdict(score),
      score,
      exposedScore: network.hasExposureSplit ? score : null,
      shadedScore: network.hasExposureSplit ? hours.shadedScore[index]! : null,
      coldPenalty: hours.coldPenalty[index]!,
      rainPenalty: hours.rainPenalty[index]!,
      dryingBonus: hours.dryingBonus[index]!,
      tempC: hours.tempC[index]!,
      windKph: hours.windKph[index]!,
    });
  });
  return points;
}

/** The total of the `hourCount` hours up to `endIndex`, or null if any of them is missing. */
function sumPrecipitation(
  precipMm: (number | null)[],
  endIndex: number,
  hourCount: number,
): number | null {
  let totalMm = 0;
  for (let index = endIndex - hourCount + 1; index <= endIndex; index++) {
    const hourMm = precipMm[index] ?? null;
    if (hourMm === null) {
      return null;
    }
    totalMm += hourMm;
  }
  return Math.round(totalMm * 10) / 10;
}

function buildInputs(hours: StoredHours | null, options: ReadingOptions): Inputs {
  const index = hours ? Math.floor((options.nowMs - hours.startTime.getTime()) / HOUR_MS) : 0;
  const precipMm = hours?.precipMm ?? [];
  return {
    rain24hMm: sumPrecipitation(precipMm, index, 24),
    rain72hMm: sumPrecipitation(precipMm, index, 72),
    rain7dMm: sumPrecipitation(precipMm, index, 7 * 24),
    tempC: hours?.tempC[index] ?? null,
    humidityPct: hours?.currentHumidityPct ?? null,
    solarWm2: hours?.currentSolarWm2 ?? null,
    windKph: hours?.windKph[index] ?? null,
    sources: [options.weatherSourceName],
  };
}

function findForecastEndTime(hours: StoredHours, timeZone: string): string | null {
  const lastIndex = hours.score.findLastIndex(score => score !== null);
  return lastIndex === -1
    ? null
    : formatZonedTime(hours.startTime.getTime() + lastIndex * HOUR_MS, timeZone);
}

/** `hours` holds the tier's range, which `options.requestedRange` can only narrow. */
export function buildReading({ network, hours }: ReadingRow, options: ReadingOptions): Reading {
  return {
    networkId: network.id,
    network,
    modelTime: hours && formatZonedTime(hours.modelTime.getTime(), network.timeZone),
    fetchedAt: formatZonedTime(options.nowMs, network.timeZone),
    forecastEndsAt: hours && findForecastEndTime(hours, network.timeZone),
    inputs: buildInputs(hours, options),
    hourlyPoints: hours ? buildPoints(network, hours, options) : [],
  };
}
