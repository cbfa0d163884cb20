import type { ChartLayout } from './layout';
import {
  buildBarPath,
  buildColumnPath,
  buildLinePath,
  buildTopEdgePath,
  listBars,
  listSpanBars,
  type TimeScale,
} from './paths';
import type { ChartSeries } from './series';
import { clampHour, type HourRange, type Viewport } from './viewport';

/** Narrower nights would be stripes that hide the data. */
const MIN_NIGHT_HOUR_WIDTH = 0.6;

/** The SVG path of every mark that moves with `viewport`. It runs on the UI thread for each frame. */
export function buildChartFrame(
  series: ChartSeries,
  layout: ChartLayout,
  viewport: Viewport,
  isShadedVisible: boolean,
) {
  'worklet';
  const { range, spans, forecastStartHour } = series;
  const { score, precipitation, temperature, plotBottom } = layout;
  const scale: TimeScale = {
    startHour: viewport.startHour,
    endHour: viewport.startHour + viewport.spanHours,
    hourWidth: layout.plotWidth / viewport.spanHours,
    originHour: range.startHour,
  };
  const startHour = clampHour(Math.floor(scale.startHour), range);
  const endHour = clampHour(Math.ceil(scale.endHour), range);
  const past = { startHour, endHour: Math.min(endHour, forecastStartHour) };
  // The forecast starts at the same hour when that is off screen, or its dashes would shift in a pan.
  const forecast = { startHour: forecastStartHour, endHour };
  const nights = scale.hourWidth >= MIN_NIGHT_HOUR_WIDTH ? spans.night : [];

  function buildShadedPath(lineRange: HourRange): string {
    return isShadedVisible ? buildLinePath(series.shadedScores, lineRange, scale, score) : '';
  }

  function buildSurfacePath(surfaceSpans: HourRange[]): string {
    return buildTopEdgePath(listSpanBars(surfaceSpans, scale, layout.surfaceY ?? 0));
  }

  return {
    night: buildBarPath(listSpanBars(nights, scale, score.top), plotBottom),
    gap: buildBarPath(listSpanBars(spans.gap, scale, score.top), plotBottom),
    snowCover: buildSurfacePath(spans.snowCover),
    frozen: buildSurfacePath(spans.frozen),
    thawing: buildSurfacePath(spans.thawing),
    rain: buildBarPath(listBars(series.rainMm, scale, precipitation), precipitation.bottom),
    snow: buildColumnPath(listBars(series.snowMm, scale, precipitation), precipitation.bottom),
    temperature: buildLinePath(series.tempC, { startHour, endHour }, scale, temperature),
    shadedPast: buildShadedPath(past),
    shadedForecast: buildShadedPath(forecast),
    scorePast: buildLinePath(series.scores, past, scale, score),
    scoreForecast: buildLinePath(series.scores, forecast, scale, score),
  };
}

export type ChartFrame = ReturnType<typeof buildChartFrame>;
export type PathName = keyof ChartFrame;
