import { expect, test } from './support/fixtures.ts';

const STEP_COUNT = 12;

/** Moves each finger from its first `[x, y]` in the plot to its second, with real touch events. */
async function dragFingers(page, fingers, { holdMs = 0 } = {}) {
  const plot = await page.getByTestId('chart-plot').boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = fingers.map(({ from, to }, id) => ({
      id,
      x: plot.x + from[0] + ((to[0] - from[0]) * step) / STEP_COUNT,
      y: plot.y + from[1] + ((to[1] - from[1]) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.waitForTimeout(step === 0 ? holdMs : 0);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function tapPlot(page, x) {
  return page.getByTestId('chart-plot').tap({ position: { x, y: 100 } });
}

async function getMarkX(page, testId) {
  return (await page.getByTestId(testId).boundingBox()).x;
}

async function getForecastWidth(page) {
  return (await getMarkX(page, 'chart-forecast-end')) - (await getMarkX(page, 'chart-now'));
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByTestId('network-us-nc-bent-creek').tap();
  await expect(page.getByTestId('chart-forecast-end')).toBeInViewport();
});

test('from the list, a tap on the chart shows that hour', async ({ page }) => {
  await tapPlot(page, 146);
  await expect(page.getByTestId('chart-readout')).toHaveText(
    /^Fri 12 PMForecast.*(PRIME|RIDEABLE|CAUTION|SOFT|STAY OFF)\d+.*°F\d+ mph$/,
  );
});

test('on the free tier, a pan stops 10 days back', async ({ page }) => {
  for (let dragCount = 0; dragCount < 4; dragCount++) {
    await dragFingers(page, [{ from: [20, 100], to: [270, 100] }]);
  }
  await tapPlot(page, 1);
  await expect(page.getByTestId('chart-readout')).toContainText('Mon, Dec 28, 12 PM');
});

test('on the free tier, a pan stops 3 days ahead, at the end marker', async ({ page }) => {
  await dragFingers(page, [{ from: [270, 100], to: [20, 100] }]);
  await tapPlot(page, 280);
  await expect(page.getByTestId('chart-readout')).toContainText('Sun 12 PM');
  await expect(page.getByTestId('chart-forecast-end')).toBeInViewport({ ratio: 0.9 });
});

test('a pinch magnifies the chart', async ({ page }) => {
  const initialWidth = await getForecastWidth(page);
  await dragFingers(page, [
    { from: [120, 100], to: [20, 100] },
    { from: [160, 100], to: [260, 100] },
  ]);
  await expect.poll(() => getForecastWidth(page)).toBeGreaterThan(2 * initialWidth);
});

test('a press and drag scrubs without panning', async ({ page }) => {
  const nowX = await getMarkX(page, 'chart-now');
  await dragFingers(page, [{ from: [40, 100], to: [146, 130] }], { holdMs: 600 });
  await expect(page.getByTestId('chart-readout')).toContainText('Fri 12 PM');
  expect(await getMarkX(page, 'chart-now')).toBeCloseTo(nowX, 0);
});

test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
  await dragFingers(page, [{ from: [150, 280], to: [150, -60] }]);
  await expect(page.getByTestId('verdict-card')).not.toBeInViewport();
  await expect(page.getByTestId('chart-readout')).toContainText('12 PM today');
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a pan has no momentum', async ({ page }) => {
    const nowX = await getMarkX(page, 'chart-now');
    await dragFingers(page, [{ from: [20, 100], to: [170, 100] }]);
    await page.waitForTimeout(500);
    const distance = (await getMarkX(page, 'chart-now')) - nowX;
    expect(distance).toBeGreaterThan(100);
    expect(distance).toBeLessThanOrEqual(150);
  });
});
