import { act, screen } from '@testing-library/react-native';
import { PHONE_SIZE, setWindowSize, TABLET_SIZE } from './support/device';
import { openNetwork, pressControl, renderApp } from './support/renderApp';

beforeEach(async () => {
  setWindowSize(TABLET_SIZE);
  await renderApp();
  await openNetwork();
});

test('the list and the detail are side by side', () => {
  expect(screen.getByTestId('nearby-screen')).toBeVisible();
  expect(screen.getByTestId('network-detail')).toBeVisible();
});

test('narrowing the window keeps the same detail mounted, without the list', async () => {
  const detail = screen.getByTestId('network-detail');
  await act(async () => setWindowSize(PHONE_SIZE));
  expect(detail).toBeOnTheScreen();
  expect(screen.queryByTestId('nearby-screen')).toBeNull();
});

test('Back returns to the list in a narrowed window', async () => {
  await act(async () => setWindowSize(PHONE_SIZE));
  await pressControl('Back');
  expect(screen.getByTestId('nearby-screen')).toBeVisible();
});
