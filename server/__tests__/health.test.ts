import supertest from 'supertest';
import { upsertNetworks } from '../src/db/networks.ts';
import { buildCatalogNetwork, startTestServer } from './support/testServer.ts';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function fetchHealth() {
  return (await supertest(server.url).get('/health').expect(200)).body;
}

test('health needs no bearer id, and has no weather age before the first refresh', async () => {
  expect(await fetchHealth()).toEqual({
    database: 'ok',
    weather: { networkCount: 1, loadedCount: 0, oldestAgeMinutes: null, newestAgeMinutes: null },
  });
});

test('a network imported after the last refresh is not counted as loaded', async () => {
  await server.runJobs();
  await upsertNetworks(server.pool, [buildCatalogNetwork({ id: 'new-network' })]);
  expect((await fetchHealth()).weather).toMatchObject({ networkCount: 2, loadedCount: 1 });
});
