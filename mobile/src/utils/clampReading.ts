import type { Reading, TimeRange } from '@treadcast/common';

/** Removes the points outside `range`, which a reading that was cached on Pro can have. */
export function clampReading(reading: Reading, { startMs, endMs }: TimeRange): Reading {
  const hourlyPoints = reading.hourlyPoints.filter(point => {
    const timeMs = Date.parse(point.time);
    return timeMs >= startMs && timeMs <= endMs;
  });
  const forecastEndsAt = hourlyPoints.at(-1)?.time ?? reading.forecastEndsAt;
  return { ...reading, hourlyPoints, forecastEndsAt };
}
