import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSettingsStore } from '../../../stores/settingsStore';
import { useTheme } from '../../../styles/theme';
import { useChart } from '../ChartContext';
import {
  formatTick,
  getTickInterval,
  getTickWindow,
  isTickOfInterval,
  listTicks,
  MIN_TICK_SPACING,
  type Tick,
  type TickWindow,
} from '../geometry/ticks';
import { getRatioAtHour } from '../geometry/viewport';
import { ChartLabel } from './ChartLabel';

function TickLabel({ hour, wallClockHour, intervalHours }: Tick & { intervalHours: number }) {
  const { tw } = useTheme();
  const clock = useSettingsStore(settings => settings.clock);
  const { viewport, layout } = useChart();
  const width = MIN_TICK_SPACING * layout.textScale;
  const [title, subtitle] = formatTick({ hour, wallClockHour }, intervalHours, clock);

  const animatedStyle = useAnimatedStyle(() => {
    const x = getRatioAtHour(viewport.get(), hour) * layout.plotWidth;
    // In a pinch, the interval changes some frames before React replaces the labels.
    const currentInterval = getTickInterval(viewport.get().spanHours, layout);
    const isVisible =
      x >= 0 &&
      x <= layout.plotWidth - width / 2 &&
      isTickOfInterval(wallClockHour, currentInterval);
    return { opacity: isVisible ? 1 : 0, transform: [{ translateX: isVisible ? x : 0 }] };
  });

  return (
    <Animated.View
      style={[
        tw`absolute items-center`,
        { top: layout.plotBottom, left: layout.gutterWidth - width / 2, width },
        animatedStyle,
      ]}
      testID="chart-tick"
    >
      <View style={tw`h-1 w-px bg-inactive`} />
      <ChartLabel variant="strong">{title}</ChartLabel>
      <ChartLabel>{subtitle}</ChartLabel>
    </Animated.View>
  );
}

/** React mounts the labels of a window around the viewport, and the UI thread moves them. */
export function TimeAxis() {
  const { series, layout, viewport } = useChart();
  const [tickWindow, setTickWindow] = useState<TickWindow | null>(null);

  useAnimatedReaction(
    () => getTickWindow(viewport.get(), layout),
    (current, previous) => {
      if (
        current.startHour !== previous?.startHour ||
        current.endHour !== previous.endHour ||
        current.intervalHours !== previous.intervalHours
      ) {
        scheduleOnRN(setTickWindow, current);
      }
    },
  );

  return (
    tickWindow &&
    listTicks(series, tickWindow).map(tick => (
      <TickLabel key={tick.hour} {...tick} intervalHours={tickWindow.intervalHours} />
    ))
  );
}
