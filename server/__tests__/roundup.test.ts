import { dayPlanSchema } from '@treadcast/common';
import { refreshWeather } from '../src/jobs/refreshWeather.ts';
import { sendRoundups } from '../src/jobs/sendRoundups.ts';
import { buildSettings } from './support/requestBodies.ts';
import {
  buildCatalogNetwork,
  getNotifications,
  purchasePro,
  startTestServer,
  watchNetworks,
} from './support/testServer.ts';

const FRIDAY_EVENING = '2027-01-08T18:00:00-05:00';

let server;
let client;
beforeEach(async () => {
  server = await startTestServer({
    networks: [
      buildCatalogNetwork({ id: 'nearby' }),
      buildCatalogNetwork({ id: 'watched', name: 'DuPont', lat: 34.5 }),
      buildCatalogNetwork({ id: 'distant', lat: 40 }),
    ],
  });
  client = server.createClient();
  await purchasePro(client);
  await watchNetworks(client, ['watched']);
  await saveSettings();
});
afterEach(() => server.stop());

function saveSettings(overrides) {
  const roundupArea = { lat: 35.5, lon: -82.6, radius: 40 };
  return client.put('/installation').send(buildSettings({ roundupArea, ...overrides }));
}

function refreshAt(time) {
  server.clock.setTime(Date.parse(time));
  return refreshWeather(server.dependencies);
}

async function sendRoundupsAt(time) {
  await refreshAt(time);
  return sendRoundups(server.dependencies);
}

describe('GET /roundup', () => {
  async function getRoundup() {
    return dayPlanSchema.parse((await client.get('/roundup').expect(200)).body);
  }

  test('lists the watched and nearby networks with their Saturday windows', async () => {
    await server.runJobs();
    const bestWindow = { startTime: '2027-01-09T08:00:00-05:00', verdict: 'PRIME' };
    expect((await getRoundup()).networks).toMatchObject([
      { id: 'watched', bestWindow },
      { id: 'nearby', bestWindow },
    ]);
  });

  test('follows a refresh of the forecast', async () => {
    await server.runJobs();
    await getRoundup();
    await client.post('/dev/weather').send({ values: { precipMm: 2 } });
    expect((await getRoundup()).networks[0].bestWindow).toBeNull();
  });

  test('lists a network once if it is both watched and nearby', async () => {
    await watchNetworks(client, ['nearby']);
    expect((await getRoundup()).networks).toHaveLength(2);
  });

  test('lists only the watched networks without an area', async () => {
    await saveSettings({ roundupArea: null });
    expect((await getRoundup()).networks).toMatchObject([{ id: 'watched' }]);
  });

  test.each([
    ['2027-01-09T23:30:00-05:00', '2027-01-09'],
    ['2027-01-10T00:00:00-05:00', '2027-01-16'],
  ])('at %s is about %s', async (time, expectedDate) => {
    await refreshAt(time);
    expect((await getRoundup()).date).toBe(expectedDate);
  });
});

describe('the roundup message', () => {
  test.each([
    ['America/New_York', '-05:00'],
    ['America/St_Johns', '-03:30'],
    ['America/Vancouver', '-07:00'],
  ])('is sent on Friday at 18:00 in %s', async (timeZone, utcOffset) => {
    await saveSettings({ timeZone });
    expect(await sendRoundupsAt(`2027-01-08T17:59:00${utcOffset}`)).toBe(0);
    expect(await sendRoundupsAt(`2027-01-08T18:00:00${utcOffset}`)).toBe(1);
  });

  test("names the best window in the installation's clock format", async () => {
    await saveSettings({ clock: '24h' });
    await sendRoundupsAt(FRIDAY_EVENING);
    expect(await getNotifications(client)).toMatchObject([
      {
        body: 'Best bet: DuPont, PRIME from 08:00 to 18:00. 1 more looks rideable.',
        url: 'treadcast://roundup',
      },
    ]);
  });

  test('reports a Saturday with no window', async () => {
    await client.post('/dev/weather').send({ values: { precipMm: 2 } });
    await sendRoundupsAt(FRIDAY_EVENING);
    expect(await getNotifications(client)).toMatchObject([
      { body: 'No good window is expected on your trails this Saturday.' },
    ]);
  });

  test('is sent once by concurrent runs', async () => {
    await refreshAt(FRIDAY_EVENING);
    const counts = await Promise.all([1, 2, 3].map(() => sendRoundups(server.dependencies)));
    expect(counts.sort()).toEqual([0, 0, 1]);
  });

  test('is not sent again after a move to another time zone', async () => {
    await sendRoundupsAt(FRIDAY_EVENING);
    await saveSettings({ timeZone: 'America/Denver' });
    expect(await sendRoundupsAt('2027-01-08T18:00:00-07:00')).toBe(0);
  });

  test('is sent again the next Friday', async () => {
    await sendRoundupsAt(FRIDAY_EVENING);
    expect(await sendRoundupsAt('2027-01-15T18:00:00-05:00')).toBe(1);
  });

  test.each([
    ['11:00', 1],
    ['12:00', 0],
  ])('after an outage until Saturday %s is sent %i times', async (clockTime, expectedCount) => {
    expect(await sendRoundupsAt(`2027-01-09T${clockTime}:00-05:00`)).toBe(expectedCount);
  });

  test('waits for weather that is at most 6 hours old', async () => {
    await refreshAt('2027-01-08T11:00:00-05:00');
    server.advanceHours(7);
    expect(await sendRoundups(server.dependencies)).toBe(0);
    expect(await sendRoundupsAt('2027-01-08T19:00:00-05:00')).toBe(1);
  });

  test.each([
    ['it is disabled', () => saveSettings({ roundupEnabled: false })],
    ['Pro has lapsed', () => client.post('/dev/store/lapse')],
  ])('is not sent when %s', async (_change, applyChange) => {
    await applyChange();
    expect(await sendRoundupsAt(FRIDAY_EVENING)).toBe(0);
  });

  test('expires at the end of Saturday', async () => {
    await sendRoundupsAt(FRIDAY_EVENING);
    server.advanceHours(29);
    expect(await getNotifications(client)).toHaveLength(1);
    server.advanceHours(1);
    expect(await getNotifications(client)).toEqual([]);
  });
});
