// Worklets capture other worklets when the module loads, so each is declared before its callers.

/** Every `hour` in the chart counts from the Unix epoch, so that it survives a refresh. */
export interface HourRange {
  startHour: number;
  endHour: number;
}

export interface Viewport {
  startHour: number;
  spanHours: number;
}

export const MIN_SPAN_HOURS = 12;
/** The fraction of the plot's width that the "Forecast ends" marker fills after the last hour. */
export const END_MARKER_RATIO = 0.09;

const DEFAULT_HISTORY_HOURS = 36;
const DEFAULT_FORECAST_HOURS = 72;
/** An hour that is closer than this fraction of the width to an edge counts as out of view. */
const EDGE_RATIO = 0.05;
const REVEAL_RATIO = 0.3;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampHour(hour: number, range: HourRange): number {
  'worklet';
  return clamp(hour, range.startHour, range.endHour);
}

export function getMaxSpanHours(range: HourRange): number {
  'worklet';
  return Math.max(MIN_SPAN_HOURS, (range.endHour - range.startHour) / (1 - END_MARKER_RATIO));
}

/** The viewport within `range` that is closest to showing `hour` at `ratio` of its width. */
export function anchorViewport(
  hour: number,
  ratio: number,
  requestedSpanHours: number,
  range: HourRange,
): Viewport {
  'worklet';
  const spanHours = clamp(requestedSpanHours, MIN_SPAN_HOURS, getMaxSpanHours(range));
  const maxStartHour = range.endHour - spanHours * (1 - END_MARKER_RATIO);
  return { startHour: clamp(hour - ratio * spanHours, range.startHour, maxStartHour), spanHours };
}

export function getHourAtRatio(viewport: Viewport, ratio: number): number {
  'worklet';
  return viewport.startHour + ratio * viewport.spanHours;
}

export function getRatioAtHour(viewport: Viewport, hour: number): number {
  'worklet';
  return (hour - viewport.startHour) / viewport.spanHours;
}

/** Moves `viewport` only if `hour` is out of view. */
export function revealHour(viewport: Viewport, hour: number, range: HourRange): Viewport {
  'worklet';
  const ratio = getRatioAtHour(viewport, hour);
  const isVisible = ratio >= EDGE_RATIO && ratio <= 1 - EDGE_RATIO;
  return isVisible ? viewport : anchorViewport(hour, REVEAL_RATIO, viewport.spanHours, range);
}

/** Magnifies by `scale` about `hour`, or about the center if `hour` is out of view. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  hour: number,
  range: HourRange,
): Viewport {
  'worklet';
  const hourRatio = getRatioAtHour(viewport, hour);
  const ratio = hourRatio >= 0 && hourRatio <= 1 ? hourRatio : 0.5;
  return anchorViewport(getHourAtRatio(viewport, ratio), ratio, viewport.spanHours / scale, range);
}

/** Shows the recent past of `hour` and the three days after it. */
export function getInitialViewport(hour: number, range: HourRange): Viewport {
  const startHour = hour - DEFAULT_HISTORY_HOURS;
  const spanHours = getMaxSpanHours({ startHour, endHour: hour + DEFAULT_FORECAST_HOURS });
  return anchorViewport(startHour, 0, spanHours, range);
}
