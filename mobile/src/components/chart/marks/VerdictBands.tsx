import { MAX_SCORE, VERDICT_LABELS, VERDICT_MIN_SCORES, VERDICTS } from '@treadcast/common';
import { View } from 'react-native';
import { useChartColors } from '../../../styles/chartColors';
import { useTheme } from '../../../styles/theme';
import { useChart } from '../ChartContext';
import { getPanelY } from '../geometry/layout';
import { ChartLabel } from './ChartLabel';

/** The bands behind the score. Their labels are in the gutter, where no line crosses them. */
export function VerdictBands() {
  const { tw } = useTheme();
  const { bands } = useChartColors();
  const { score } = useChart().layout;
  return VERDICTS.map((verdict, index) => {
    const betterVerdict = VERDICTS[index - 1];
    const minScore = VERDICT_MIN_SCORES[verdict];
    const topScore = betterVerdict ? VERDICT_MIN_SCORES[betterVerdict] : MAX_SCORE;
    const top = getPanelY(score, topScore);
    const height = getPanelY(score, minScore) - top;
    return (
      <View
        key={verdict}
        style={[
          tw`absolute inset-x-0 justify-center border-b border-surface pl-2`,
          { top, height, backgroundColor: bands[verdict] },
        ]}
      >
        <ChartLabel variant="strong">{VERDICT_LABELS[verdict]}</ChartLabel>
        <ChartLabel style={tw`-mt-0.5`}>
          {minScore}–{betterVerdict ? topScore - 1 : topScore}
        </ChartLabel>
      </View>
    );
  });
}
