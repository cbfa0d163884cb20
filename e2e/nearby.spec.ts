import { expect, test } from './support/fixtures.ts';

test('Nearby lists networks by distance, each with a verdict', async ({ page, openApp }) => {
  await openApp();
  const rows = page.getByTestId(/^network-/);
  await expect(rows.nth(3)).toBeAttached();

  const rowTexts = await rows.allInnerTexts();
  const distances = rowTexts.map(text => Number(/([\d.]+) mi/.exec(text)[1]));
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  for (const text of rowTexts) {
    expect(text).toMatch(/PRIME|RIDEABLE|CAUTION|SOFT|STAY OFF/);
  }
});

test('with location denied, a tap on the map loads the list', async ({ page, openApp }) => {
  await openApp({ location: 'denied' });
  await expect(page.getByText('Where do you ride?')).toBeVisible();
  await page.getByTestId('nearby-map').tap();
  await expect(page.getByText('of the spot you picked')).toBeVisible();
});

test('search finds a name typed without accents or hyphens', async ({ page, openApp }) => {
  await openApp();
  await page.getByLabel('Search by name or town').fill('vallee bras du nord');
  await expect(page.getByTestId(/^network-/).first()).toContainText('Vallée Bras-du-Nord');
});
