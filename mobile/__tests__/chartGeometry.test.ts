import { toLocalTime } from '@treadcast/common';
import fc from 'fast-check';
import { buildChartFrame } from '../src/components/chart/geometry/frame';
import { buildChartLayout } from '../src/components/chart/geometry/layout';
import { buildChartSeries } from '../src/components/chart/geometry/series';
import { formatTick, getTickWindow, listTicks } from '../src/components/chart/geometry/ticks';
import { anchorViewport } from '../src/components/chart/geometry/viewport';
import { buildTimeline, toEpochHour } from '../src/utils/timeline';
import { buildLocalTime, buildReading, NOW_MS } from './support/builders';

const NOW_HOUR = toEpochHour(NOW_MS);
const HOUR_LABEL_WIDTH = 34;

function buildChart(getPoint) {
  const points = buildReading({ tier: 'pro', getPoint }).hourlyPoints;
  const series = buildChartSeries(buildTimeline(points.filter(point => !point.isGap)));
  const layout = buildChartLayout(series, { width: 300, fontScale: 1, units: 'metric' });
  const wholeRange = anchorViewport(NOW_HOUR, 0, Infinity, series.range);
  return { series, layout, frame: buildChartFrame(series, layout, wholeRange, true) };
}

/** The UTC offset changes at 07:00 UTC on Friday, which is 2 AM at -05:00. */
function buildZonedChart(firstOffset, secondOffset) {
  return buildChart(hourOffset => {
    const referenceTime = `2027-01-01T00:00:00${hourOffset < 14 ? firstOffset : secondOffset}`;
    return { time: toLocalTime(Date.parse(buildLocalTime(hourOffset)), referenceTime) };
  });
}

function checkViewports(range, checkViewport) {
  const hourOffsets = fc.double({ min: -800, max: 300, noNaN: true });
  fc.assert(
    fc.property(hourOffsets, fc.integer({ min: 1, max: 1200 }), (hourOffset, spanHours) =>
      checkViewport(anchorViewport(NOW_HOUR + hourOffset, 0, spanHours, range)),
    ),
  );
}

test('a one-hour downpour keeps its height at 40 days', () => {
  const { layout, frame } = buildChart(hourOffset => ({ precipMm: hourOffset === -301 ? 30 : 0 }));
  expect(frame.rain).toContain(`V${layout.precipitation.top}h2V`);
});

test('a one-hour dip in the score keeps its depth at 40 days', () => {
  const { layout, frame } = buildChart(hourOffset => ({ score: hourOffset === -301 ? 0 : 90 }));
  expect(frame.scorePast).toContain(` ${layout.score.bottom}L`);
});

test('snow is drawn apart from rain', () => {
  const { frame } = buildChart(() => ({ precipMm: 1, tempC: -5 }));
  expect(frame).toMatchObject({ rain: '', snow: expect.stringMatching(/^M/) });
});

test('a gap breaks the line, and is shaded', () => {
  const { frame } = buildChart(hourOffset => ({ isGap: hourOffset > -200 && hourOffset < -100 }));
  expect(frame.scorePast.match(/M/g)).toHaveLength(2);
  expect(frame.gap.match(/M/g)).toHaveLength(1);
});

test.each([
  ['gaps', hourOffset => ({ isGap: hourOffset % 7 === 0, precipMm: 1, tempC: hourOffset % 5 })],
  ['one point', hourOffset => ({ isGap: hourOffset !== 0 })],
  ['only forecast points', hourOffset => ({ isGap: hourOffset < 30 })],
])('with %s, every path is well formed, as Android requires', (_name, getPoint) => {
  const { series, layout } = buildChart(getPoint);
  checkViewports(series.range, viewport => {
    for (const path of Object.values(buildChartFrame(series, layout, viewport, true))) {
      expect(path).toMatch(/^(M[-\d. MLVhZ]+)?$/);
    }
  });
});

test.each([
  ['a 23-hour day', '-05:00', '-04:00', ['1 AM', '3 AM', '4 AM']],
  ['a 25-hour day', '-05:00', '-06:00', ['1 AM', '1 AM', '2 AM']],
])('hour ticks follow the clock on %s', (_name, firstOffset, secondOffset, expectedLabels) => {
  const { series } = buildZonedChart(firstOffset, secondOffset);
  const tickWindow = { startHour: NOW_HOUR + 13, endHour: NOW_HOUR + 15, intervalHours: 1 };
  const labels = listTicks(series, tickWindow).map(tick => formatTick(tick, 1, '12h')[0]);
  expect(labels).toEqual(expectedLabels);
});

test('in St. John’s, ticks fall on whole local hours, between the points', () => {
  const { series } = buildZonedChart('-03:30', '-03:30');
  const [tick] = listTicks(series, { startHour: NOW_HOUR, endHour: NOW_HOUR, intervalHours: 1 });
  expect([tick.hour, ...formatTick(tick, 1, '24h')]).toEqual([NOW_HOUR + 0.5, '14:00', 'Thu']);
});

test('tick labels never overlap, also on a 23-hour day', () => {
  const { series, layout } = buildZonedChart('-05:00', '-04:00');
  checkViewports(series.range, viewport => {
    const hours = listTicks(series, getTickWindow(viewport, layout)).map(tick => tick.hour);
    const minHours = Math.min(...hours.slice(1).map((hour, index) => hour - hours[index]));
    expect(hours.length).toBeGreaterThan(1);
    expect((minHours * layout.plotWidth) / viewport.spanHours).toBeGreaterThan(HOUR_LABEL_WIDTH);
  });
});
