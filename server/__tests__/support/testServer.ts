import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, notificationListSchema } from '@treadcast/common';
import { startDevServer } from '@treadcast/dev/server/devServer.ts';
import { DRY_WEATHER } from '@treadcast/dev/weather/weatherSource.ts';
import supertest from 'supertest';
import { createLogger } from '../../src/logger.ts';
import { hashInstallId } from '../../src/middleware/authenticate.ts';
import { ALL_ALERTS } from './requestBodies.ts';

/** A Thursday, at noon in Asheville. */
export const START_HOUR_MS = Date.parse('2027-01-07T17:00:00Z');

export function buildCatalogNetwork(overrides = {}) {
  return {
    id: 'bent-creek',
    name: 'Bent Creek',
    town: 'Asheville',
    region: 'NC',
    country: 'US',
    lat: 35.5,
    lon: -82.6,
    time_zone: 'America/New_York',
    drainage_class: 'moderate',
    terrain: 'loam',
    has_exposure_split: true,
    ...overrides,
  };
}

/** Dry weather, with the values that `getOverrides` returns for an hour offset from START_HOUR_MS. */
export function createWeatherSource(getOverrides) {
  return (_location, timeMs) => ({
    ...DRY_WEATHER,
    ...getOverrides((timeMs - START_HOUR_MS) / HOUR_MS),
  });
}

export async function watchNetworks(client, networkIds) {
  for (const networkId of networkIds) {
    await client.put(`/watches/${networkId}`).send(ALL_ALERTS).expect(200);
  }
}

export async function getNotifications(client, after) {
  const { body } = await client.get('/notifications').query({ after }).expect(200);
  return notificationListSchema.parse(body).notifications;
}

/** Buys a month of Pro in the fake store, and returns the response of `POST /entitlement`. */
export async function purchasePro(client) {
  const { body } = await client.post('/dev/store/purchase').send({ productId: 'pro-monthly' });
  return client.post('/entitlement').send({ proof: body.proof }).expect(200);
}

/** Starts the API in its own database. It has no weather until `runJobs` is called. */
export async function startTestServer(options = {}) {
  const server = await startDevServer({
    networks: [buildCatalogNetwork()],
    startTimeMs: START_HOUR_MS,
    weatherSource: () => DRY_WEATHER,
    logger: createLogger('silent'),
    ...options,
  });
  const { pool, clock } = server.dependencies;

  function createClient(installId = randomUUID()) {
    return supertest.agent(server.url).auth(installId, { type: 'bearer' });
  }

  async function createProClient() {
    const installId = randomUUID();
    await pool.query('INSERT INTO installations (id_hash, pro_expires_at) VALUES ($1, $2)', [
      hashInstallId(installId),
      new Date(clock.now() + 365 * DAY_MS),
    ]);
    return createClient(installId);
  }

  function advanceHours(hourCount) {
    clock.setTime(clock.now() + hourCount * HOUR_MS);
  }

  return { ...server, pool, clock, createClient, createProClient, advanceHours };
}
