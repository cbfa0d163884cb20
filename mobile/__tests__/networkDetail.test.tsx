import { act, screen } from '@testing-library/react-native';
import { HOUR_MS } from '@treadcast/common';
import { Linking } from 'react-native';
import { Path } from 'react-native-svg';
import { NetworkDetailScreen } from '../src/screens/NetworkDetailScreen';
import { updateSettings } from '../src/stores/settingsStore';
import { buildLocalTime, buildNetwork, buildReading, NOW_MS } from './support/builders';
import { openDetail } from './support/chart';
import {
  advanceTime,
  createTestContext,
  openNetwork,
  pressControl,
  renderApp,
} from './support/renderApp';

function getPathData(name) {
  const path = screen
    .UNSAFE_getAllByType(Path)
    .find(({ props }) => props.testID === `path-${name}`);
  return path.props.jestAnimatedProps.value.d;
}

async function advanceHours({ services }, hourCount) {
  services.clock.setTime(NOW_MS + hourCount * HOUR_MS);
  await advanceTime(10_000);
}

function setRouteTime(time) {
  const { navigation } = screen.UNSAFE_getByType(NetworkDetailScreen).props;
  return act(async () => navigation.setParams({ time }));
}

test('the exposure toggle adds the shaded line', async () => {
  await openDetail();
  expect(getPathData('shadedPast')).toBe('');
  await pressControl('Exposed and shaded', 'switch');
  await advanceTime(100);
  expect(getPathData('shadedPast')).toMatch(/^M.+L/);
  expect(getPathData('shadedPast')).not.toBe(getPathData('scorePast'));
});

test('a network without the exposure split has no toggle', async () => {
  await openDetail(buildReading({ network: buildNetwork({ hasExposureSplit: false }) }));
  expect(screen.queryByText('Exposed and shaded')).toBeNull();
});

test('metric units and the 24-hour clock apply to the readout and the inputs', async () => {
  updateSettings({ units: 'metric', clock: '24h' });
  await openDetail();
  await pressControl('Next hour');
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/^13:00 today.*15°C10 km\/h/);
  expect(screen.getByTestId('inputs-card')).toHaveTextContent(
    /2\.5 mm.*12\.7 mm.*25\.4 mm.*15°C.*10 km\/h.*Loam.*Moderate.*Sun 12:00/,
  );
});

test.each([
  [buildLocalTime(46), /^Sat 10 AM/],
  [buildLocalTime(200), /^Sun 12 PM/],
  ['not a time', /^12 PM today/],
])('the time parameter %s selects the nearest hour in range', async (time, expectedText) => {
  await openDetail();
  await setRouteTime(time);
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(expectedText);
});

test('the verdict advances as hours pass', async () => {
  const getPoint = hourOffset => ({ score: hourOffset < 3 ? 30 : 70 });
  await advanceHours(await openDetail(buildReading({ getPoint })), 3);
  expect(screen.getByTestId('verdict-card')).toHaveTextContent(/^RIDEABLE70/);
});

test('a stale reading says so, and dates its inputs', async () => {
  await advanceHours(await openDetail(), 20);
  expect(screen.getByTestId('verdict-card')).toHaveTextContent(/old forecast.*Stale/);
  expect(screen.getByText('As of Thu 12 PM, when this was last updated')).toBeVisible();
});

test('past the last point there is no verdict', async () => {
  await advanceHours(await openDetail(), 80);
  expect(screen.getByTestId('verdict-card')).toHaveTextContent(/^No estimate.*has run out/);
});

test.each([
  ['We can’t find that network', 404, { error: { code: 'NETWORK_NOT_FOUND', message: '' } }],
  ['We can’t find that network', 400, { error: { code: 'INVALID_REQUEST', message: '' } }],
  ['Nothing saved for this network', 503, {}],
  ['No estimate yet', 200, buildReading({ hourlyPoints: [], modelTime: null })],
])('shows "%s" for a reply with status %i', async (expectedText, status, body) => {
  const context = createTestContext();
  context.api.onGet('/networks/bent-creek/reading').reply(status, body);
  await renderApp(context);
  await openNetwork();
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  ['https://trails.example/status', 'https://trails.example/status'],
  [null, 'x-web-search://?Bent%20Creek%20Asheville%20NC%20trail%20status'],
])('with statusUrl %s, the land manager link opens %s', async (statusUrl, expectedUrl) => {
  Linking.openURL.mockResolvedValue();
  await openDetail(buildReading({ network: buildNetwork({ statusUrl }) }));
  await pressControl(/land manager|trail status/, 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
