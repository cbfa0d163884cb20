import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../../styles/theme';
import { useChart } from '../ChartContext';
import { getRatioAtHour } from '../geometry/viewport';

/** A view whose left edge follows `hour` on the UI thread. */
export function HourAnchor({ hour, style, ...viewProps }: ViewProps & { hour: number }) {
  const { tw } = useTheme();
  const { viewport, layout } = useChart();
  const { plotWidth } = layout;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getRatioAtHour(viewport.get(), hour) * plotWidth }],
  }));
  return <Animated.View style={[tw`absolute left-0 top-0`, style, animatedStyle]} {...viewProps} />;
}
