import {
  CONDITIONS_FORECAST_HOURS,
  findRideableStartIndex,
  floorToHour,
  getVerdict,
  HOUR_MS,
  SURFACE_STATES,
  type Conditions,
  type NetworkSummary,
} from '@treadcast/common';
import type { SummaryRow } from '../db/networkLists.ts';
import { formatZonedTime } from '../time/zonedTime.ts';

export function buildConditions(row: SummaryRow, nowMs: number): Conditions | null {
  const { network, modelTimeMs, surfaceStateIndex, upcomingScores } = row;
  // The surface state is stored exactly where the hour has an estimate.
  if (modelTimeMs === null || upcomingScores === null || surfaceStateIndex === null) {
    return null;
  }
  const score = upcomingScores[0]!;
  const currentHourMs = floorToHour(nowMs);
  const rideableIndex = findRideableStartIndex(upcomingScores);
  return {
    score,
    verdict: getVerdict(score),
    surfaceState: SURFACE_STATES[surfaceStateIndex]!,
    modelTime: formatZonedTime(modelTimeMs, network.timeZone),
    nextRideableTime:
      rideableIndex === null
        ? null
        : formatZonedTime(currentHourMs + rideableIndex * HOUR_MS, network.timeZone),
    forecastStartTime: formatZonedTime(currentHourMs, network.timeZone),
    forecastScores: upcomingScores.slice(0, CONDITIONS_FORECAST_HOURS),
  };
}

export function buildNetworkSummary(row: SummaryRow, nowMs: number): NetworkSummary {
  return {
    ...row.network,
    distanceKm: row.distanceKm === undefined ? null : Math.round(row.distanceKm * 100) / 100,
    conditions: buildConditions(row, nowMs),
  };
}
