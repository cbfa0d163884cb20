import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '@treadcast/dev/app/fakeServices';
import AxiosMockAdapter from 'axios-mock-adapter';
import { App } from '../../src/App';
import { registerBackgroundSync } from '../../src/lib/backgroundSync';
import { updateSettings } from '../../src/stores/settingsStore';
import { mockAccountApi } from './accountApi';
import { buildNetworkSummary, buildReading, NOW_MS } from './builders';
import { reloadStores } from './device';

/** Fake services and a mock API with one network. Set a route again to replace its reply. */
export function createTestContext() {
  const services = createFakeServices('http://127.0.0.1');
  services.clock.setTime(NOW_MS);
  updateSettings({ hasCompletedOnboarding: true });
  registerBackgroundSync(services);

  const api = new AxiosMockAdapter(services.http);
  api.onGet('/networks').reply(200, { networks: [buildNetworkSummary()], isOutsideRadius: false });
  api.onGet('/networks/bent-creek/reading').reply(200, buildReading());
  return { services, api, account: mockAccountApi(api) };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp({ services, initialUrl } = createTestContext()) {
  render(<App services={services} initialUrl={initialUrl} />);
  await advanceTime(0);
}

/** A cold start: only storage is kept. */
export async function restartApp(context) {
  screen.unmount();
  await reloadStores();
  await renderApp(context);
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openNetwork(networkId = 'bent-creek') {
  await userEvent.press(await screen.findByTestId(`network-${networkId}`));
}
