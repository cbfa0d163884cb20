import { randomUUID } from 'node:crypto';
import { findPointAt, HOUR_MS } from '@treadcast/common';
import { DRY_WEATHER } from '@treadcast/dev/weather/weatherSource.ts';
import { expect, test } from './support/fixtures.ts';
import { openTab, watchNearbyNetwork } from './support/actions.ts';

const MAX_DRYING_HOURS = 48;

test.use({ serverOptions: { weatherSource: () => DRY_WEATHER } });

async function fetchVerdict(server, networkId) {
  const response = await fetch(`${server.url}/networks/${networkId}/reading`, {
    headers: { Authorization: `Bearer ${randomUUID()}` },
  });
  const { hourlyPoints } = await response.json();
  return findPointAt(hourlyPoints, server.dependencies.clock.now()).verdict;
}

/** Advances the clock an hour at a time, running the jobs, and returns the hour count. */
async function advanceUntilRideable({ server, postControl }, networkId) {
  for (let hourCount = 0; hourCount < MAX_DRYING_HOURS; hourCount++) {
    if ((await fetchVerdict(server, networkId)) === 'RIDEABLE') {
      return hourCount;
    }
    const time = new Date(server.dependencies.clock.now() + HOUR_MS).toISOString();
    await postControl('/dev/clock', { time });
  }
  throw new Error(`${networkId} is not RIDEABLE after ${MAX_DRYING_HOURS} hours`);
}

/** Runs the app's background task, and returns every notification that it has displayed. */
async function deliverNotifications(page) {
  await page.evaluate('fakeServices.backgroundScheduler.runTask()');
  return page.evaluate('fakeServices.notifier.displayedMessages');
}

test.describe('a watched network that dries from SOFT to RIDEABLE', () => {
  let id;
  let name;

  test.beforeEach(async ({ page, openApp, postControl, server }) => {
    await postControl('/dev/rain', { precipMm: 18 });
    await openApp();
    ({ id, name } = await watchNearbyNetwork(page, 0));
    await openTab(page, 'Watched');
    await expect(page.getByTestId(`watch-card-${id}`)).toContainText('SOFT');
    await advanceUntilRideable({ server, postControl }, id);
  });

  test('sends one ready alert', async ({ page }) => {
    expect(await deliverNotifications(page)).toMatchObject([
      { type: 'ready', title: expect.stringContaining(name), url: `treadcast://networks/${id}` },
    ]);
  });

  test('sends no second alert within 12 hours', async ({ page, postControl, server }) => {
    expect(await deliverNotifications(page)).toHaveLength(1);

    await postControl('/dev/rain', { precipMm: 3 });
    const dryingHours = await advanceUntilRideable({ server, postControl }, id);
    expect(dryingHours).toBeGreaterThan(0);
    expect(dryingHours).toBeLessThan(12);
    expect(await deliverNotifications(page)).toHaveLength(1);
  });
});

test('the Friday notification opens a roundup of nearby networks', async ({
  page,
  openApp,
  postControl,
}) => {
  await postControl('/dev/store/purchase', { productId: 'pro-monthly' });
  const areaResponse = page.waitForResponse(response =>
    Boolean(response.request().postDataJSON()?.roundupArea),
  );
  await openApp();
  await areaResponse;

  await postControl('/dev/clock', { time: '2027-01-08T18:00:00-05:00' });
  const [message] = await deliverNotifications(page);
  await page.evaluate(
    url => globalThis.fakeServices.notifier.pressNotification({ url }),
    message.url,
  );
  await expect(page.getByTestId('roundup-screen')).toContainText('Bent Creek');
});
