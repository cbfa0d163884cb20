import { pruneDatabase } from '../src/db/pruning.ts';
import { getNotifications, startTestServer, watchNetworks } from './support/testServer.ts';

let server;
let client;
beforeEach(async () => {
  server = await startTestServer();
  client = server.createClient();
  await watchNetworks(client, ['bent-creek']);
});
afterEach(() => server.stop());

async function countRowsAfterPruning(table, elapsedDays = 0) {
  server.advanceHours(elapsedDays * 24);
  await pruneDatabase(server.pool, server.clock.now());
  return (await server.pool.query(`SELECT FROM ${table}`)).rowCount;
}

describe('a message', () => {
  let messageId;
  beforeEach(async () => {
    await client.post('/dev/push').send({ type: 'roundup' });
    [{ id: messageId }] = await getNotifications(client);
  });

  test('is kept until it is acknowledged', async () => {
    expect(await countRowsAfterPruning('outbox_messages')).toBe(1);
    await getNotifications(client, messageId);
    expect(await countRowsAfterPruning('outbox_messages')).toBe(0);
  });

  test('cannot be acknowledged by another installation', async () => {
    await getNotifications(await server.createProClient(), messageId);
    expect(await countRowsAfterPruning('outbox_messages')).toBe(1);
  });

  test('is deleted when it has expired', async () => {
    expect(await countRowsAfterPruning('outbox_messages', 3)).toBe(0);
  });
});

describe('an alert state', () => {
  test('is kept while its watch exists', async () => {
    expect(await countRowsAfterPruning('alert_states', 30)).toBe(1);
  });

  test('outlives its watch until the 12-hour limit has passed', async () => {
    await client.delete('/watches/bent-creek');
    expect(await countRowsAfterPruning('alert_states')).toBe(1);
    expect(await countRowsAfterPruning('alert_states', 0.5)).toBe(0);
  });
});

describe('an installation', () => {
  test('is deleted after 400 idle days', async () => {
    expect(await countRowsAfterPruning('installations', 399)).toBe(1);
    expect(await countRowsAfterPruning('installations', 2)).toBe(0);
  });

  test.each(['/watches', '/watches/summary', '/notifications'])(
    'is kept while it reads %s',
    async path => {
      server.advanceHours(300 * 24);
      await client.get(path);
      expect(await countRowsAfterPruning('installations', 300)).toBe(1);
    },
  );

  test('is kept while it has Pro', async () => {
    await server.pool.query("UPDATE installations SET pro_expires_at = '2040-01-01'");
    expect(await countRowsAfterPruning('installations', 1000)).toBe(1);
  });
});
