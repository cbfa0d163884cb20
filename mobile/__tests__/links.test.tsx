import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, createTestContext, pressControl, renderApp } from './support/renderApp';
import { createFreeContext } from './support/watches';

const NETWORK_URL = 'treadcast://networks/bent-creek';

async function launchWithUrl(initialUrl) {
  await renderApp({ ...createTestContext(), initialUrl });
  await advanceTime(0);
}

async function emitUrl(url) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener({ url })));
}

async function expectDetail(name) {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
});

test('Back from a cold-start link reaches the tabs', async () => {
  await launchWithUrl(NETWORK_URL);
  await expectDetail('Bent Creek');
  await pressControl('Back');
  expect(screen.getByTestId('nearby-screen')).toBeOnTheScreen();
});

test('without the root prop, the launch link comes from Linking', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(NETWORK_URL);
  await renderApp();
  await expectDetail('Bent Creek');
});

test('a link replaces the detail that is open', async () => {
  await renderApp({ ...createFreeContext(), initialUrl: NETWORK_URL });
  await emitUrl('treadcast://networks/kolo');
  await expectDetail('Kolo');
});

test('the Watched link closes the screens above the tabs', async () => {
  await renderApp();
  await pressControl('Settings');
  await emitUrl('treadcast://watched');
  expect(await screen.findByTestId('watched-screen')).toBeOnTheScreen();
  expect(screen.queryByTestId('settings-screen', { includeHiddenElements: true })).toBeNull();
});

test('the Watched link works a second time', async () => {
  await launchWithUrl('treadcast://watched');
  await pressControl(/^Nearby, tab/);
  await emitUrl('treadcast://watched');
  expect(await screen.findByTestId('watched-screen')).toBeOnTheScreen();
});

test.each(['/', '#top', '?time=soon&distanceKm=far&networkId=kolo', '/?%'])(
  'ignores the suffix %s',
  async suffix => {
    await launchWithUrl(NETWORK_URL + suffix);
    await expectDetail('Bent Creek');
  },
);

test.each(['networks', 'networks/../watches', 'networks/%E0', 'paywall'])(
  'the path %s gets a message',
  async path => {
    await launchWithUrl(`treadcast://${path}`);
    expect(screen.getByTestId('toast')).toHaveTextContent(/doesn’t lead anywhere/);
  },
);

test('a notification opens its network', async () => {
  const context = createTestContext();
  await renderApp(context);
  await act(async () => context.services.notifier.pressNotification({ url: NETWORK_URL }));
  await expectDetail('Bent Creek');
});

test('a notification that launches the app takes precedence over an earlier link', async () => {
  const context = createTestContext();
  context.services.notifier.pressNotification({ url: NETWORK_URL });
  await renderApp({ ...context, initialUrl: 'treadcast://watched' });
  await expectDetail('Bent Creek');
});
