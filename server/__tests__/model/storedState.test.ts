import { VERDICT_MIN_SCORES } from '@treadcast/common';
import { upsertNetworks } from '../../src/db/networks.ts';
import { refreshWeather } from '../../src/jobs/refreshWeather.ts';
import { parseModelState } from '../../src/model/modelState.ts';
import {
  buildCatalogNetwork,
  createWeatherSource,
  startTestServer,
} from '../support/testServer.ts';

/** As release 1.0.0 stores it. Never add to it: a new field needs a default in the schema. */
const RELEASE_1_0_STATE = {
  version: 1,
  ground: {
    tempC: -4,
    snow: { waterMm: 90, isCovering: true },
    frost: { degreeHours: 900, surfaceDegreeHours: 300, isSurfaceFrozen: true, thawHoursLeft: 24 },
  },
  exposed: {
    wetness: { rainPenalty: 3, baseWetness: 2, coldWetness: 40 },
    drySpellHours: 0,
    surfaceState: 'SNOW_COVERED',
  },
  shaded: {
    wetness: { rainPenalty: 5, baseWetness: 4, coldWetness: 45 },
    drySpellHours: 0,
    surfaceState: 'SNOW_COVERED',
  },
  noEstimateHoursLeft: 0,
};

describe('parseModelState', () => {
  test('reads the state of release 1.0.0', () => {
    expect(parseModelState(RELEASE_1_0_STATE)).toMatchObject(RELEASE_1_0_STATE);
  });

  test('ignores a field of a later release, so that a rollback keeps the state', () => {
    expect(parseModelState({ ...RELEASE_1_0_STATE, laterField: 1 })).toEqual(
      parseModelState(RELEASE_1_0_STATE),
    );
  });

  test('rejects another version', () => {
    expect(parseModelState({ ...RELEASE_1_0_STATE, version: 0 })).toBeNull();
  });
});

describe('the refresh job', () => {
  let server;
  beforeEach(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.stop());

  /** Advances the clock, refreshes the weather, and returns the points up to the current hour. */
  async function refreshAfterDays(dayCount, getOverrides) {
    server.advanceHours(dayCount * 24);
    server.weatherServer.source = createWeatherSource(getOverrides);
    expect(await refreshWeather(server.dependencies)).toMatchObject({ refreshedCount: 1 });
    const client = await server.createProClient();
    const { body } = await client.get('/networks/bent-creek/reading').expect(200);
    return body.hourlyPoints.filter(point => !point.isForecast);
  }

  function storeState(state) {
    return server.pool.query('UPDATE network_hours SET initial_state = $1', [state]);
  }

  const getBareWinter = () => ({ tempC: -8, snowDepthM: 0 });
  const getSnowyWinter = () => ({ tempC: -8, snowDepthM: 0.5 });

  test('a first load in a spring thaw counts snow that fell before the fetched hours', async () => {
    const points = await refreshAfterDays(0, hour => ({
      tempC: hour < -72 ? -8 : 6,
      snowDepthM: 0.5,
    }));
    expect(points.at(-1).surfaceState).toBe('THAWING');
    expect(points.at(-1).score).toBeLessThan(VERDICT_MIN_SCORES.TACKY_CAUTION);
  });

  test('a first load counts a snow depth that starts some hours after the other variables', async () => {
    const points = await refreshAfterDays(0, hour => ({
      tempC: hour < -500 ? null : -8,
      snowDepthM: hour < -494 ? null : 0.5,
    }));
    expect(points.at(-1).surfaceState).toBe('SNOW_COVERED');
  });

  test('snow still counts after the hours of its snowfall are pruned', async () => {
    const getOverrides = hour => ({ ...getBareWinter(), precipMm: hour === -1 ? 30 : 0 });
    await refreshAfterDays(0, getOverrides);
    await refreshAfterDays(40, getOverrides);
    const points = await refreshAfterDays(40, getOverrides);
    expect(points.at(-1).surfaceState).toBe('SNOW_COVERED');
  });

  test('frost still counts after the hours of its freeze are pruned', async () => {
    const getOverrides = hour => ({ tempC: hour < 0 ? -8 : 0 });
    await refreshAfterDays(0, getOverrides);
    await refreshAfterDays(40, getOverrides);
    const points = await refreshAfterDays(40, getOverrides);
    expect(points.at(-1).surfaceState).toBe('FROZEN');
  });

  test('no past point changes over 20 daily refreshes with snow, thaws and gaps', async () => {
    const getOverrides = hour => ({
      tempC: Math.round(70 * Math.sin(hour / 90) + 50 * Math.sin((hour * Math.PI) / 12)) / 10,
      precipMm: Math.abs(hour) % 130 < 5 ? 1.3 : 0,
      ...(Math.abs(hour) % 50 < 2 && { tempC: null }),
      ...(hour > -660 && hour < -630 && { precipMm: null }),
    });
    let previousPoints = await refreshAfterDays(0, getOverrides);
    for (let day = 0; day < 20; day++) {
      const points = await refreshAfterDays(1, getOverrides);
      const retainedPoints = points.slice(0, -24);
      expect(retainedPoints).toEqual(previousPoints.slice(-retainedPoints.length));
      previousPoints = points;
    }
  });

  test('revised rain changes no point before its hour', async () => {
    const pointsBefore = await refreshAfterDays(0, hour => ({
      tempC: 5,
      precipMm: hour === -30 ? 8 : 0,
    }));
    const pointsAfter = await refreshAfterDays(0, hour => ({
      tempC: 5,
      precipMm: hour === -30 || hour === -9 ? 8 : 0,
    }));
    const firstChange = pointsAfter.findIndex(
      (point, index) => point.score !== pointsBefore[index].score,
    );
    expect(firstChange).toBe(pointsAfter.length - 10);
  });

  test('snow survives a correction of the soil', async () => {
    await refreshAfterDays(0, getSnowyWinter);
    await upsertNetworks(server.pool, [buildCatalogNetwork({ terrain: 'sand' })]);
    const points = await refreshAfterDays(1, hour =>
      hour < -240 ? { tempC: null } : getSnowyWinter(),
    );
    expect(points.at(-1).surfaceState).toBe('SNOW_COVERED');
  });

  test('snow that fell in an outage too long to back-fill counts', async () => {
    await refreshAfterDays(0, getBareWinter);
    const points = await refreshAfterDays(100, getSnowyWinter);
    expect(points.at(-1).surfaceState).toBe('SNOW_COVERED');
  });

  test('continues from the state of release 1.0.0', async () => {
    await refreshAfterDays(0, getBareWinter);
    await storeState(RELEASE_1_0_STATE);
    const points = await refreshAfterDays(1, getBareWinter);
    expect(points.at(-1).surfaceState).toBe('SNOW_COVERED');
  });

  test('rebuilds an unreadable state from 60 days of weather', async () => {
    await refreshAfterDays(0, getSnowyWinter);
    await storeState({ version: 1 });
    const points = await refreshAfterDays(1, getSnowyWinter);
    expect(server.weatherServer.requests.at(-1).past_days).toBe(60);
    expect(points.at(-1).surfaceState).toBe('SNOW_COVERED');
  });
});
