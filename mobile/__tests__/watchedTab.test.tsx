import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { updateSettings } from '../src/stores/settingsStore';
import { DEFAULT_ALERT_FLAGS } from '../src/utils/watchEdits';
import { setWindowSize, TABLET_SIZE } from './support/device';
import {
  advanceTime,
  createTestContext,
  openNetwork,
  pressControl,
  renderApp,
} from './support/renderApp';
import {
  createFreeContext,
  createProContext,
  renderWatchedTab,
  returnToForeground,
  toggleAlert,
} from './support/watches';

test('without watches, it says how to add one', async () => {
  await renderWatchedTab(createTestContext());
  expect(screen.getByText('Watch a network to see it here.')).toBeOnTheScreen();
});

test('lists each watch with its verdict and model time', async () => {
  await renderWatchedTab(createProContext());
  const [firstRow, secondRow] = screen.getAllByTestId(/^watched-network-/);
  expect(firstRow).toHaveTextContent(/Bent Creek.*PRIME.*model time 11 AM/);
  expect(secondRow).toHaveTextContent(/Kolo.*SOFT.*model time 11 AM/);
});

test('a toggle changes one flag of one watch', async () => {
  const { account } = await renderWatchedTab(createProContext());
  await toggleAlert('kolo', 'Rain warning');
  expect(account.watches).toMatchObject([
    { rainWarning: true },
    { readyAlert: true, primeAlert: true, rainWarning: false },
  ]);
});

test('on the free tier, a Pro alert is off and opens the Paywall', async () => {
  await renderWatchedTab(createFreeContext());
  await userEvent.press(screen.getByRole('switch', { name: 'PRIME alert (Pro)', checked: false }));
  expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
});

test('says so when Settings overrides a toggle', async () => {
  updateSettings({ enabledAlerts: { ...DEFAULT_ALERT_FLAGS, readyAlert: false } });
  await renderWatchedTab(createFreeContext());
  expect(screen.getByText('Turned off for all networks in Settings')).toBeOnTheScreen();
});

test('a screen reader action removes a watch', async () => {
  const { account } = await renderWatchedTab(createFreeContext());
  fireEvent(screen.getByTestId('watched-network-bent-creek'), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await advanceTime(0);
  expect(account.watches).toEqual([]);
});

test('on a tablet, a network opens beside the list', async () => {
  setWindowSize(TABLET_SIZE);
  await renderWatchedTab(createFreeContext());
  await userEvent.press(screen.getByTestId('watched-network-bent-creek'));
  expect(await screen.findByTestId('network-detail')).toBeVisible();
  expect(screen.getByTestId('watched-screen')).toBeVisible();
});

test('the first watch prompts for a permission that onboarding skipped', async () => {
  const context = createTestContext();
  context.services.notifier.permission = 'undetermined';
  await renderApp(context);
  await openNetwork();
  await pressControl('Watch');
  expect(context.services.notifier.permission).toBe('granted');
});

describe('with notifications denied', () => {
  let context;

  beforeEach(async () => {
    context = createFreeContext();
    context.services.notifier.permission = 'denied';
    await renderWatchedTab(context);
    await screen.findByText('Open system settings');
  });

  test('the toggles are disabled', () => {
    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(3);
  });

  test('a link opens the system settings', async () => {
    await pressControl('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('allowing them in the system settings enables the toggles', async () => {
    context.services.notifier.permission = 'granted';
    await returnToForeground();
    expect(screen.getAllByRole('switch', { disabled: false })).toHaveLength(3);
  });
});

test('on the free tier, the roundup opens after a purchase', async () => {
  await renderWatchedTab(createFreeContext());
  await pressControl('Saturday roundup');
  await pressControl('Subscribe');
  await screen.findByTestId('roundup-screen');
  await pressControl('Back');
  expect(screen.getByTestId('watched-screen')).toBeOnTheScreen();
});
