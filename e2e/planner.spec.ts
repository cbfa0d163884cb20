import { openNearbyNetwork, pressButton } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const SATURDAY = '2027-01-09';

async function planSaturdayMorning(page) {
  await openNearbyNetwork(page, 0);
  for (const buttonName of ['Next day', 'Next day', 'Previous hour', 'Previous hour']) {
    await pressButton(page, buttonName);
  }
  await expect(page.getByTestId('chart-readout')).toContainText('Sat 10 AM');
  await pressButton(page, 'Plan this time');
}

test.describe('on Pro', () => {
  test.beforeEach(async ({ page, openApp, postControl }) => {
    await postControl('/dev/store/purchase', { productId: 'pro-monthly' });
    await Promise.all([
      page.waitForResponse(response => response.request().method() === 'POST'),
      openApp(),
    ]);
    await planSaturdayMorning(page);
  });

  test('"Plan this time" opens a ranked list with that day preset', async ({ page }) => {
    await expect(page.getByRole('combobox', { name: 'Day' })).toHaveValue(SATURDAY);
    await expect(page.getByTestId(/^planned-/).first()).toContainText(/PRIME.*Best \d+ AM to/);
  });

  test('a planned network opens at the carried time', async ({ page }) => {
    await page
      .getByTestId(/^planned-/)
      .first()
      .tap();
    await expect(page.getByTestId('chart-readout')).toContainText('Sat 10 AM');
  });
});

test('on the free tier, "Plan this time" is completed after a purchase', async ({
  page,
  openApp,
}) => {
  await openApp();
  await planSaturdayMorning(page);
  await pressButton(page, 'Subscribe');
  await expect(page.getByRole('combobox', { name: 'Day' })).toHaveValue(SATURDAY);
});
