import { getPanelY, type ChartLayout, type Panel } from './layout';
import type { ChartSeries, HourlyValues } from './series';

export const PILL_HEIGHT = 18;

/** The y of each element on the cursor at `hour`. Null where the hour has no such value. */
export function buildCursorPositions(series: ChartSeries, layout: ChartLayout, hour: number) {
  'worklet';
  function getY(values: HourlyValues, panel: Panel): number | null {
    const value = values[hour - series.range.startHour] ?? null;
    return value === null ? null : getPanelY(panel, value);
  }

  const score = getY(series.scores, layout.score);
  const shaded = getY(series.shadedScores, layout.score);
  const temperature = getY(series.tempC, layout.temperature);
  if (score === null || shaded === null) {
    return { score, shaded, temperature, exposedLabel: null, shadedLabel: null };
  }
  const spacing = (PILL_HEIGHT + 2) * layout.textScale;
  const hasRoomAbove = score - 1.5 * spacing >= layout.score.top;
  const hasRoomBetween = shaded - score >= 2 * spacing;
  const labelBelow = (hasRoomBetween ? score : shaded) + spacing;
  const exposedLabel = hasRoomAbove ? score - spacing : labelBelow;
  const shadedLabel = Math.max(shaded, exposedLabel) + spacing;
  return { score, shaded, temperature, exposedLabel, shadedLabel };
}

export type CursorPositions = ReturnType<typeof buildCursorPositions>;
