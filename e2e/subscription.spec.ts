import { DAY_MS } from '@treadcast/common';
import { expect, START_TIME_MS, test } from './support/fixtures.ts';
import {
  listStoredWatchIds,
  openNearbyNetwork,
  openTab,
  pressButton,
  watchNearbyNetwork,
} from './support/actions.ts';

test.describe('a second watch on the free tier', () => {
  let networks;

  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    networks = [await watchNearbyNetwork(page, 0), await openNearbyNetwork(page, 1)];
    await pressButton(page, 'Watch');
  });

  test('opens the Paywall and adds no watch', async ({ page, server }) => {
    await expect(page.getByTestId('paywall-screen')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByTestId('watch-button')).toHaveAccessibleName('Watch');
    expect(await listStoredWatchIds(server)).toEqual([networks[0].id]);
  });

  test('is added after a purchase', async ({ page, server }) => {
    await pressButton(page, 'Subscribe');
    await expect(page.getByTestId('watch-button')).toHaveAccessibleName('Watching');
    expect(await listStoredWatchIds(server)).toEqual(networks.map(({ id }) => id));
  });
});

test.describe('with Pro and three watches', () => {
  let networks;

  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await pressButton(page, 'Settings');
    await pressButton(page, 'See Pro');
    await page.getByRole('radio', { name: 'Monthly' }).tap();
    await pressButton(page, 'Subscribe');
    await expect(page.getByText('You have Treadcast Pro.')).toBeVisible();
    await pressButton(page, 'Back');
    networks = [];
    for (const rowIndex of [0, 1, 2]) {
      networks.push(await watchNearbyNetwork(page, rowIndex));
    }
  });

  test('a lapse prompts for one active watch and mutes the others', async ({
    page,
    openApp,
    postControl,
    server,
  }) => {
    await postControl('/dev/store/lapse');
    await openApp();
    await page.getByRole('radio', { name: networks[1].name }).tap();
    await pressButton(page, 'Keep this one active');

    await openTab(page, 'Watched');
    await expect(page.getByTestId(/^watch-card-/)).toContainText([
      'Muted',
      'Ready to ride',
      'Muted',
    ]);
    const sql = 'SELECT selected_network_id AS id FROM installations';
    await expect
      .poll(async () => (await server.dependencies.pool.query(sql)).rows)
      .toEqual([{ id: networks[1].id }]);
  });

  test('a renewal while the app is closed is not a lapse', async ({
    page,
    openApp,
    postControl,
  }) => {
    await postControl('/dev/store/renew');
    await postControl('/dev/clock', { time: new Date(START_TIME_MS + 31 * DAY_MS).toISOString() });
    await openApp();

    await openTab(page, 'Watched');
    await expect(page.getByRole('switch', { name: 'PRIME alert', checked: true })).toHaveCount(3);
  });
});
