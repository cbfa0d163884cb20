import { randomUUID } from 'node:crypto';
import { waitUntil } from '@treadcast/dev/waitUntil.ts';
import supertest from 'supertest';
import { buildCatalogNetwork } from './testServer.ts';

/** Two batches of a refresh. */
export const NETWORKS = Array.from({ length: 55 }, (_, index) =>
  buildCatalogNetwork({ id: `network-${index}`, lat: 35.5 + index / 100 }),
);
export const READING_PATH = '/networks/network-0/reading';

export function createClient(server, installId = randomUUID()) {
  return supertest.agent(server.url).auth(installId, { type: 'bearer' });
}

export async function hasFreshWeather(server) {
  const { weather } = (await createClient(server).get('/health')).body;
  return weather?.loadedCount === NETWORKS.length && weather.oldestAgeMinutes < 60;
}

export function waitForFreshWeather(server) {
  return waitUntil(() => hasFreshWeather(server));
}

/** The number of locations in each request that the weather API has received. */
export function listBatchSizes(weatherServer) {
  return weatherServer.requests.map(request => request.latitude.length);
}
