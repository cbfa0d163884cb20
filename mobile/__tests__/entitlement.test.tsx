import { screen, userEvent } from '@testing-library/react-native';
import { DAY_MS } from '@treadcast/common';
import { readCachedReading } from '../src/offline/readingCache';
import { buildEntitlement } from './support/accountApi';
import { buildReading, NOW_MS } from './support/builders';
import { advanceTime, pressControl, renderApp, restartApp } from './support/renderApp';
import {
  createFreeContext,
  createProContext,
  getWatchCard,
  openWatchedTab,
  returnToForeground,
} from './support/watches';

test('Settings restores a purchase', async () => {
  await renderApp(createFreeContext());
  await pressControl('Settings');
  await pressControl('Restore purchases');
  expect(await screen.findByText(/You have Treadcast Pro/)).toBeOnTheScreen();
});

test('a subscription that the server does not know is redeemed at launch', async () => {
  const context = createFreeContext();
  context.api.onGet('/dev/store/proof').reply(200, { proof: 'proof' });
  await renderApp(context);
  await pressControl('Settings');
  expect(await screen.findByText(/You have Treadcast Pro/)).toBeOnTheScreen();
});

test('an upgrade caches the longer range of each watched network', async () => {
  const context = createFreeContext();
  await renderApp(context);
  const proReading = buildReading({ tier: 'pro' });
  context.api.onGet('/networks/bent-creek/reading').reply(200, proReading);
  context.account.entitlement = buildEntitlement(30);
  await returnToForeground();
  expect(await readCachedReading('bent-creek', NOW_MS)).toEqual(proReading);
});

describe('with a cached Pro entitlement for 30 days', () => {
  let context;

  beforeEach(async () => {
    context = createProContext();
    await renderApp(context);
  });

  test.each([
    [29, 0],
    [31, 1],
  ])('offline on day %i, %i watches are muted', async (dayCount, expectedCount) => {
    context.api.onGet('/entitlement').networkError();
    context.services.clock.setTime(NOW_MS + dayCount * DAY_MS);
    await restartApp(context);
    await openWatchedTab();
    expect(screen.queryAllByText('Muted')).toHaveLength(expectedCount);
  });

  test('a renewal while the app was closed never shows the prompt', async () => {
    context.api
      .onGet('/entitlement')
      .reply(() => new Promise(resolve => setTimeout(resolve, 3000, [200, buildEntitlement(60)])));
    context.services.clock.setTime(NOW_MS + 31 * DAY_MS);
    await restartApp(context);
    await advanceTime(2000);
    expect(screen.queryByTestId('watch-selection-screen')).toBeNull();
    await advanceTime(2000);
    expect(screen.queryByTestId('watch-selection-screen')).toBeNull();
  });

  describe('after a lapse', () => {
    beforeEach(async () => {
      context.account.entitlement = buildEntitlement(-1);
      await restartApp(context);
      await screen.findByTestId('watch-selection-screen');
    });

    test('the selected watch stays active and the other is muted', async () => {
      await pressControl(/Kolo/, 'radio');
      await pressControl('Keep this one active');
      await openWatchedTab();
      expect(getWatchCard('bent-creek').getByText('Muted')).toBeOnTheScreen();
      expect(context.account.selectedNetworkId).toBe('kolo');
    });

    test('the prompt does not return after a selection', async () => {
      await pressControl('Keep this one active');
      await restartApp(context);
      await advanceTime(1000);
      expect(screen.queryByTestId('watch-selection-screen')).toBeNull();
    });

    test('the oldest watch stays active until one is selected', async () => {
      await pressControl('Back');
      await openWatchedTab();
      expect(getWatchCard('kolo').getByText('Muted')).toBeOnTheScreen();
    });

    test('making a muted watch active mutes the other', async () => {
      await pressControl('Back');
      await openWatchedTab();
      await userEvent.press(getWatchCard('kolo').getByText('Make active'));
      expect(getWatchCard('bent-creek').getByText('Muted')).toBeOnTheScreen();
    });

    test('renewing closes the prompt and restores every watch', async () => {
      await pressControl('Renew Pro');
      await pressControl('Subscribe');
      await openWatchedTab();
      expect(screen.getAllByRole('switch', { name: 'PRIME alert', checked: true })).toHaveLength(2);
    });
  });
});
