import { dayPlanSchema, HOUR_MS } from '@treadcast/common';
import { DRY_WEATHER } from '@treadcast/dev/weather/weatherSource.ts';
import { upsertNetworks } from '../src/db/networks.ts';
import { buildCatalogNetwork, START_HOUR_MS, startTestServer } from './support/testServer.ts';

const SATURDAY = '2027-01-09';
const SATURDAY_MS = Date.parse('2027-01-09T00:00:00-05:00');
const ASHEVILLE = { lat: 35.5, lon: -82.6, radius: 40 };
const OAHU = { lat: 21.4, lon: -157.8 };
const NEWFOUNDLAND = { lat: 47.6, lon: -52.7 };

/** Millimeters of rain, by latitude and by the local hour of Saturday. */
const RAIN_MM = { 35.5: { 4: 60 }, 35.55: { 11: 0.3 } };

let server;
let client;
beforeAll(async () => {
  server = await startTestServer({
    networks: [
      buildCatalogNetwork({ id: 'storm', lat: 35.5 }),
      buildCatalogNetwork({ id: 'shower', lat: 35.55 }),
      buildCatalogNetwork({ id: 'dry', lat: 35.6 }),
      buildCatalogNetwork({ id: 'oahu', ...OAHU, time_zone: 'Pacific/Honolulu' }),
      buildCatalogNetwork({ id: 'newfoundland', ...NEWFOUNDLAND, time_zone: 'America/St_Johns' }),
    ],
    weatherSource: ({ lat }, timeMs) => ({
      ...DRY_WEATHER,
      precipMm: RAIN_MM[lat]?.[(timeMs - SATURDAY_MS) / HOUR_MS] ?? 0,
    }),
  });
  await server.runJobs();
  await upsertNetworks(server.pool, [buildCatalogNetwork({ id: 'no-weather', lat: 35.51 })]);
  client = await server.createProClient();
});
beforeEach(() => server.clock.setTime(START_HOUR_MS));
afterAll(() => server.stop());

async function getPlan(query = {}) {
  const { body } = await client
    .get('/planner')
    .query({ ...ASHEVILLE, date: SATURDAY, ...query })
    .expect(200);
  return dayPlanSchema.parse(body);
}

async function getPlannedNetwork(networkId, query) {
  return (await getPlan(query)).networks.find(({ id }) => id === networkId);
}

test.each(['/planner', '/roundup'])('%s is refused on the free tier', async path => {
  const query = { ...ASHEVILLE, date: SATURDAY };
  const { body } = await server.createClient().get(path).query(query).expect(403);
  expect(body.error.code).toBe('PRO_REQUIRED');
});

test('the networks in the radius are ranked best first', async () => {
  const { networks } = await getPlan();
  expect(networks.map(({ id }) => id)).toEqual(['dry', 'shower', 'storm', 'no-weather']);
});

test('networks with equal days are ranked by distance', async () => {
  const { networks } = await getPlan({ lat: 35.56, date: '2027-01-08' });
  expect(networks.map(({ id }) => id)).toEqual(['shower', 'dry', 'storm', 'no-weather']);
});

test.each([
  ['dry', ASHEVILLE, '08:00:00-05:00', '18:00:00-05:00'],
  ['oahu', OAHU, '07:00:00-10:00', '18:00:00-10:00'],
  ['newfoundland', NEWFOUNDLAND, '07:30:00-03:30', '16:30:00-03:30'],
])('the window of %s spans its local daylight', async (networkId, location, start, end) => {
  expect((await getPlannedNetwork(networkId, location)).bestWindow).toEqual({
    startTime: `${SATURDAY}T${start}`,
    endTime: `${SATURDAY}T${end}`,
    verdict: 'PRIME',
  });
});

test('a window starts after the last point that shows rain', async () => {
  const { bestWindow } = await getPlannedNetwork('shower');
  expect(bestWindow.startTime).toBe('2027-01-09T12:00:00-05:00');
});

test('a wet network has a verdict and no window', async () => {
  const network = await getPlannedNetwork('storm');
  expect(network).toMatchObject({ bestWindow: null, dayVerdict: 'STAY_OFF' });
});

test('a network with no weather has neither a verdict nor a window', async () => {
  const network = await getPlannedNetwork('no-weather');
  expect(network).toMatchObject({ bestWindow: null, dayVerdict: null });
});

test.each([12, 13])("at %i:00, today's window starts at the current hour", async hour => {
  server.advanceHours(hour - 12);
  const { bestWindow } = await getPlannedNetwork('dry', { date: '2027-01-07' });
  expect(bestWindow.startTime).toBe(`2027-01-07T${hour}:00:00-05:00`);
});

test('in the evening, today is still the local date and has no window', async () => {
  server.advanceHours(10);
  const { date, networks } = await getPlan({ date: '2027-01-07' });
  expect([date, networks[0].bestWindow]).toEqual(['2027-01-07', null]);
});

test.each([
  ['0000-01-01', '2027-01-07'],
  ['2027-01-06', '2027-01-07'],
  ['2027-01-12', '2027-01-11'],
  ['9999-12-31', '2027-01-11'],
])('the date %s is clamped to %s', async (date, expectedDate) => {
  expect(await getPlan({ date })).toEqual(await getPlan({ date: expectedDate }));
});

test('an area with no network has an empty plan', async () => {
  expect(await getPlan({ lat: 0, lon: 0 })).toEqual({ date: SATURDAY, networks: [] });
});

test('a date that does not exist is refused', async () => {
  const { body } = await client.get('/planner').query({ ...ASHEVILLE, date: '2027-02-30' });
  expect(body.error.message).toBe('date: must be a date in the form YYYY-MM-DD');
});
