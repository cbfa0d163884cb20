import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import { storage } from '../src/offline/storage';
import { updateSettings } from '../src/stores/settingsStore';
import { buildReading } from './support/builders';
import {
  advanceTime,
  createTestContext,
  openNetwork,
  renderApp,
  restartApp,
} from './support/renderApp';

const READING_PATH = '/networks/bent-creek/reading';
const FRESH_LABEL = 'Fresh · model time 11 AM';
const OFFLINE_LABEL = 'Offline · model time 11 AM';

let context;

async function findInDetail(text) {
  return within(await screen.findByTestId('network-detail')).findByText(text);
}

async function enableAirplaneMode() {
  context.api.reset();
  context.api.onAny().networkError();
  await act(async () => onlineManager.setOnline(false));
}

function restoreReadingRoute() {
  context.api.reset();
  context.api.onGet(READING_PATH).reply(200, buildReading());
}

async function reopenNetwork() {
  await restartApp(context);
  await openNetwork();
}

beforeEach(async () => {
  context = createTestContext();
  await renderApp(context);
  await openNetwork();
  await findInDetail(FRESH_LABEL);
});

test('airplane mode labels the open reading as offline', async () => {
  await enableAirplaneMode();
  expect(await findInDetail(OFFLINE_LABEL)).toBeOnTheScreen();
});

test('a cold start in airplane mode reaches the cached reading', async () => {
  await enableAirplaneMode();
  await reopenNetwork();
  expect(await findInDetail(OFFLINE_LABEL)).toBeOnTheScreen();
});

test.each([
  ['at another location', { lat: 35.2, lon: -82.7 }],
  ['with location denied', 'denied'],
])('a cold start in airplane mode reaches it %s', async (_name, position) => {
  context.services.location.position = position;
  await enableAirplaneMode();
  await reopenNetwork();
  expect(await findInDetail(OFFLINE_LABEL)).toBeOnTheScreen();
});

test.each([
  ['an unreachable server', route => route.networkError()],
  ['a timeout', route => route.timeout()],
  ['a 503', route => route.reply(503)],
  ['a captive portal', route => route.reply(200, '<html>Sign in to Wi-Fi</html>')],
])('%s leaves the cached reading on screen, with the retry banner', async (_name, setReply) => {
  setReply(context.api.onGet(READING_PATH));
  await reopenNetwork();
  expect(await findInDetail(OFFLINE_LABEL)).toBeOnTheScreen();
  expect(await findInDetail('Can’t reach Treadcast.')).toBeOnTheScreen();
});

test('an invalid reply does not replace the cache', async () => {
  const cachedJson = await storage.getItem('reading:bent-creek');
  context.api.onGet(READING_PATH).reply(200, { networkId: 'bent-creek' });
  await reopenNetwork();
  await findInDetail(OFFLINE_LABEL);
  expect(await storage.getItem('reading:bent-creek')).toBe(cachedJson);
});

test('a corrupt reading does not affect the settings', async () => {
  await act(async () => updateSettings({ units: 'metric' }));
  await storage.setItem('reading:bent-creek', '{"version":1,"val');
  await restartApp(context);
  expect(await screen.findByText('Within 25 km of you')).toBeOnTheScreen();
});

test('recovers on reconnect', async () => {
  await enableAirplaneMode();
  await reopenNetwork();
  await findInDetail('Can’t reach Treadcast.');
  restoreReadingRoute();
  await act(async () => onlineManager.setOnline(true));
  expect(await findInDetail(FRESH_LABEL)).toBeOnTheScreen();
});

describe('after a server outage ends', () => {
  beforeEach(async () => {
    context.api.onGet(READING_PATH).reply(503);
    await reopenNetwork();
    await findInDetail(OFFLINE_LABEL);
    restoreReadingRoute();
  });

  test('Retry loads the reading', async () => {
    await userEvent.press(await findInDetail('Retry'));
    expect(await findInDetail(FRESH_LABEL)).toBeOnTheScreen();
  });

  test('the reading loads by itself within 30 seconds', async () => {
    await advanceTime(30_000);
    expect(await findInDetail(FRESH_LABEL)).toBeOnTheScreen();
  });
});
