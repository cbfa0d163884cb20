import type { LocalTime } from '@treadcast/common';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { toEpochHour, type Timeline } from '../../utils/timeline';
import { buildChartSeries } from './geometry/series';
import { clampHour } from './geometry/viewport';
import { useChartViewport } from './useChartViewport';
import { useHourSelection } from './useHourSelection';

/** The chart's data, viewport and selection. It moves to `requestedTime` whenever that changes. */
export function useChartState(timeline: Timeline, nowMs: number, requestedTime?: LocalTime) {
  const series = useMemo(() => buildChartSeries(timeline), [timeline]);
  const currentHour = toEpochHour(nowMs);
  // A missing or invalid `requestedTime` parses to NaN.
  const requestedMs = Date.parse(requestedTime ?? '');
  const requestedHour = Number.isNaN(requestedMs) ? null : toEpochHour(requestedMs);

  const controller = useChartViewport(series.range, requestedHour ?? currentHour);
  const [selectedHour, selection] = useHourSelection(requestedHour);

  /** Selects `hour` and scrolls it into view. Null follows the current hour. */
  function goToHour(hour: number | null) {
    const targetHour = clampHour(hour ?? currentHour, series.range);
    selection.selectHour(hour === null ? null : targetHour);
    controller.showHour(targetHour);
  }

  const handleRequestedHour = useEffectEvent(goToHour);
  useEffect(() => handleRequestedHour(requestedHour), [requestedHour]);

  const cursorHour = clampHour(selectedHour ?? currentHour, series.range);
  return { series, controller, selection, cursorHour, goToHour };
}

export type ChartState = ReturnType<typeof useChartState>;
