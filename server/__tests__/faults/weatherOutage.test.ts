import { findPointAt, HOUR_MS } from '@treadcast/common';
import { refreshWeather } from '../../src/jobs/refreshWeather.ts';
import { createWeatherClient } from '../../src/weather/weatherClient.ts';
import { createWeatherSource, START_HOUR_MS, startTestServer } from '../support/testServer.ts';

const ATTEMPT_COUNT = 4;

let server;
let readingBeforeOutage;
beforeEach(async () => {
  server = await startTestServer();
  await server.runJobs();
  readingBeforeOutage = await fetchReading();
});
afterEach(() => server.stop());

async function fetchReading() {
  return (await server.createClient().get('/networks/bent-creek/reading').expect(200)).body;
}

/** Runs a refresh in which every attempt meets `fault`, without the delays between attempts. */
async function refreshWithFault(fault) {
  const config = {
    ...server.dependencies.config,
    ...(fault === 'no-response' && { WEATHER_TIMEOUT_SECONDS: 0.05 }),
  };
  const weatherClient = createWeatherClient({
    ...server.dependencies,
    config,
    sleep: async () => {},
  });
  server.weatherServer.faults = Array(ATTEMPT_COUNT).fill(fault);
  return refreshWeather({ ...server.dependencies, weatherClient });
}

test.each([
  ['hangs', 'no-response'],
  ['rate-limits', { status: 429, headers: { 'Retry-After': '60' } }],
  ['is down', { status: 503 }],
  ['sends broken JSON', 'truncated-json'],
])('a reading keeps its model time while the weather API %s', async (_behavior, fault) => {
  server.advanceHours(3);
  expect(await refreshWithFault(fault)).toMatchObject({ failedCount: 1 });
  expect((await fetchReading()).modelTime).toBe(readingBeforeOutage.modelTime);
});

describe('after two days without the weather API', () => {
  beforeEach(async () => {
    for (let hour = 0; hour < 48; hour += 12) {
      server.advanceHours(12);
      await refreshWithFault({ status: 503 });
    }
  });

  test('the current hour is served from the old forecast, with its true model time', async () => {
    const { hourlyPoints, modelTime } = await fetchReading();
    const oldPoint = findPointAt(readingBeforeOutage.hourlyPoints, server.clock.now());
    expect(findPointAt(hourlyPoints, server.clock.now()).score).toBe(oldPoint.score);
    expect(modelTime).toBe(readingBeforeOutage.modelTime);
  });

  test('health reports the age of the weather', async () => {
    const { body } = await server.createClient().get('/health').expect(200);
    expect(body.weather.newestAgeMinutes / 60).toBeCloseTo(48, 1);
  });

  test('the next refresh stores the rain that fell meanwhile', async () => {
    server.weatherServer.source = createWeatherSource(hour => ({ precipMm: hour === 1 ? 20 : 0 }));
    await server.runJobs();
    const { hourlyPoints } = await fetchReading();
    expect(findPointAt(hourlyPoints, START_HOUR_MS + HOUR_MS).precipMm).toBe(20);
  });
});
