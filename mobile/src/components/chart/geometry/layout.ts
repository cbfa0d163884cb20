import { MAX_SCORE, MM_PER_INCH, type Units } from '@treadcast/common';
import type { ChartSeries } from './series';
import { clamp } from './viewport';

/** A horizontal strip of the chart, whose `top` shows `maxValue` and `bottom` shows `minValue`. */
export interface Panel {
  top: number;
  bottom: number;
  minValue: number;
  maxValue: number;
}

export interface ChartLayout {
  textScale: number;
  /** The width of the scales, left of the plot. */
  gutterWidth: number;
  plotWidth: number;
  plotBottom: number;
  height: number;
  score: Panel;
  /** The center of the snow, frozen and thawing spans. Null if the reading has none. */
  surfaceY: number | null;
  precipitation: Panel;
  temperature: Panel;
}

interface LayoutOptions {
  width: number;
  fontScale: number;
  units: Units;
}

export const FREEZING_TEMP_C = 0;
export const LABEL_HEIGHT = 14;

/** Larger labels would leave no room for the plot. The readout above it scales in full. */
const MAX_TEXT_SCALE = 1.3;
const GUTTER_WIDTH = 68;
const HEADER_HEIGHT = 26;
const SCORE_HEIGHT = { min: 160, max: 240, widthRatio: 0.46 };
const SURFACE_HEIGHT = 18;
const PRECIPITATION_HEIGHT = 38;
const TEMPERATURE_HEIGHT = 46;
const PANEL_GAP = 14;
const AXIS_HEIGHT = 36;
/** The precipitation scale ends at a multiple of this, so that drizzle never fills the panel. */
const PRECIPITATION_STEP_MM: Record<Units, number> = { metric: 2, imperial: MM_PER_INCH / 10 };

export function getPanelY(panel: Panel, value: number): number {
  'worklet';
  const ratio = (value - panel.minValue) / (panel.maxValue - panel.minValue);
  return panel.bottom - ratio * (panel.bottom - panel.top);
}

/** The scales cover the whole series, so that they hold still during a pan. */
export function buildChartLayout(series: ChartSeries, options: LayoutOptions): ChartLayout {
  const { width, fontScale, units } = options;
  const textScale = clamp(fontScale, 1, MAX_TEXT_SCALE);
  const gap = PANEL_GAP * textScale;

  function buildPanel(top: number, height: number, minValue: number, maxValue: number): Panel {
    return { top, bottom: top + height * textScale, minValue, maxValue };
  }

  const scoreHeight = clamp(width * SCORE_HEIGHT.widthRatio, SCORE_HEIGHT.min, SCORE_HEIGHT.max);
  const score = buildPanel(HEADER_HEIGHT * textScale, scoreHeight, 0, MAX_SCORE);

  const { snowCover, frozen, thawing } = series.spans;
  const hasSurfaceSpans = snowCover.length + frozen.length + thawing.length > 0;
  const surfaceHeight = hasSurfaceSpans ? SURFACE_HEIGHT * textScale : 0;

  const stepMm = PRECIPITATION_STEP_MM[units];
  const maxMm = Math.ceil(Math.max(stepMm, ...series.rainMm, ...series.snowMm) / stepMm) * stepMm;
  const precipitationTop = score.bottom + surfaceHeight + gap;
  const precipitation = buildPanel(precipitationTop, PRECIPITATION_HEIGHT, 0, maxMm);

  const tempsC = series.tempC.map(tempC => tempC ?? FREEZING_TEMP_C);
  const temperature = buildPanel(
    precipitation.bottom + gap,
    TEMPERATURE_HEIGHT,
    Math.min(FREEZING_TEMP_C, ...tempsC),
    Math.max(FREEZING_TEMP_C + 1, ...tempsC),
  );

  const gutterWidth = GUTTER_WIDTH * textScale;
  const plotBottom = temperature.bottom + gap / 2;
  return {
    textScale,
    gutterWidth,
    plotWidth: width - gutterWidth,
    plotBottom,
    height: plotBottom + AXIS_HEIGHT * textScale,
    score,
    surfaceY: hasSurfaceSpans ? score.bottom + (surfaceHeight + gap / 2) / 2 : null,
    precipitation,
    temperature,
  };
}

/** The temperatures to label: freezing, and each extreme whose label stays clear of it. */
export function listTemperatureTicks({ temperature, textScale }: ChartLayout): number[] {
  const freezingY = getPanelY(temperature, FREEZING_TEMP_C);
  const extremes = [temperature.minValue, temperature.maxValue].filter(
    tempC => Math.abs(getPanelY(temperature, tempC) - freezingY) >= LABEL_HEIGHT * textScale,
  );
  return [FREEZING_TEMP_C, ...extremes];
}
