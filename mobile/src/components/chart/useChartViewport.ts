import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import {
  anchorViewport,
  getInitialViewport,
  revealHour,
  zoomViewport,
  type HourRange,
  type Viewport,
} from './geometry/viewport';

const TRANSITION_DURATION_MS = 220;

/**
 * Owns the viewport on the UI thread, and keeps it within `range`. Reanimated skips the transitions
 * and the momentum when the system asks for reduced motion.
 */
export function useChartViewport(range: HourRange, initialHour: number) {
  const initialViewport = getInitialViewport(initialHour, range);
  const startHour = useSharedValue(initialViewport.startHour);
  const spanHours = useSharedValue(initialViewport.spanHours);
  const viewport = useDerivedValue(() =>
    anchorViewport(startHour.get(), 0, spanHours.get(), range),
  );

  return useMemo(() => {
    /** Unlike `viewport`, it includes the changes that were made earlier in this frame. */
    function getViewport(): Viewport {
      'worklet';
      return anchorViewport(startHour.get(), 0, spanHours.get(), range);
    }

    function moveHourTo(hour: number, ratio: number, requestedSpanHours: number) {
      'worklet';
      const target = anchorViewport(hour, ratio, requestedSpanHours, range);
      startHour.set(target.startHour);
      spanHours.set(target.spanHours);
    }

    function startMomentum(velocityX: number, plotWidth: number) {
      'worklet';
      const span = getViewport().spanHours;
      const minStartHour = anchorViewport(range.startHour, 0, span, range).startHour;
      const maxStartHour = anchorViewport(range.endHour, 0, span, range).startHour;
      startHour.set(
        withDecay({
          velocity: -velocityX,
          velocityFactor: span / plotWidth,
          clamp: [minStartHour, maxStartHour],
        }),
      );
    }

    function stopAnimations() {
      'worklet';
      cancelAnimation(startHour);
      cancelAnimation(spanHours);
    }

    function animateViewport(target: Viewport) {
      'worklet';
      const config = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };
      startHour.set(withTiming(target.startHour, config));
      spanHours.set(withTiming(target.spanHours, config));
    }

    function showHour(hour: number) {
      scheduleOnUI(() => {
        'worklet';
        animateViewport(revealHour(getViewport(), hour, range));
      });
    }

    function zoomAboutHour(hour: number, scale: number) {
      scheduleOnUI(() => {
        'worklet';
        animateViewport(zoomViewport(getViewport(), scale, hour, range));
      });
    }

    return {
      viewport,
      getViewport,
      moveHourTo,
      startMomentum,
      stopAnimations,
      showHour,
      zoomAboutHour,
    };
  }, [range, spanHours, startHour, viewport]);
}

export type ViewportController = ReturnType<typeof useChartViewport>;
