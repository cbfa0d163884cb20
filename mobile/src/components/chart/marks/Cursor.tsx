import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useNow } from '../../../hooks/useNow';
import { useChartColors } from '../../../styles/chartColors';
import { useTheme } from '../../../styles/theme';
import { toEpochHour } from '../../../utils/timeline';
import { useChart } from '../ChartContext';
import { buildCursorPositions, PILL_HEIGHT, type CursorPositions } from '../geometry/cursor';
import { clamp, clampHour, END_MARKER_RATIO, getRatioAtHour } from '../geometry/viewport';
import { ChartPill } from './ChartPill';

const PILL_WIDTH = 56;

interface CursorItemProps {
  x: DerivedValue<number>;
  positions: DerivedValue<CursorPositions>;
  name: keyof CursorPositions;
  /** A label stays inside the plot, and clear of the end marker. */
  isLabel?: boolean;
  children: ReactNode;
}

/** Centers `children` on one of the cursor's positions. */
function CursorItem({ x, positions, name, isLabel = false, children }: CursorItemProps) {
  const { tw } = useTheme();
  const { plotWidth, textScale } = useChart().layout;
  const width = PILL_WIDTH * textScale;
  const height = PILL_HEIGHT * textScale;
  const minX = isLabel ? width / 2 : 0;
  const maxX = isLabel ? plotWidth * (1 - END_MARKER_RATIO) - width / 2 : plotWidth;
  const animatedStyle = useAnimatedStyle(() => {
    const y = positions.get()[name];
    const isVisible = y !== null && Math.round(x.get()) >= 0 && x.get() <= plotWidth;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: clamp(x.get(), minX, maxX) }, { translateY: y ?? 0 }],
    };
  });
  const frame = { left: -width / 2, top: -height / 2, width, height };
  return (
    <Animated.View style={[tw`absolute items-center justify-center`, frame, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

function Dot({ size, color }: { size: number; color: string }) {
  const { tw } = useTheme();
  const style = { width: size, height: size, backgroundColor: color };
  return <View style={[tw`rounded-full border-2 border-surface`, style]} />;
}

interface CursorProps {
  selectedHour: SharedValue<number | null>;
  isShadedVisible: boolean;
}

/** Marks the selected hour, or else the current one, on each line. */
export function Cursor({ selectedHour, isShadedVisible }: CursorProps) {
  const { tw, colors } = useTheme();
  const chartColors = useChartColors();
  const { series, layout, viewport } = useChart();
  const { range } = series;
  const currentHour = toEpochHour(useNow());

  const hour = useDerivedValue(() => clampHour(selectedHour.get() ?? currentHour, range));
  const x = useDerivedValue(() => getRatioAtHour(viewport.get(), hour.get()) * layout.plotWidth);
  const positions = useDerivedValue(() => buildCursorPositions(series, layout, hour.get()));
  const lineStyle = useAnimatedStyle(() => ({
    opacity: selectedHour.get() === null ? 0 : 1,
    transform: [{ translateX: x.get() }],
  }));

  const lineFrame = { top: layout.score.top, height: layout.plotBottom - layout.score.top };
  const pillWidth = PILL_WIDTH * layout.textScale;
  return (
    <>
      <Animated.View
        style={[tw`absolute -left-px w-0.5 bg-accent`, lineFrame, lineStyle]}
        testID="chart-cursor"
      />
      <CursorItem x={x} positions={positions} name="temperature">
        <Dot size={11} color={chartColors.temperature} />
      </CursorItem>
      {isShadedVisible && (
        <>
          <CursorItem x={x} positions={positions} name="shaded">
            <Dot size={11} color={chartColors.shaded} />
          </CursorItem>
          <CursorItem x={x} positions={positions} name="exposedLabel" isLabel>
            <ChartPill label="Exposed" backgroundColor={colors.accent} width={pillWidth} />
          </CursorItem>
          <CursorItem x={x} positions={positions} name="shadedLabel" isLabel>
            <ChartPill label="Shaded" backgroundColor={chartColors.shaded} width={pillWidth} />
          </CursorItem>
        </>
      )}
      <CursorItem x={x} positions={positions} name="score">
        <Dot size={14} color={colors.accent} />
      </CursorItem>
    </>
  );
}
