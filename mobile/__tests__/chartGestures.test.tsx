import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@treadcast/common';
import { RefreshControl } from 'react-native';
import * as ticks from '../src/components/chart/geometry/ticks';
import * as chartColors from '../src/styles/chartColors';
import { buildEntitlement } from './support/accountApi';
import { buildReading, NOW_MS } from './support/builders';
import {
  getChartElement,
  getHourOffsetAt,
  getMarkX,
  layOutChart,
  openDetail,
  panChart,
  performGesture,
  pinchChart,
  PLOT_WIDTH,
} from './support/chart';
import {
  advanceTime,
  createTestContext,
  openNetwork,
  pressControl,
  restartApp,
} from './support/renderApp';

function getSpanHours() {
  return getHourOffsetAt(PLOT_WIDTH) - getHourOffsetAt(0);
}

function buildTouch(hourOffset) {
  return { x: getMarkX('chart-now') + (hourOffset * PLOT_WIDTH) / getSpanHours() };
}

function getReadout() {
  return screen.getByTestId('chart-readout');
}

describe('on the free tier', () => {
  let context;

  beforeEach(async () => {
    const getPoint = hourOffset => (hourOffset === 22 ? { score: 45, precipMm: 5.1 } : {});
    context = await openDetail(buildReading({ tier: 'pro', getPoint }));
  });

  test('a pan stops 10 days back', async () => {
    await panChart(100_000);
    expect(getHourOffsetAt(0)).toBeCloseTo(-240);
  });

  test('a pan stops 3 days ahead, with the end marker in view', async () => {
    await panChart(500);
    await panChart(-100_000);
    expect(getMarkX('chart-forecast-end')).toBeCloseTo(273);
    await performGesture('chart-tap', [{ x: PLOT_WIDTH }]);
    expect(getReadout()).toHaveTextContent(/^Sun 12 PM/);
  });

  test('momentum continues a pan, up to the limit', async () => {
    await panChart(20, 8000);
    await advanceTime(3000);
    expect(getHourOffsetAt(0)).toBeCloseTo(-240);
  });

  test('a pinch keeps the hour between the fingers in place', async () => {
    const [hourOffset, spanHours] = [getHourOffsetAt(60), getSpanHours()];
    await pinchChart(2, 60);
    expect(getHourOffsetAt(60)).toBeCloseTo(hourOffset);
    expect(getSpanHours()).toBeCloseTo(spanHours / 2);
  });

  test('a pinch stops at 12 hours, in an SVG that is still as wide as the plot', async () => {
    await pinchChart(1000);
    expect(getSpanHours()).toBeCloseTo(12);
    expect(getChartElement('chart-svg').props.width).toBe(PLOT_WIDTH);
  });

  test('a pinch stops at the whole range', async () => {
    await pinchChart(0.001);
    expect(getHourOffsetAt(0)).toBeCloseTo(-240);
    expect(getMarkX('chart-forecast-end')).toBeCloseTo(273);
  });

  test.each([
    ['chart-pan', frame => ({ translationX: frame * 8, velocityX: 0 })],
    ['chart-pinch', frame => ({ scale: 1 + frame / 20, focalX: 100, numberOfPointers: 2 })],
  ])('60 frames of %s render no mark, and the axis at most 5 times', async (testID, getEvent) => {
    const markRenders = jest.spyOn(chartColors, 'useChartColors').mockClear();
    const axisRenders = jest.spyOn(ticks, 'listTicks').mockClear();
    await performGesture(
      testID,
      Array.from({ length: 60 }, (_, frame) => getEvent(frame)),
    );
    expect(markRenders).not.toHaveBeenCalled();
    expect(axisRenders).toHaveBeenCalled();
    expect(axisRenders.mock.calls.length).toBeLessThanOrEqual(5);
  });

  test('a tap shows the verdict, score and weather of an hour', async () => {
    await performGesture('chart-tap', [buildTouch(22)]);
    expect(getReadout()).toHaveTextContent('Fri 10 AMForecastCAUTION450.20 in rain59°F6 mph');
  });

  test('the breakdown follows a scrub', async () => {
    await performGesture('chart-scrub', [-5, 10, 22].map(buildTouch));
    expect(screen.getByTestId('breakdown-card')).toHaveTextContent(/Why 45.*Recent rain−55/);
  });

  test('a refresh keeps the viewport and the selection', async () => {
    await performGesture('chart-tap', [buildTouch(22)]);
    await panChart(100);
    const startOffset = getHourOffsetAt(0);
    context.api.onGet('/networks/bent-creek/reading').reply(200, buildReading());
    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    await advanceTime(500);
    expect(getReadout()).toHaveTextContent(/^Fri 10 AM.*PRIME85/);
    expect(getHourOffsetAt(0)).toBeCloseTo(startOffset);
  });

  test('a rotation keeps the viewport', async () => {
    await panChart(100);
    const endOffset = getHourOffsetAt(PLOT_WIDTH);
    await layOutChart(700);
    expect(getHourOffsetAt(700)).toBeCloseTo(endOffset);
  });

  test.each([
    ['Next hour', /^1 PM today/],
    ['Previous hour', /^11 AM todayPast/],
    ['Next day', /^Fri 12 PM/],
    ['Previous day', /^Wed 12 PM/],
  ])('"%s" moves the selection', async (label, expectedText) => {
    await pressControl(label);
    expect(getReadout()).toHaveTextContent(expectedText);
  });

  test('"Zoom in" halves the span', async () => {
    const spanHours = getSpanHours();
    await pressControl('Zoom in');
    await advanceTime(500);
    expect(getSpanHours()).toBeCloseTo(spanHours / 2);
  });

  test('"Now" brings the current hour back into view', async () => {
    await panChart(100_000);
    await pressControl('Now');
    await advanceTime(500);
    expect(getMarkX('chart-now')).toBeLessThan(PLOT_WIDTH / 2);
  });

  test('a screen reader steps through the hours', () => {
    const chart = screen.getByRole('adjustable', { name: /Worst ahead: CAUTION 45, Fri 10 AM/ });
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({
      text: '1 PM today, PRIME 85, Forecast, No rain, 59°F, wind 6 mph',
    });
  });
});

test('on Pro, a pan reaches 30 days back', async () => {
  const context = createTestContext();
  context.account.entitlement = buildEntitlement(30);
  await openDetail(buildReading({ tier: 'pro' }), context);
  await panChart(100_000);
  expect(getHourOffsetAt(0, 240)).toBeCloseTo(-720);
});

test('offline, the chart ends at the last cached point', async () => {
  const context = await openDetail();
  context.api.onGet('/networks/bent-creek/reading').networkError();
  context.services.clock.setTime(NOW_MS + DAY_MS);
  await restartApp(context);
  await openNetwork();
  await layOutChart();
  await panChart(-100_000);
  await performGesture('chart-tap', [{ x: PLOT_WIDTH }]);
  expect(getReadout()).toHaveTextContent(/^Sun 12 PM/);
});
