import { networkListSchema } from '@treadcast/common';
import { buildCatalogNetwork, createWeatherSource, startTestServer } from './support/testServer.ts';

// 1.11 km apart, northward from the origin.
const networks = Array.from({ length: 101 }, (_, index) =>
  buildCatalogNetwork({ id: `network-${index}`, lat: 35.5 + index / 100 }),
);

let server;
beforeAll(async () => {
  server = await startTestServer({
    networks,
    weatherSource: createWeatherSource(hour => ({ precipMm: hour === -2 ? 18 : 0 })),
  });
  await server.runJobs();
});
afterAll(() => server.stop());

async function fetchNearby(query) {
  const { body } = await server
    .createClient()
    .get('/networks')
    .query({ lat: 35.5, lon: -82.6, radius: 3, ...query })
    .expect(200);
  return networkListSchema.parse(body);
}

test('the networks in the radius are sorted by distance', async () => {
  const list = await fetchNearby();
  expect(list.networks.map(network => network.distanceKm)).toEqual([0, 1.11, 2.22]);
});

test('a list has at most 100 networks', async () => {
  expect((await fetchNearby({ radius: 200 })).networks).toHaveLength(100);
});

test.each([
  ['just outside it', { lat: 35 }],
  ['at the South Pole', { lat: -90 }],
  ['on the antimeridian', { lon: 180 }],
])('an empty radius %s gives the nearest five', async (_location, query) => {
  const list = await fetchNearby(query);
  expect([list.isOutsideRadius, list.networks.length]).toEqual([true, 5]);
});

test('conditions agree with the reading', async () => {
  const { conditions } = (await fetchNearby()).networks[0];
  const { body } = await server.createClient().get('/networks/network-0/reading');
  const upcomingPoints = body.hourlyPoints.slice(240, 312);
  expect(conditions).toEqual({
    score: upcomingPoints[0].score,
    verdict: upcomingPoints[0].verdict,
    surfaceState: upcomingPoints[0].surfaceState,
    modelTime: body.modelTime,
    nextRideableTime: upcomingPoints.find(point => point.score >= 60).time,
    forecastStartTime: '2027-01-07T12:00:00-05:00',
    forecastScores: upcomingPoints.map(point => point.score),
  });
});
