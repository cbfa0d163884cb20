import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { storage } from '../src/offline/storage';
import { useSettingsStore } from '../src/stores/settingsStore';
import { createTestContext, pressControl, renderApp, restartApp } from './support/renderApp';

let context;

beforeEach(async () => {
  context = createTestContext();
  await renderApp(context);
  await pressControl('Settings');
});

test('units apply to the list at once', async () => {
  await pressControl('Metric', 'radio');
  await pressControl('Back');
  expect(await screen.findByText('Asheville, NC · 12 km')).toBeOnTheScreen();
});

test('the clock applies to the list at once', async () => {
  await pressControl('24-hour', 'radio');
  await pressControl('Back');
  expect(await screen.findByText('Fresh · model time 11:00')).toBeOnTheScreen();
});

test('the radius persists across a restart', async () => {
  await pressControl('50 mi', 'radio');
  await restartApp(context);
  expect(await screen.findByText('Within 50 mi of you')).toBeOnTheScreen();
});

test('the dark appearance overrides the system scheme', async () => {
  await pressControl('Dark', 'radio');
  expect(screen.getByTestId('settings-screen')).toHaveStyle({ backgroundColor: '#101214' });
});

test('the support contact opens a mail to the configured address', async () => {
  Linking.openURL.mockResolvedValue();
  await pressControl('support@treadcast.example', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@treadcast.example');
});

test('a storage read error at launch loses no setting', async () => {
  await pressControl('50 mi', 'radio');
  screen.unmount();
  const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Database is locked'));
  await useSettingsStore.persist.rehydrate();
  await renderApp(context);
  await screen.findByText('Couldn’t open your saved data');

  getItem.mockRestore();
  await pressControl('Try again');
  expect(await screen.findByText('Within 50 mi of you')).toBeOnTheScreen();
});

test('a failed write is shown', async () => {
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  await pressControl('Metric', 'radio');
  setItem.mockRestore();
  expect(await screen.findByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
});
