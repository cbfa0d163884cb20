import type { ClockFormat, LocalTime, Units } from '@treadcast/common';
import { useMemo } from 'react';
import { useSettingsStore } from '../stores/settingsStore';
import { toNetworkTime, type Timeline } from '../utils/timeline';
import { useNow } from './useNow';

export interface FormatOptions {
  nowMs: number;
  /** `nowMs` in the network's UTC offset. */
  localNow: LocalTime;
  units: Units;
  clock: ClockFormat;
}

/** The current time, units and clock for formatting the hours of `timeline`. */
export function useFormatOptions(timeline: Timeline): FormatOptions {
  const nowMs = useNow();
  const { units, clock } = useSettingsStore();
  return useMemo(
    () => ({ nowMs, localNow: toNetworkTime(timeline, nowMs), units, clock }),
    [timeline, nowMs, units, clock],
  );
}
