import {
  floorToHour,
  getVerdict,
  HOUR_MS,
  isSnowfall,
  SURFACE_STATES,
  VERDICT_MIN_SCORES,
  type Network,
  type Verdict,
} from '@treadcast/common';
import { findOutlookRows, type OutlookRow } from '../db/outlookRows.ts';
import type { Queryable } from '../db/pool.ts';

const RAIN_WARNING_HOURS = 24;
const RAIN_WARNING_MIN_MM = 5;

export interface RainForecast {
  totalMm: number;
  startMs: number;
  endMs: number;
  /** When `RAIN_WARNING_MIN_MM` will have fallen. */
  thresholdTimeMs: number;
  isSnow: boolean;
  /** Whether it falls in both the previous hour and the current one. */
  hasStarted: boolean;
}

/** What the alert rules and texts need to know about a network at `observedAtMs`. */
export interface Outlook {
  network: Pick<Network, 'id' | 'name' | 'timeZone'>;
  observedAtMs: number;
  modelTimeMs: number;
  verdict: Verdict;
  isFrozen: boolean;
  /** The first hour below each verdict. Null if the forecast has none. */
  verdictEndsMs: Record<'RIDEABLE' | 'PRIME', number | null>;
  /** Null if less than `RAIN_WARNING_MIN_MM` is forecast in `RAIN_WARNING_HOURS`. */
  rain: RainForecast | null;
}

function findRainForecast(row: OutlookRow, currentHourMs: number): RainForecast | null {
  let totalMm = 0;
  let snowMm = 0;
  const wetHours: { endMs: number; totalMm: number }[] = [];
  // The value at index 0 fell before the current hour.
  for (let index = 1; index <= RAIN_WARNING_HOURS; index++) {
    const precipMm = row.precipMm[index];
    if (precipMm) {
      // Rounding keeps floating-point error from leaving an exact total below the threshold.
      totalMm = Math.round((totalMm + precipMm) * 1000) / 1000;
      snowMm += isSnowfall(row.tempC[index] ?? Infinity) ? precipMm : 0;
      wetHours.push({ endMs: currentHourMs + index * HOUR_MS, totalMm });
    }
  }
  const thresholdHour = wetHours.find(hour => hour.totalMm >= RAIN_WARNING_MIN_MM);
  if (!thresholdHour) {
    return null;
  }
  return {
    totalMm,
    startMs: wetHours[0]!.endMs - HOUR_MS,
    endMs: wetHours.at(-1)!.endMs,
    thresholdTimeMs: thresholdHour.endMs,
    isSnow: snowMm > totalMm / 2,
    hasStarted: Boolean(row.precipMm[0] && row.precipMm[1]),
  };
}

/** Returns null if the current hour has no estimate. */
export function buildOutlook(row: OutlookRow, nowMs: number): Outlook | null {
  const currentScore = row.score[0] ?? null;
  if (currentScore === null) {
    return null;
  }
  const currentHourMs = floorToHour(nowMs);

  function findEndMs(verdict: Verdict): number | null {
    const minScore = VERDICT_MIN_SCORES[verdict];
    const index = row.score.findIndex(score => score !== null && score < minScore);
    return index === -1 ? null : currentHourMs + index * HOUR_MS;
  }

  return {
    network: { id: row.id, name: row.name, timeZone: row.timeZone },
    observedAtMs: nowMs,
    modelTimeMs: row.modelTime.getTime(),
    verdict: getVerdict(currentScore),
    isFrozen: row.surfaceStateIndex[0] === SURFACE_STATES.indexOf('FROZEN'),
    verdictEndsMs: { RIDEABLE: findEndMs('RIDEABLE'), PRIME: findEndMs('PRIME') },
    rain: findRainForecast(row, currentHourMs),
  };
}

/** Returns outlooks by network id, omitting the networks that have no estimate. */
export async function loadOutlooks(
  database: Queryable,
  networkIds: string[],
  nowMs: number,
): Promise<Map<string, Outlook>> {
  const rows = await findOutlookRows(database, networkIds, nowMs);
  const outlooks = rows.flatMap(row => buildOutlook(row, nowMs) ?? []);
  return new Map(outlooks.map(outlook => [outlook.network.id, outlook]));
}
