import { expect, test } from './support/fixtures.ts';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByTestId('network-us-nc-bent-creek').tap();
  await expect(page.getByTestId('network-detail')).toContainText('Fresh · model time');
});

test('a restart with the server unreachable shows the cached reading', async ({ page, server }) => {
  // The preview still needs /dev/clock.
  await page.route(
    url => url.origin === server.url && !url.pathname.startsWith('/dev/'),
    route => route.abort(),
  );
  await page.reload();
  await page.getByTestId('network-us-nc-bent-creek').tap();
  await expect(page.getByTestId('network-detail')).toContainText('Offline · model time');
});

test('a reply slower than the timeout shows the retry banner', async ({ page, postControl }) => {
  await postControl('/dev/fault', { delayMs: 12_000 });
  await page.reload();
  await page.getByTestId('network-us-nc-bent-creek').tap();
  await expect(page.getByTestId('network-detail').getByTestId('retry-banner')).toBeVisible();
});
