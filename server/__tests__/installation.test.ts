import { buildSettings } from './support/requestBodies.ts';
import { startTestServer } from './support/testServer.ts';

const roundupArea = { lat: 35.5432, lon: -82.5678, radius: 40 };

let server;
let client;
beforeEach(async () => {
  server = await startTestServer();
  client = server.createClient();
});
afterEach(() => server.stop());

async function getStoredAreas() {
  const { rows } = await server.pool.query('SELECT roundup_area FROM installations');
  return rows.map(row => row.roundup_area);
}

test('the roundup area is stored to 0.1°', async () => {
  await client.put('/installation').send(buildSettings({ roundupArea })).expect(204);
  expect(await getStoredAreas()).toEqual([{ lat: 35.5, lon: -82.6, radius: 40 }]);
});

test('disabling the roundup deletes its area', async () => {
  await client.put('/installation').send(buildSettings({ roundupArea }));
  await client.put('/installation').send(buildSettings({ roundupArea, roundupEnabled: false }));
  expect(await getStoredAreas()).toEqual([null]);
});

test.each(['Mars/Olympus', '', 'constructor'])('the time zone "%s" is refused', async timeZone => {
  const { body } = await client.put('/installation').send(buildSettings({ timeZone })).expect(400);
  expect(body.error.message).toMatch(/^timeZone: /);
});

test('a read creates no installation row', async () => {
  for (const path of ['/watches', '/watches/summary', '/entitlement', '/notifications']) {
    await client.get(path).expect(200);
  }
  expect((await server.pool.query('SELECT FROM installations')).rowCount).toBe(0);
});
