import { CONDITIONS_FORECAST_HOURS, MAX_SCORE, VERDICT_MIN_SCORES } from '@treadcast/common';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const WIDTH = 80;
const HEIGHT = 36;
const PADDING = 2;

function scaleScore(score: number): number {
  return PADDING + (1 - score / MAX_SCORE) * (HEIGHT - 2 * PADDING);
}

function buildPath(scores: (number | null)[]): string {
  const hourWidth = (WIDTH - 2 * PADDING) / CONDITIONS_FORECAST_HOURS;
  const commands = scores.map((score, index) => {
    if (score === null) {
      return '';
    }
    const command = index === 0 || scores[index - 1] === null ? 'M' : 'L';
    return `${command}${(PADDING + index * hourWidth).toFixed(1)} ${scaleScore(score).toFixed(1)}`;
  });
  return commands.join('');
}

/** The coming hours' scores, over a dotted line at the RIDEABLE threshold. */
export function Sparkline({ scores }: { scores: (number | null)[] }) {
  const { colors } = useTheme();
  const thresholdY = scaleScore(VERDICT_MIN_SCORES.RIDEABLE);
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Line
        x2={WIDTH}
        y1={thresholdY}
        y2={thresholdY}
        stroke={colors.inactive}
        strokeDasharray="2 3"
      />
      <Path
        d={buildPath(scores)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
