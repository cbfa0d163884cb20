import { findPointAt, HOUR_MS } from '@treadcast/common';
import { generateWeather } from '@treadcast/dev/weather/generateWeather.ts';
import { DRY_WEATHER } from '@treadcast/dev/weather/weatherSource.ts';
import { upsertNetworks } from '../src/db/networks.ts';
import { refreshWeather } from '../src/jobs/refreshWeather.ts';
import {
  buildCatalogNetwork,
  createWeatherSource,
  START_HOUR_MS,
  startTestServer,
} from './support/testServer.ts';

const recentStorm = createWeatherSource(hour => ({ precipMm: hour === -2 ? 15 : 0 }));

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

function refreshFrom(source, options) {
  server.weatherServer.source = source;
  return refreshWeather(server.dependencies, options);
}

async function fetchReading() {
  const client = await server.createProClient();
  return (await client.get('/networks/bent-creek/reading').expect(200)).body;
}

async function fetchPoint(hourOffset) {
  return findPointAt((await fetchReading()).hourlyPoints, START_HOUR_MS + hourOffset * HOUR_MS);
}

describe('a first load', () => {
  test('fetches 60 past days', async () => {
    await server.runJobs();
    expect(server.weatherServer.requests[0].past_days).toBe(60);
  });

  test('starts at the first hour that the weather API still has', async () => {
    await refreshFrom(createWeatherSource(hour => (hour < -500 ? { precipMm: null } : {})));
    expect(Date.parse((await fetchReading()).hourlyPoints[0].time)).toBe(
      START_HOUR_MS - 500 * HOUR_MS,
    );
  });

  test('ends the forecast at the last complete hour', async () => {
    await refreshFrom(createWeatherSource(hour => (hour > 30 ? { windKph: null } : {})));
    expect((await fetchReading()).forecastEndsAt).toBe('2027-01-08T18:00:00-05:00');
  });

  test('gives no estimate after a day of missing rain', async () => {
    await refreshFrom(
      createWeatherSource(hour => (hour > -30 && hour <= -6 ? { precipMm: null } : {})),
    );
    expect(await fetchPoint(0)).toBeUndefined();
  });

  test('counts snow that fell before the fetched history', async () => {
    await refreshFrom(() => ({ ...DRY_WEATHER, tempC: -8, snowDepthM: 0.5 }));
    expect((await fetchPoint(0)).surfaceState).toBe('SNOW_COVERED');
  });
});

describe('a later refresh', () => {
  beforeEach(async () => {
    await refreshFrom(recentStorm);
    server.advanceHours(1);
  });

  test('revises past hours', async () => {
    await refreshFrom(createWeatherSource(hour => ({ precipMm: hour === -2 ? 4 : 0 })));
    expect((await fetchPoint(-2)).precipMm).toBe(4);
  });

  test('keeps a stored value where the response has a null', async () => {
    await refreshFrom(createWeatherSource(hour => (hour < 0 ? { precipMm: null } : {})));
    expect((await fetchPoint(-2)).precipMm).toBe(15);
  });

  test('back-fills the hours of an outage', async () => {
    server.advanceHours(14 * 24);
    await refreshFrom(createWeatherSource(hour => ({ precipMm: hour === 5 ? 9 : 0 })));
    expect((await fetchPoint(5)).precipMm).toBe(9);
  });

  test('does not fill missing rain from a long-range forecast', async () => {
    server.advanceHours(120);
    await refreshFrom(
      createWeatherSource(hour => (hour > 80 && hour < 110 ? { precipMm: null } : {})),
    );
    expect(await fetchPoint(121)).toBeUndefined();
  });

  test('keeps the model time if the response has only nulls', async () => {
    const { modelTime } = await fetchReading();
    await refreshFrom(() => ({}));
    expect((await fetchReading()).modelTime).toBe(modelTime);
  });

  test('skips a network whose weather is younger than maxAgeMs', async () => {
    expect(await refreshFrom(recentStorm, { maxAgeMs: 2 * HOUR_MS })).toMatchObject({
      totalCount: 0,
    });
  });

  test('applies a corrected terrain, however young the weather', async () => {
    const { score } = await fetchPoint(0);
    await upsertNetworks(server.pool, [buildCatalogNetwork({ terrain: 'sand' })]);
    await refreshFrom(recentStorm, { maxAgeMs: 2 * HOUR_MS });
    expect((await fetchPoint(0)).score).toBeGreaterThan(score);
  });

  test('replaces the whole history of a network that was moved', async () => {
    await upsertNetworks(server.pool, [buildCatalogNetwork({ lat: 36 })]);
    await refreshFrom(() => ({ ...DRY_WEATHER, tempC: 31 }), { maxAgeMs: 2 * HOUR_MS });
    expect((await fetchPoint(-700)).tempC).toBe(31);
  });
});

test('pruning history changes no remaining score', async () => {
  const getColdWeather = (_location, timeMs) => generateWeather({ lat: 55, lon: -100 }, timeMs);
  const listScores = points =>
    points.map(point => [point.time, point.score, point.shadedScore, point.surfaceState]);
  await refreshFrom(getColdWeather);
  const { hourlyPoints: pointsBefore } = await fetchReading();

  server.advanceHours(240);
  await refreshFrom(getColdWeather);
  server.advanceHours(240);
  await refreshFrom(getColdWeather);

  const { hourlyPoints: pointsAfter } = await fetchReading();
  expect(listScores(pointsAfter.slice(0, 240))).toEqual(listScores(pointsBefore.slice(480, 720)));
});

describe('with three batches', () => {
  beforeEach(() =>
    upsertNetworks(
      server.pool,
      Array.from({ length: 100 }, (_, index) => buildCatalogNetwork({ id: `network-${index}` })),
    ),
  );

  test('progress is reported after each batch', async () => {
    const counts = [];
    await refreshFrom(recentStorm, {
      onProgress: progress => counts.push(progress.refreshedCount),
    });
    expect(counts).toEqual([50, 100, 101]);
  });

  test('a failed batch does not stop the others', async () => {
    server.weatherServer.faults = [{ status: 400 }];
    expect(await refreshFrom(recentStorm)).toMatchObject({ refreshedCount: 51, failedCount: 50 });
  });

  test('after a 429, the load resumes with the networks still missing', async () => {
    server.weatherServer.faults = [null, { status: 429, headers: { 'Retry-After': '1' } }];
    await refreshFrom(recentStorm);
    expect(server.weatherServer.requests.map(request => request.latitude.length)).toEqual([
      50, 50, 50, 1,
    ]);
  });
});
