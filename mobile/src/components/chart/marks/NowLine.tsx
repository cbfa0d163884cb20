import { HOUR_MS } from '@treadcast/common';
import { View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { useTheme } from '../../../styles/theme';
import { useChart } from '../ChartContext';
import { ChartPill } from './ChartPill';
import { HourAnchor } from './HourAnchor';

const PILL_WIDTH = 38;

export function NowLine() {
  const { tw, colors } = useTheme();
  const { series, layout } = useChart();
  const hour = useNow() / HOUR_MS;
  const width = PILL_WIDTH * layout.textScale;
  if (hour > series.range.endHour) {
    return null;
  }
  return (
    <HourAnchor
      hour={hour}
      style={[tw`items-center`, { left: -width / 2, height: layout.plotBottom }]}
      testID="chart-now"
    >
      <ChartPill label="Now" backgroundColor={colors.foreground} width={width} />
      <View style={tw`w-px flex-1 bg-foreground`} />
    </HourAnchor>
  );
}
