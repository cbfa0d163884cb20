import { HOUR_MS, readingSchema } from '@treadcast/common';
import {
  buildCatalogNetwork,
  createWeatherSource,
  START_HOUR_MS,
  startTestServer,
} from './support/testServer.ts';

const PATH = '/networks/bent-creek/reading';
const RAIN_MM_BY_HOUR = { 0: 1, [-23]: 2, [-24]: 4, [-72]: 8, [-168]: 16 };

let server;
let client;
beforeEach(async () => {
  server = await startTestServer({
    networks: [
      buildCatalogNetwork(),
      buildCatalogNetwork({ id: 'no-split', has_exposure_split: false }),
    ],
    weatherSource: createWeatherSource(hour => ({ precipMm: RAIN_MM_BY_HOUR[hour] ?? 0 })),
  });
  client = server.createClient();
});
afterEach(() => server.stop());

function getHourOffset(time) {
  return (Date.parse(time) - START_HOUR_MS) / HOUR_MS;
}

function getHourRange({ hourlyPoints }) {
  return [hourlyPoints[0], hourlyPoints.at(-1)].map(point => getHourOffset(point.time));
}

test('a network with no weather yet has a reading with no points', async () => {
  const { body } = await client.get(PATH).expect(200);
  expect(readingSchema.parse(body)).toMatchObject({ modelTime: null, hourlyPoints: [] });
});

test('an unknown network is a 404', async () => {
  const { body } = await client.get('/networks/unknown/reading').expect(404);
  expect(body.error.code).toBe('NETWORK_NOT_FOUND');
});

describe('after a refresh', () => {
  beforeEach(() => server.runJobs());

  test('a reading matches the schema that the app validates with', async () => {
    const { body } = await client.get(PATH);
    expect(readingSchema.parse(body)).toEqual(body);
  });

  test('the free tier gets 240 hours back and 72 ahead', async () => {
    expect(getHourRange((await client.get(PATH)).body)).toEqual([-240, 72]);
  });

  test('Pro gets 720 hours back and 240 ahead', async () => {
    const proClient = await server.createProClient();
    expect(getHourRange((await proClient.get(PATH)).body)).toEqual([-720, 240]);
  });

  test('a range beyond the tier is clamped', async () => {
    const { body } = await client
      .get(PATH)
      .query({ from: '2020-01-01T00:00:00Z', to: '2030-01-01T00:00:00Z' });
    expect(getHourRange(body)).toEqual([-240, 72]);
  });

  test('from and to narrow the range', async () => {
    const { body } = await client
      .get(PATH)
      .query({ from: '2027-01-07T10:00:00-05:00', to: '2027-01-07T20:30:00Z' });
    expect(getHourRange(body)).toEqual([-2, 3]);
  });

  test('forecastEndsAt is the tier limit', async () => {
    expect(getHourOffset((await client.get(PATH)).body.forecastEndsAt)).toBe(72);
  });

  test('only the hours after now are forecast', async () => {
    const { body } = await client.get(PATH);
    expect(getHourOffset(body.hourlyPoints.find(point => point.isForecast).time)).toBe(1);
  });

  test('a rain total includes the current hour and excludes the start of its window', async () => {
    const { body } = await client.get(PATH);
    expect(body.inputs).toMatchObject({ rain24hMm: 3, rain72hMm: 7, rain7dMm: 15 });
  });

  test('with the exposure split, shaded ground is wetter than the score', async () => {
    const point = (await client.get(PATH)).body.hourlyPoints[240];
    expect(point.exposedScore).toBe(point.score);
    expect(point.shadedScore).toBeLessThan(point.score);
  });

  test('without the exposure split, both of its scores are null', async () => {
    const { body } = await client.get('/networks/no-split/reading');
    expect(body.hourlyPoints[240]).toMatchObject({ exposedScore: null, shadedScore: null });
  });

  test.each([
    ['nothing has changed', () => {}, 304],
    ['the weather was refreshed', () => server.runJobs(), 200],
    ['the hour has advanced', () => server.advanceHours(1), 200],
  ])('a conditional request when %s', async (_change, applyChange, expectedStatus) => {
    const { headers } = await client.get(PATH);
    await applyChange();
    const response = await client.get(PATH).set('If-None-Match', headers.etag);
    expect(response.status).toBe(expectedStatus);
  });

  test('a read creates no installation row', async () => {
    await client.get(PATH).expect(200);
    expect((await server.pool.query('SELECT FROM installations')).rowCount).toBe(0);
  });
});
