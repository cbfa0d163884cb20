import {
  CONDITIONS_FORECAST_HOURS,
  findNextRideableTime,
  findPointAt,
  HOUR_MS,
  type Conditions,
  type NetworkSummary,
  type Reading,
} from '@treadcast/common';

function buildConditions({ hourlyPoints, modelTime, fetchedAt }: Reading): Conditions | null {
  const currentPoint = findPointAt(hourlyPoints, Date.parse(fetchedAt));
  if (!currentPoint || !modelTime) {
    return null;
  }
  const startMs = Date.parse(currentPoint.time);
  const startIndex = hourlyPoints.indexOf(currentPoint);
  const points = hourlyPoints.slice(startIndex, startIndex + CONDITIONS_FORECAST_HOURS);
  const scoresByTimeMs = new Map(points.map(point => [Date.parse(point.time), point.score]));
  return {
    score: currentPoint.score,
    verdict: currentPoint.verdict,
    surfaceState: currentPoint.surfaceState,
    modelTime,
    nextRideableTime: findNextRideableTime(points, startMs),
    forecastStartTime: currentPoint.time,
    forecastScores: Array.from(
      { length: CONDITIONS_FORECAST_HOURS },
      (_, hourIndex) => scoresByTimeMs.get(startMs + hourIndex * HOUR_MS) ?? null,
    ),
  };
}

/** The list entry for the network of `reading`, as of its `fetchedAt`. */
export function summarizeReading(reading: Reading): NetworkSummary {
  return { ...reading.network, distanceKm: null, conditions: buildConditions(reading) };
}
