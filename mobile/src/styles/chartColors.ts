import type { Verdict } from '@treadcast/common';
import { useTheme } from './theme';

const LIGHT_CHART_COLORS = {
  bands: {
    PRIME: '#D5F2E7',
    RIDEABLE: '#E6F4D5',
    TACKY_CAUTION: '#FCF2CF',
    SOFT: '#FDE5D2',
    STAY_OFF: '#FBDCDC',
  } satisfies Record<Verdict, string>,
  night: '#1E2A5A12',
  shaded: '#6D28D9',
  rain: '#1D63D8',
  snow: '#5B5FC7',
  frozen: '#0E7FA8',
  thawing: '#92400E',
  temperature: '#C2410C',
};
export type ChartColors = typeof LIGHT_CHART_COLORS;

const DARK_CHART_COLORS: ChartColors = {
  bands: {
    PRIME: '#153B34',
    RIDEABLE: '#263A20',
    TACKY_CAUTION: '#3B361C',
    SOFT: '#402D1E',
    STAY_OFF: '#402326',
  },
  night: '#00000038',
  shaded: '#C4B5FD',
  rain: '#6AAEFF',
  snow: '#E8ECFF',
  frozen: '#7DD3FC',
  thawing: '#F5B759',
  temperature: '#FB9A55',
};

export function useChartColors(): ChartColors {
  return useTheme().isDark ? DARK_CHART_COLORS : LIGHT_CHART_COLORS;
}
