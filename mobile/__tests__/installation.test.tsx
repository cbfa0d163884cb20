import { screen } from '@testing-library/react-native';
import { getInstallId } from '../src/offline/installId';
import { advanceTime, pressControl, renderApp } from './support/renderApp';
import {
  createFreeContext,
  createProContext,
  getLastBody,
  listRequests,
  returnToForeground,
} from './support/watches';

async function renderSettings(context) {
  await renderApp(context);
  await pressControl('Settings');
  return context;
}

async function getSentSettings({ api }) {
  await advanceTime(0);
  return getLastBody(api, 'put', '/installation');
}

test('sends a push token that is not the bearer id', async () => {
  const context = await renderSettings(createFreeContext());
  const { pushToken } = await getSentSettings(context);
  expect(new Set(context.services.push.registeredTokens)).toEqual(new Set([pushToken]));
  expect(pushToken).not.toBe(await getInstallId());
});

test('sends a notification toggle', async () => {
  const context = await renderSettings(createProContext());
  await pressControl(/Rain warning/, 'switch');
  const { enabledAlerts } = await getSentSettings(context);
  expect(enabledAlerts).toEqual({ readyAlert: true, primeAlert: true, rainWarning: false });
});

test('sends a change and its reversal', async () => {
  const context = await renderSettings(createFreeContext());
  await pressControl('Metric', 'radio');
  expect((await getSentSettings(context)).units).toBe('metric');
  await pressControl('Imperial', 'radio');
  expect((await getSentSettings(context)).units).toBe('imperial');
});

test('sends nothing while the values are unchanged', async () => {
  const { api } = await renderSettings(createFreeContext());
  api.resetHistory();
  await pressControl('Dark', 'radio');
  await returnToForeground();
  expect(listRequests(api, 'put', '/installation')).toEqual([]);
});

test('sends a new time zone on foreground', async () => {
  const context = await renderSettings(createFreeContext());
  context.services.locale.getTimeZone = () => 'America/Denver';
  await returnToForeground();
  expect((await getSentSettings(context)).timeZone).toBe('America/Denver');
});

test('retries a change that failed', async () => {
  const context = await renderSettings(createFreeContext());
  context.api.onPut('/installation').networkError();
  await pressControl('24-hour', 'radio');
  await advanceTime(0);
  context.api.resetHistory();
  await advanceTime(30_000);
  expect((await getSentSettings(context)).clock).toBe('24h');
});

test('with notifications denied, only the roundup can be changed', async () => {
  const context = createProContext();
  context.services.notifier.permission = 'denied';
  await renderSettings(context);
  await screen.findByText('Open system settings');
  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(3);
  expect(screen.getByRole('switch', { name: /Saturday roundup/ })).toBeEnabled();
});

describe('the roundup area', () => {
  test('is rounded to 0.1 degrees', async () => {
    const context = createProContext();
    context.services.location.position = { lat: 35.5712, lon: -82.5349 };
    await renderSettings(context);
    const { roundupArea } = await getSentSettings(context);
    expect(roundupArea).toEqual({ lat: 35.6, lon: -82.5, radius: 40.2336 });
  });

  test('is not sent on the free tier', async () => {
    const context = await renderSettings(createFreeContext());
    expect((await getSentSettings(context)).roundupArea).toBeNull();
  });

  test('is cleared when the roundup is turned off', async () => {
    const context = await renderSettings(createProContext());
    await pressControl(/Saturday roundup/, 'switch');
    expect(await getSentSettings(context)).toMatchObject({
      roundupEnabled: false,
      roundupArea: null,
    });
  });
});
