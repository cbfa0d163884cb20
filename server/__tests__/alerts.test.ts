import { HOUR_MS } from '@treadcast/common';
import { sendAlerts } from '../src/jobs/sendAlerts.ts';
import { startAlertScenario } from './support/alertScenario.ts';
import { ALL_ALERTS, buildSettings } from './support/requestBodies.ts';
import {
  getNotifications,
  purchasePro,
  START_HOUR_MS,
  watchNetworks,
} from './support/testServer.ts';

let server;
let client;
beforeEach(async () => {
  server = await startAlertScenario();
  client = server.createClient();
});
afterEach(() => server.stop());

function listSentAlerts() {
  return server.dependencies.pushSender.messages.map(
    ({ type, networkId }) => `${type} ${networkId}`,
  );
}

describe('a free watch on a SOFT network', () => {
  beforeEach(async () => {
    await server.addRainUntil('SOFT');
    await watchNetworks(client, ['bent-creek']);
  });

  test('gets one notification when the network dries to RIDEABLE', async () => {
    await server.advanceUntil('RIDEABLE');
    expect(await getNotifications(client)).toMatchObject([
      { title: 'Bent Creek is ready to ride', url: 'treadcast://networks/bent-creek' },
    ]);
  });

  test('reports the verdict of its last alert', async () => {
    await server.advanceUntil('PRIME');
    const { body } = await client.get('/watches');
    expect(body.watches[0].lastNotifiedVerdict).toBe('RIDEABLE');
  });

  test('gets no PRIME alert', async () => {
    await server.advanceUntil('PRIME');
    expect(listSentAlerts()).toEqual(['ready bent-creek']);
  });

  test('gets no alert for a second change within 12 hours', async () => {
    await server.advanceUntil('RIDEABLE');
    await server.addRainUntil('TACKY_CAUTION');
    expect(await server.advanceUntil('RIDEABLE')).toBeLessThan(12);
    expect(listSentAlerts()).toEqual(['ready bent-creek']);
  });

  test('keeps the 12-hour limit when it is deleted and created again', async () => {
    await server.advanceUntil('RIDEABLE');
    await client.delete('/watches/bent-creek');
    await server.addRainUntil('TACKY_CAUTION');
    await watchNetworks(client, ['bent-creek']);
    await server.advanceUntil('RIDEABLE');
    expect(listSentAlerts()).toEqual(['ready bent-creek']);
  });

  test('gets another alert for a change after 12 hours', async () => {
    await server.advanceUntil('RIDEABLE');
    server.advanceHours(12);
    await server.addRainUntil('TACKY_CAUTION');
    await server.advanceUntil('RIDEABLE');
    expect(listSentAlerts()).toEqual(['ready bent-creek', 'ready bent-creek']);
  });

  test('gets no alert for a change while it was deleted', async () => {
    await client.delete('/watches/bent-creek');
    await server.advanceUntil('RIDEABLE');
    await watchNetworks(client, ['bent-creek']);
    expect(await sendAlerts(server.dependencies)).toBe(0);
  });

  test('gets its alert only after outdated weather is refreshed', async () => {
    server.advanceHours(48);
    expect(await sendAlerts(server.dependencies)).toBe(0);
    await server.runJobs();
    expect(listSentAlerts()).toEqual(['ready bent-creek']);
  });

  test("gets no alert that the installation's settings disable", async () => {
    const enabledAlerts = { ...ALL_ALERTS, readyAlert: false };
    await client.put('/installation').send(buildSettings({ enabledAlerts }));
    await server.advanceUntil('RIDEABLE');
    expect(listSentAlerts()).toEqual([]);
  });
});

describe('Pro watches on SOFT networks', () => {
  beforeEach(async () => {
    await server.addRainUntil('SOFT');
    await purchasePro(client);
  });

  test('get a ready alert and then a PRIME alert', async () => {
    await watchNetworks(client, ['bent-creek']);
    await server.advanceUntil('PRIME');
    expect(listSentAlerts()).toEqual(['ready bent-creek', 'prime bent-creek']);
  });

  test('after a lapse, only the oldest gets an alert', async () => {
    await watchNetworks(client, ['dupont', 'bent-creek', 'pisgah']);
    await client.post('/dev/store/lapse');
    await server.advanceUntil('PRIME');
    expect(listSentAlerts()).toEqual(['ready dupont']);
  });

  test('after a lapse and a selection, only the selected one gets an alert', async () => {
    await watchNetworks(client, ['dupont', 'bent-creek', 'pisgah']);
    await client.post('/dev/store/lapse');
    await client.put('/watches/pisgah').send({ ...ALL_ALERTS, muted: false });
    await server.advanceUntil('PRIME');
    expect(listSentAlerts()).toEqual(['ready pisgah']);
  });

  test('keep their Pro alerts after a renewal that the app never reported', async () => {
    await watchNetworks(client, ['bent-creek']);
    server.store.renewSubscription();
    server.advanceHours(31 * 24);
    await server.runJobs();
    expect(listSentAlerts()).toContain('prime bent-creek');
  });
});

test("a rain warning uses the installation's formats and the network's time zone", async () => {
  await purchasePro(client);
  await watchNetworks(client, ['bent-creek']);
  const settings = { units: 'metric', clock: '24h', timeZone: 'America/Denver' };
  await client.put('/installation').send(buildSettings(settings));
  const [from, to] = [9, 10].map(hour => new Date(START_HOUR_MS + hour * HOUR_MS));
  await client.post('/dev/weather').send({ from, to, values: { precipMm: 4 } });
  expect(await getNotifications(client)).toMatchObject([
    { type: 'rain', body: '8 mm of rain is forecast between Thu 20:00 and Thu 22:00.' },
  ]);
});
