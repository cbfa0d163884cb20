import type { PathProps } from 'react-native-svg';
import { useChartColors } from '../../styles/chartColors';
import { useTheme } from '../../styles/theme';
import type { PathName } from './geometry/frame';
import { SPAN_DASH_PERIOD } from './geometry/paths';

/** With round caps, a dash of this length is a dot. */
const DOT_LENGTH = 0.1;

function buildLineStyle(stroke: string, strokeWidth: number, dashes?: number[]): PathProps {
  return {
    fill: 'none',
    stroke,
    strokeWidth,
    strokeDasharray: dashes,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** The style of each path, in drawing order. Paths of one panel differ in more than color. */
export function usePathStyles(): Record<PathName, PathProps> {
  const { accent, inactive } = useTheme().colors;
  const colors = useChartColors();
  const hatchDashes = [SPAN_DASH_PERIOD / 4, SPAN_DASH_PERIOD / 4];
  return {
    night: { fill: colors.night },
    gap: { fill: inactive, fillOpacity: 0.45 },
    snowCover: buildLineStyle(colors.snow, 5, [DOT_LENGTH, SPAN_DASH_PERIOD - DOT_LENGTH]),
    frozen: { ...buildLineStyle(colors.frozen, 6), strokeLinecap: 'butt' },
    thawing: { ...buildLineStyle(colors.thawing, 11, hatchDashes), strokeLinecap: 'butt' },
    rain: { fill: colors.rain },
    snow: buildLineStyle(colors.snow, 2.2, [DOT_LENGTH, 3.4]),
    temperature: buildLineStyle(colors.temperature, 1.75),
    shadedPast: buildLineStyle(colors.shaded, 1.5),
    shadedForecast: buildLineStyle(colors.shaded, 1.5, [2, 3.5]),
    scorePast: buildLineStyle(accent, 3),
    scoreForecast: buildLineStyle(accent, 3, [4, 5.5]),
  };
}
