import { expect, test } from './support/fixtures.ts';
import {
  listStoredWatchIds,
  openNearbyNetwork,
  openTab,
  pressButton,
  watchNearbyNetwork,
} from './support/actions.ts';

async function swipeLeft(page, locator) {
  const { x, y, width } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, widthFraction] of [0.9, 0.8, 0.6, 0.4, 0.2].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * widthFraction, y: y + 30 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a watch made during an outage survives a restart and reaches the server', async ({
  page,
  openApp,
  postControl,
  server,
}) => {
  await openApp();
  const network = await openNearbyNetwork(page, 0);
  await expect(page.getByTestId('watch-button')).toBeVisible();
  await postControl('/dev/fault', { status: 503 });
  await pressButton(page, 'Watch');
  await expect(page.getByTestId('watch-button')).toHaveAccessibleName('Watching, waiting to sync');

  await openApp();
  await openTab(page, 'Watched');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await postControl('/dev/fault');
  await openApp();
  await expect.poll(() => listStoredWatchIds(server)).toEqual([network.id]);
});

test('a swipe removes a watch', async ({ page, openApp, server }) => {
  await openApp();
  const network = await watchNearbyNetwork(page, 0);
  await openTab(page, 'Watched');

  await swipeLeft(page, page.getByTestId(`watch-card-${network.id}`));

  await expect(page.getByText('Watch a network to see it here.')).toBeVisible();
  await expect.poll(() => listStoredWatchIds(server)).toEqual([]);
});

test('a widget row’s link opens the detail from a cold start', async ({ page, openApp }) => {
  await openApp();
  const network = await watchNearbyNetwork(page, 0);
  const link = await page.evaluate('fakeServices.widgetBridge.snapshot.entries[0].rows[0].url');

  await openApp({ link });
  await expect(page.getByTestId('network-detail')).toContainText(network.name);
  await pressButton(page, 'Back');
  await expect(page.getByTestId('nearby-screen')).toBeVisible();
});
