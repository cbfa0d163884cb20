import { View } from 'react-native';
import { useTheme } from '../../../styles/theme';
import { useChart } from '../ChartContext';
import { END_MARKER_RATIO } from '../geometry/viewport';
import { ChartLabel } from './ChartLabel';
import { HourAnchor } from './HourAnchor';

export function ForecastEndMarker() {
  const { tw } = useTheme();
  const { series, layout } = useChart();
  const { top } = layout.score;
  const width = layout.plotWidth * END_MARKER_RATIO;
  const height = layout.plotBottom - top;
  return (
    <HourAnchor
      hour={series.range.endHour}
      style={[tw`items-center justify-center bg-outline`, { top, width, height }]}
      testID="chart-forecast-end"
    >
      <View style={[tw`items-center`, { width: height, transform: [{ rotate: '-90deg' }] }]}>
        <ChartLabel color="foreground">Forecast ends</ChartLabel>
      </View>
    </HourAnchor>
  );
}
