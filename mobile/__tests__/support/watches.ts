import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import { buildEntitlement, buildWatch } from './accountApi';
import { buildReading } from './builders';
import { advanceTime, createTestContext, pressControl, renderApp } from './renderApp';

const getSoftPoint = () => ({ score: 30 });

export const BENT_CREEK_WATCH = buildWatch();
export const KOLO_WATCH = buildWatch({ id: 'kolo', name: 'Kolo', getPoint: getSoftPoint });

/** A free installation that watches Bent Creek, which is PRIME. */
export function createFreeContext() {
  const context = createTestContext();
  context.account.watches = [BENT_CREEK_WATCH];
  context.api
    .onGet('/networks/kolo/reading')
    .reply(200, buildReading({ network: KOLO_WATCH.network, getPoint: getSoftPoint }));
  return context;
}

/** A Pro installation that also watches Kolo, which is SOFT. */
export function createProContext() {
  const context = createFreeContext();
  context.account.watches = [BENT_CREEK_WATCH, KOLO_WATCH];
  context.account.entitlement = buildEntitlement(30);
  return context;
}

export function openWatchedTab() {
  return pressControl(/^Watched, tab/);
}

export async function renderWatchedTab(context) {
  await renderApp(context);
  await openWatchedTab();
  return context;
}

export function getWatchCard(networkId) {
  return within(screen.getByTestId(`watch-card-${networkId}`));
}

export async function toggleAlert(networkId, name) {
  await userEvent.press(getWatchCard(networkId).getByRole('switch', { name }));
  await advanceTime(0);
}

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await advanceTime(0);
}

export function listRequests(api, method, url) {
  return api.history[method].filter(request => request.url === url);
}

export function getLastBody(api, method, url) {
  return JSON.parse(listRequests(api, method, url).at(-1).data);
}
