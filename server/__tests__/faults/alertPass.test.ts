import { randomUUID } from 'node:crypto';
import { seedPendingAlerts } from '@treadcast/dev/database/seedPendingAlerts.ts';
import { createDeployment, runProgram } from '@treadcast/dev/production/deployment.ts';
import { waitUntil } from '@treadcast/dev/waitUntil.ts';
import { DRY_WEATHER } from '@treadcast/dev/weather/weatherSource.ts';
import { createClient } from '../support/deploymentClient.ts';
import { ALERT_BATCH_WATCH_COUNT } from '../../src/db/recipients.ts';
import { ALL_ALERTS } from '../support/requestBodies.ts';
import { buildCatalogNetwork, watchNetworks } from '../support/testServer.ts';

const WATCH_COUNT = 3 * ALERT_BATCH_WATCH_COUNT;
const ONE_ALERT_PER_WATCH = { messageCount: WATCH_COUNT, recipientCount: WATCH_COUNT };
const NETWORKS = Array.from({ length: 20 }, (_, index) =>
  buildCatalogNetwork({ id: `network-${index}` }),
);

let deployment;
let pool;
beforeEach(async () => {
  deployment = await createDeployment(NETWORKS);
  deployment.weatherServer.source = () => DRY_WEATHER;
  pool = deployment.database.pool;
});
afterEach(() => deployment.remove());

async function countMessages() {
  const { rows } = await pool.query(
    `SELECT count(*)::int AS "messageCount",
       count(DISTINCT installation_hash)::int AS "recipientCount"
     FROM outbox_messages`,
  );
  return rows[0];
}

function waitForAlerts(server) {
  return server.waitForLog(record => record.alertCount > 0);
}

function waitForEmptyQueue() {
  return waitUntil(
    async () => (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount === 0,
  );
}

test('the worker sends alerts after a refresh', async () => {
  await seedPendingAlerts(pool, WATCH_COUNT);
  await deployment.startServer();
  await waitUntil(async () => (await countMessages()).recipientCount === WATCH_COUNT);
  expect(await countMessages()).toEqual(ONE_ALERT_PER_WATCH);
});

test('the refresh-weather command sends alerts without a worker', async () => {
  await seedPendingAlerts(pool, WATCH_COUNT);
  const { database, weatherServer } = deployment;
  await runProgram('npm', ['run', 'refresh-weather'], {
    env: { ...process.env, DATABASE_URL: database.url, WEATHER_API_URL: weatherServer.url },
  });
  expect(await countMessages()).toEqual(ONE_ALERT_PER_WATCH);
});

describe("a pass that has written its second batch's states and not its messages", () => {
  let server;
  let lockHolder;

  /** Returns the process ids of the connections that wait for a lock. */
  function waitForBlockedConnections(connectionCount) {
    return waitUntil(async () => {
      const { rows } = await pool.query(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'
           AND query ~ 'installation_hash'`,
      );
      return rows.length >= connectionCount && rows.map(row => row.pid);
    });
  }

  function unblockOutbox() {
    return lockHolder.query('SELECT pg_advisory_unlock(1)');
  }

  beforeEach(async () => {
    const refreshServer = await deployment.startServer();
    await refreshServer.waitForLog(record => record.refreshedCount === NETWORKS.length);
    await waitForEmptyQueue();
    await refreshServer.stop();

    await seedPendingAlerts(pool, WATCH_COUNT);
    lockHolder = await pool.connect();
    await lockHolder.query(`
      SELECT pg_advisory_lock(1);
      CREATE FUNCTION block_second_batch() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        PERFORM pg_advisory_xact_lock(1) FROM outbox_messages LIMIT 1;
        RETURN NULL;
      END $$;
      CREATE TRIGGER block_second_batch BEFORE INSERT ON outbox_messages
        EXECUTE FUNCTION block_second_batch()`);
    server = await deployment.startServer();
    await waitForBlockedConnections(1);
  });
  afterEach(() => lockHolder.release());

  test('is completed by the next process after a kill', async () => {
    await server.stop('SIGKILL');
    await unblockOutbox();
    const { alertCount } = await waitForAlerts(await deployment.startServer());
    expect(alertCount).toBeLessThan(WATCH_COUNT);
    expect(await countMessages()).toEqual(ONE_ALERT_PER_WATCH);
  });

  test('is completed by the next run after its connection is dropped', async () => {
    const [pid] = await waitForBlockedConnections(1);
    await pool.query('SELECT pg_terminate_backend($1)', [pid]);
    await server.waitForLog(record => /^Failed task/.test(record.msg));
    await unblockOutbox();
    await pool.query("SELECT graphile_worker.add_job('send_messages')");
    await waitForAlerts(server);
    expect(await countMessages()).toEqual(ONE_ALERT_PER_WATCH);
  });

  test('is not repeated by a concurrent pass of a second instance', async () => {
    await deployment.startServer();
    await waitForBlockedConnections(2);
    await unblockOutbox();
    await waitForEmptyQueue();
    expect(await countMessages()).toEqual(ONE_ALERT_PER_WATCH);
  });
});

test('an acknowledged watch survives a kill', async () => {
  const installId = randomUUID();
  const server = await deployment.startServer();
  await watchNetworks(createClient(server, installId), ['network-0']);
  await server.stop('SIGKILL');
  const { body } = await createClient(await deployment.startServer(), installId).get('/watches');
  expect(body.watches).toMatchObject([{ networkId: 'network-0' }]);
});

test('concurrent PUTs through two instances leave one free watch', async () => {
  const installId = randomUUID();
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const clients = servers.map(server => createClient(server, installId));
  await Promise.all(
    NETWORKS.map(({ id }, index) => clients[index % 2].put(`/watches/${id}`).send(ALL_ALERTS)),
  );
  expect((await clients[0].get('/watches')).body.watches).toHaveLength(1);
});

test('the production server reports that purchases are unavailable', async () => {
  const client = createClient(await deployment.startServer(), randomUUID());
  const { body } = await client.post('/entitlement').send({ proof: 'proof' }).expect(403);
  expect(body.error.code).toBe('PURCHASES_UNAVAILABLE');
});
