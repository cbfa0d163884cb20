import { screen } from '@testing-library/react-native';
import { updateSettings, useSettingsStore } from '../src/stores/settingsStore';
import { createTestContext, pressControl, renderApp, restartApp } from './support/renderApp';

let context;

async function skipAllSteps() {
  await pressControl('Skip');
  await pressControl('Skip');
  await pressControl('Skip');
}

beforeEach(async () => {
  context = createTestContext();
  updateSettings({ hasCompletedOnboarding: false });
  jest.spyOn(context.services.location, 'requestPermission');
  jest.spyOn(context.services.push, 'requestPermission');
  await renderApp(context);
});

test('starts with the disclaimer', async () => {
  expect(
    await screen.findByText(/estimates made from weather, not trail reports/),
  ).toBeOnTheScreen();
});

test('requests location, then notifications', async () => {
  const { location, push } = context.services;
  await pressControl('Got it');
  await pressControl('Use my location');
  expect(location.requestPermission).toHaveBeenCalledTimes(1);
  expect(push.requestPermission).not.toHaveBeenCalled();

  await pressControl('Turn on alerts');
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('skipping every step reaches Nearby without a permission request', async () => {
  await skipAllSteps();
  expect(await screen.findByTestId('nearby-screen')).toBeOnTheScreen();
  expect(context.services.location.requestPermission).not.toHaveBeenCalled();
  expect(context.services.push.requestPermission).not.toHaveBeenCalled();
});

test('continues when a permission request fails', async () => {
  context.services.location.requestPermission.mockRejectedValue(new Error('No activity'));
  await pressControl('Got it');
  await pressControl('Use my location');
  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
});

test('is not shown again after a restart', async () => {
  await skipAllSteps();
  await restartApp(context);
  expect(await screen.findByTestId('nearby-screen')).toBeOnTheScreen();
});

test('the first units and clock follow the region of the device', async () => {
  Object.assign(context.services.locale, { country: 'CA', is24HourClock: true });
  await skipAllSteps();
  expect(useSettingsStore.getState()).toMatchObject({ units: 'metric', clock: '24h' });
});
