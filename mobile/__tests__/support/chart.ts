import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { buildReading, CURRENT_HOUR } from './builders';
import { advanceTime, createTestContext, openNetwork, renderApp } from './renderApp';

const GUTTER_WIDTH = 68;
export const PLOT_WIDTH = 300;

export async function layOutChart(plotWidth = PLOT_WIDTH) {
  const layout = { width: GUTTER_WIDTH + plotWidth };
  fireEvent(await screen.findByTestId('chart'), 'layout', { nativeEvent: { layout } });
  await advanceTime(500);
}

export async function openDetail(reading = buildReading(), context = createTestContext()) {
  context.services.clock.setTime(Date.parse(CURRENT_HOUR));
  context.api.onGet('/networks/bent-creek/reading').reply(200, reading);
  await renderApp(context);
  await openNetwork();
  await layOutChart();
  return context;
}

export function getChartElement(testID) {
  return screen.getByTestId(testID, { includeHiddenElements: true });
}

export function getMarkX(testID) {
  return getAnimatedStyle(getChartElement(testID)).transform[0].translateX;
}

/** The hours from now at `x`, derived from where the now line and the end marker are drawn. */
export function getHourOffsetAt(x, forecastHours = 72) {
  const nowX = getMarkX('chart-now');
  return ((x - nowX) * forecastHours) / (getMarkX('chart-forecast-end') - nowX);
}

/** Sends `events` as the updates of a gesture, one per frame. */
export async function performGesture(testID, events) {
  const gesture = createGestureController(testID);
  await act(async () => {
    gesture.begin();
    gesture.activate(events[0]);
  });
  for (const event of events) {
    await act(async () => gesture.update(event));
    await advanceTime(17);
  }
  await act(async () => gesture.end(events.at(-1)));
  await advanceTime(50);
}

export function panChart(translationX, velocityX = 0) {
  return performGesture('chart-pan', [{ translationX: 0 }, { translationX, velocityX }]);
}

export function pinchChart(scale, focalX = PLOT_WIDTH / 2) {
  return performGesture('chart-pinch', [{ scale, focalX, numberOfPointers: 2 }]);
}
