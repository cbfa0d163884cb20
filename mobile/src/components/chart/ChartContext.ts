import { createContext, use } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { ChartLayout } from './geometry/layout';
import type { ChartSeries } from './geometry/series';
import type { Viewport } from './geometry/viewport';

interface ChartContextValue {
  series: ChartSeries;
  layout: ChartLayout;
  viewport: DerivedValue<Viewport>;
}

export const ChartContext = createContext<ChartContextValue | null>(null);

export function useChart(): ChartContextValue {
  const chart = use(ChartContext);
  if (!chart) {
    throw new Error('useChart must be called inside ChartCanvas');
  }
  return chart;
}
