import { HOUR_MS, isSnowfall, toWallClock, type Point, type SurfaceState } from '@treadcast/common';
import type { Timeline } from '../../../utils/timeline';
import type { HourRange } from './viewport';

/** One value per hour from `range.startHour`; null where the hour has no estimate. */
export type HourlyValues = (number | null)[];

/** The numbers that the UI thread draws from. It is copied there once per reading. */
export interface ChartSeries {
  range: HourRange;
  /** The last hour that was in the past when the reading was fetched. */
  forecastStartHour: number;
  utcOffsetHours: number[];
  scores: HourlyValues;
  shadedScores: HourlyValues;
  tempC: HourlyValues;
  rainMm: number[];
  snowMm: number[];
  spans: Record<'night' | 'gap' | 'snowCover' | 'frozen' | 'thawing', HourRange[]>;
}

function listSpans(timeline: Timeline, isIncluded: (point?: Point) => boolean): HourRange[] {
  const spans: HourRange[] = [];
  // The last point starts an hour that lies past the end of the chart.
  timeline.entries.slice(0, -1).forEach(({ point }, index) => {
    if (!isIncluded(point)) {
      return;
    }
    const hour = timeline.startHour + index;
    const lastSpan = spans.at(-1);
    if (lastSpan?.endHour === hour) {
      lastSpan.endHour = hour + 1;
    } else {
      spans.push({ startHour: hour, endHour: hour + 1 });
    }
  });
  return spans;
}

export function buildChartSeries(timeline: Timeline): ChartSeries {
  const { startHour, endHour, entries } = timeline;
  const points = entries.map(entry => entry.point);
  const forecastIndex = points.findIndex(point => point?.isForecast);

  function listSurfaceSpans(surfaceState: SurfaceState): HourRange[] {
    return listSpans(timeline, point => point?.surfaceState === surfaceState);
  }

  return {
    range: { startHour, endHour },
    forecastStartHour: forecastIndex === -1 ? endHour : startHour + Math.max(0, forecastIndex - 1),
    utcOffsetHours: entries.map(
      ({ time }, index) => toWallClock(time).getTime() / HOUR_MS - (startHour + index),
    ),
    scores: points.map(point => point?.score ?? null),
    shadedScores: points.map(point => point?.shadedScore ?? null),
    tempC: points.map(point => point?.tempC ?? null),
    rainMm: points.map(point => (point && !isSnowfall(point.tempC) ? point.precipMm : 0)),
    snowMm: points.map(point => (point && isSnowfall(point.tempC) ? point.precipMm : 0)),
    spans: {
      night: listSpans(timeline, point => point?.isDaylight === false),
      gap: listSpans(timeline, point => !point),
      snowCover: listSurfaceSpans('SNOW_COVERED'),
      frozen: listSurfaceSpans('FROZEN'),
      thawing: listSurfaceSpans('THAWING'),
    },
  };
}
