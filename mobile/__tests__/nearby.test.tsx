import { act, screen, within } from '@testing-library/react-native';
import { FakeNetworkMap } from '@treadcast/dev/app/FakeNetworkMap';
import { getWatchedIds } from '../src/stores/watchStore';
import { buildNetworkSummary } from './support/builders';
import { createTestContext, pressControl, renderApp, restartApp } from './support/renderApp';

const NETWORKS = [
  buildNetworkSummary({ id: 'kolo', name: 'Kolo', distanceKm: 3.2 }),
  buildNetworkSummary({ getPoint: hourOffset => ({ score: hourOffset < 3 ? 30 : 70 }) }),
];

function listNearbyRequests(api) {
  return api.history.get.filter(request => request.url === '/networks');
}

function selectMapLocation(location) {
  return act(async () => screen.UNSAFE_getByType(FakeNetworkMap).props.onLocationSelect(location));
}

describe('with location granted', () => {
  let context;

  beforeEach(async () => {
    context = createTestContext();
    context.services.location.position = { lat: 35.595123, lon: -82.551456 };
    context.api.onGet('/networks').reply(200, { networks: NETWORKS, isOutsideRadius: false });
    await renderApp(context);
    await screen.findByText('Kolo');
  });

  test('lists networks by distance, each with its verdict', () => {
    const [firstRow, secondRow] = screen.getAllByTestId(/^network-/);
    expect(firstRow).toHaveTextContent(/Kolo.*2 mi.*PRIME/);
    expect(secondRow).toHaveTextContent(/Bent Creek.*7\.5 mi.*SOFT/);
  });

  test('watches nothing on a fresh install', () => {
    expect(getWatchedIds()).toEqual([]);
  });

  test('a row shows its model time and when it will be rideable', () => {
    const row = within(screen.getByTestId('network-bent-creek'));
    expect(row.getByText('Fresh · model time 11 AM')).toBeOnTheScreen();
    expect(row.getByText('Rideable from 3 PM today')).toBeOnTheScreen();
  });

  test('all rows cost one request', () => {
    const networkRequests = context.api.history.get.filter(({ url }) =>
      url.startsWith('/networks'),
    );
    expect(networkRequests).toHaveLength(1);
  });

  test('sends a rounded position and the radius in km', () => {
    expect(listNearbyRequests(context.api)[0].params).toEqual({
      lat: 35.6,
      lon: -82.55,
      radius: 40.2336,
    });
  });

  test('"Use my location" discards a location selected on the map', async () => {
    await selectMapLocation({ lat: 40, lon: -105 });
    await pressControl('Use my location');
    expect(await screen.findByText('Within 25 mi of you')).toBeOnTheScreen();
  });

  test('falls back to the last known location after a timeout', async () => {
    context.services.location.position = 'unavailable';
    await restartApp(context);
    expect(await screen.findByText('Within 25 mi of your last known location')).toBeOnTheScreen();
  });

  test('discards the last known location when the permission is revoked', async () => {
    context.services.location.position = 'denied';
    await restartApp(context);
    expect(await screen.findByText('Where do you ride?')).toBeOnTheScreen();
  });
});

test('says so when the nearest networks are outside the radius', async () => {
  const context = createTestContext();
  context.api.onGet('/networks').reply(200, { networks: NETWORKS, isOutsideRadius: true });
  await renderApp(context);
  expect(await screen.findByText(/Nothing within 25 mi of you/)).toBeOnTheScreen();
});

test('lists networks in a build without a map', async () => {
  const context = createTestContext();
  context.services.NetworkMap = null;
  await renderApp(context);
  expect(await screen.findByText('Bent Creek')).toBeOnTheScreen();
});

describe.each(['denied', 'unavailable'])('with location %s', position => {
  let context;

  beforeEach(async () => {
    context = createTestContext();
    context.services.location.position = position;
    await renderApp(context);
  });

  test('a prompt replaces the list', async () => {
    expect(
      await screen.findByText(/Search for a network or town, or pick a spot on the map/),
    ).toBeOnTheScreen();
    expect(listNearbyRequests(context.api)).toEqual([]);
  });

  test('a location selected on the map loads the list', async () => {
    await screen.findByText('Where do you ride?');
    await selectMapLocation({ lat: 40.016, lon: -105.27 });
    expect(await screen.findByText('Bent Creek')).toBeOnTheScreen();
    expect(listNearbyRequests(context.api)[0].params).toMatchObject({ lat: 40.02, lon: -105.27 });
  });
});

test('a refused permission request leads to the system settings', async () => {
  const context = createTestContext();
  context.services.location.position = 'denied';
  await renderApp(context);
  await pressControl('Use my location');
  expect(await screen.findByText('Allow location in Settings')).toBeOnTheScreen();
});
