import { MESSAGE_TYPES } from '@treadcast/common';
import { startAlertScenario } from './support/alertScenario.ts';
import { ALL_ALERTS } from './support/requestBodies.ts';
import { getNotifications, watchNetworks } from './support/testServer.ts';

let server;
let client;
let readyAlert;
beforeEach(async () => {
  server = await startAlertScenario();
  client = server.createClient();
  await server.addRainUntil('TACKY_CAUTION');
  await watchNetworks(client, ['bent-creek']);
  await server.advanceUntil('RIDEABLE');
  [readyAlert] = await getNotifications(client);
});
afterEach(() => server.stop());

test('a message is returned again until a later request acknowledges it', async () => {
  expect(await getNotifications(client, readyAlert.id - 1)).toEqual([readyAlert]);
});

test('a message is not returned after its id', async () => {
  expect(await getNotifications(client, readyAlert.id)).toEqual([]);
});

test('another installation cannot read a message', async () => {
  const otherClient = server.createClient();
  await watchNetworks(otherClient, ['bent-creek']);
  expect(await getNotifications(otherClient)).toEqual([]);
});

test.each([
  ['the network is wet again', () => server.addRainUntil('SOFT')],
  ['the watch was deleted', () => client.delete('/watches/bent-creek')],
  [
    'its flag was turned off',
    () => client.put('/watches/bent-creek').send({ ...ALL_ALERTS, readyAlert: false }),
  ],
  ['it is two days old', () => server.advanceHours(48)],
])('an undelivered alert is dropped when %s', async (_change, applyChange) => {
  await applyChange();
  expect(await getNotifications(client)).toEqual([]);
});

test('a later alert replaces an undelivered one of the same type and network', async () => {
  server.advanceHours(12);
  await server.addRainUntil('TACKY_CAUTION');
  await server.advanceUntil('RIDEABLE');
  const notifications = await getNotifications(client);
  expect(notifications).toHaveLength(1);
  expect(notifications[0].id).toBeGreaterThan(readyAlert.id);
});

test('ids keep increasing after the database loses its messages', async () => {
  await server.pool.query('TRUNCATE outbox_messages RESTART IDENTITY');
  await client.post('/dev/push').send({ type: 'roundup' });
  expect(await getNotifications(client, readyAlert.id)).toHaveLength(1);
});

test.each(MESSAGE_TYPES)('/dev/push emits a %s message', async type => {
  await client.post('/dev/push').send({ type, networkId: 'dupont' }).expect(204);
  expect(await getNotifications(client, readyAlert.id)).toMatchObject([{ type }]);
});

test.each(['-1', '1.5', '9'.repeat(20)])('after=%s is refused', async after => {
  const { body } = await client.get('/notifications').query({ after }).expect(400);
  expect(body.error.message).toMatch(/^after: /);
});
