// Worklets capture other worklets when the module loads, so each is declared before its callers.
import { getPanelY, type Panel } from './layout';
import type { HourlyValues } from './series';
import type { HourRange } from './viewport';

/** Maps hours to x for one frame. Its range is the visible one. */
export interface TimeScale extends HourRange {
  hourWidth: number;
  /** The hour of index 0 in the series' arrays. */
  originHour: number;
}

export interface Bar {
  left: number;
  width: number;
  top: number;
}

/** The length of every dash pattern that is applied to a span line divides this. */
export const SPAN_DASH_PERIOD = 8;

const MIN_BUCKET_WIDTH = 2;
/** Bounds the cost of a frame on a wide screen. */
const MAX_BUCKET_COUNT = 160;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.8;
const SNOW_COLUMN_SPACING = 4;

function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 10) / 10;
}

function getX(scale: TimeScale, hour: number): number {
  'worklet';
  return roundCoordinate((hour - scale.startHour) * scale.hourWidth);
}

/** How many hours are drawn as one. Buckets start at multiples of it, so a pan doesn't regroup them. */
function getBucketHours(scale: TimeScale): number {
  'worklet';
  const spanHours = scale.endHour - scale.startHour;
  return Math.ceil(Math.max(MIN_BUCKET_WIDTH / scale.hourWidth, spanHours / MAX_BUCKET_COUNT));
}

/**
 * A line over the integer hours of `range`, broken at null values. Each bucket keeps its minimum
 * and maximum, so no peak is lost at any zoom.
 */
export function buildLinePath(
  values: HourlyValues,
  range: HourRange,
  scale: TimeScale,
  panel: Panel,
): string {
  'worklet';
  const bucketHours = getBucketHours(scale);
  const endIndex = range.endHour - scale.originHour;
  let index = range.startHour - scale.originHour;
  let lastDrawnIndex = -1;
  let path = '';

  function addVertex(command: 'M' | 'L', vertexIndex: number) {
    if (vertexIndex > lastDrawnIndex) {
      const y = roundCoordinate(getPanelY(panel, values[vertexIndex]!));
      path += `${command}${getX(scale, scale.originHour + vertexIndex)} ${y}`;
      lastDrawnIndex = vertexIndex;
    }
  }

  function addBucket() {
    let minIndex = index;
    let maxIndex = index;
    for (index++; index <= endIndex && values[index] !== null && index % bucketHours > 0; index++) {
      minIndex = values[index]! < values[minIndex]! ? index : minIndex;
      maxIndex = values[index]! > values[maxIndex]! ? index : maxIndex;
    }
    addVertex('L', Math.min(minIndex, maxIndex));
    addVertex('L', Math.max(minIndex, maxIndex));
  }

  for (; index <= endIndex; index++) {
    if (values[index] !== null) {
      addVertex('M', index);
      while (index <= endIndex && values[index] !== null) {
        addBucket();
      }
      addVertex('L', index - 1);
    }
  }
  return path;
}

/** One bar per bucket, as tall as its wettest hour. An amount covers the hour before its time. */
export function listBars(amounts: number[], scale: TimeScale, panel: Panel): Bar[] {
  'worklet';
  const bucketHours = getBucketHours(scale);
  const bucketWidth = bucketHours * scale.hourWidth;
  const width = roundCoordinate(Math.max(MIN_BUCKET_WIDTH, bucketWidth * BAR_WIDTH_RATIO));
  const startIndex = Math.floor((scale.startHour - scale.originHour) / bucketHours) * bucketHours;
  const endIndex = Math.ceil(scale.endHour - scale.originHour);
  const bars: Bar[] = [];
  for (let bucketIndex = startIndex; bucketIndex <= endIndex; bucketIndex += bucketHours) {
    let maxAmount = 0;
    for (let index = bucketIndex; index < bucketIndex + bucketHours; index++) {
      const amount = amounts[index] ?? 0;
      maxAmount = amount > maxAmount ? amount : maxAmount;
    }
    if (maxAmount > 0) {
      const left = getX(scale, scale.originHour + bucketIndex - 1) + (bucketWidth - width) / 2;
      const top = Math.min(getPanelY(panel, maxAmount), panel.bottom - MIN_BAR_HEIGHT);
      bars.push({ left: roundCoordinate(left), width, top: roundCoordinate(top) });
    }
  }
  return bars;
}

export function buildBarPath(bars: Bar[], bottom: number): string {
  'worklet';
  const y = roundCoordinate(bottom);
  return bars.map(bar => `M${bar.left} ${y}V${bar.top}h${bar.width}V${y}Z`).join('');
}

/** Fills each bar with vertical lines, which a dotted stroke turns into snowflakes. */
export function buildColumnPath(bars: Bar[], bottom: number): string {
  'worklet';
  const y = roundCoordinate(bottom - MIN_BAR_HEIGHT / 2);
  let path = '';
  for (const bar of bars) {
    const columnCount = Math.max(1, Math.floor(bar.width / SNOW_COLUMN_SPACING));
    for (let column = 0; column < columnCount; column++) {
      const x = roundCoordinate(bar.left + ((column + 0.5) * bar.width) / columnCount);
      path += `M${x} ${y}V${bar.top}`;
    }
  }
  return path;
}

/** The visible spans as bars. One that starts off screen is cut by whole dash periods. */
export function listSpanBars(spans: HourRange[], scale: TimeScale, top: number): Bar[] {
  'worklet';
  return spans
    .filter(span => span.endHour > scale.startHour && span.startHour < scale.endHour)
    .map(span => {
      const startX = getX(scale, span.startHour);
      const left = startX < 0 ? roundCoordinate(startX % SPAN_DASH_PERIOD) : startX;
      const right = getX(scale, Math.min(span.endHour, scale.endHour));
      return { left, width: roundCoordinate(right - left), top: roundCoordinate(top) };
    });
}

export function buildTopEdgePath(bars: Bar[]): string {
  'worklet';
  return bars.map(bar => `M${bar.left} ${bar.top}h${bar.width}`).join('');
}
