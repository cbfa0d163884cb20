import { runAdminStatement } from '@treadcast/dev/database/databases.ts';
import { createDeployment } from '@treadcast/dev/production/deployment.ts';
import { waitUntil } from '@treadcast/dev/waitUntil.ts';
import { createClient, NETWORKS, waitForFreshWeather } from '../support/deploymentClient.ts';
import { ALL_ALERTS } from '../support/requestBodies.ts';

let deployment;
let server;
beforeEach(async () => {
  deployment = await createDeployment(NETWORKS);
  server = await deployment.startServer({ RATE_LIMIT_PER_MINUTE: '1000000' });
  await waitForFreshWeather(server);
});
afterEach(() => deployment.remove());

function dropConnections() {
  return runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${deployment.database.name}' AND usename = current_user`,
  );
}

function allowConnections(isAllowed) {
  return runAdminStatement(
    `ALTER DATABASE ${deployment.database.name} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

async function startOutage() {
  await allowConnections(false);
  await dropConnections();
}

/** Creates watches until `signal` aborts, and adds each request's outcome to `outcomes`. */
async function createWatchesUntil(signal, outcomes) {
  while (!signal.aborted) {
    const client = createClient(server);
    const { status } = await client.put('/watches/network-0').send(ALL_ALERTS);
    outcomes.push({ client, status });
  }
}

test('no acknowledged watch is lost when connections drop under load', async () => {
  const outcomes = [];
  const controller = new AbortController();
  const writers = Array.from({ length: 5 }, () => createWatchesUntil(controller.signal, outcomes));
  try {
    await waitUntil(() => outcomes.length >= 20);
    await waitUntil(async () => {
      await dropConnections();
      return outcomes.filter(({ status }) => status === 500).length >= 10;
    });
    await waitUntil(() => outcomes.slice(-20).every(({ status }) => status === 200));
  } finally {
    controller.abort();
    await Promise.all(writers);
  }

  for (const { client } of outcomes.filter(({ status }) => status === 200)) {
    expect((await client.get('/watches')).body.watches).toHaveLength(1);
  }
});

test('health is a 503 while the database refuses connections', async () => {
  await startOutage();
  const { body } = await createClient(server).get('/health').expect(503);
  expect(body.error.code).toBe('DATABASE_UNAVAILABLE');
});

test('a refresh that ends during an outage is repeated after it', async () => {
  const { weatherServer } = deployment;
  weatherServer.faults = ['no-response'];
  await deployment.expireWeather();
  await deployment.queueRefreshJobsUntil(() => weatherServer.faults.length === 0);

  await startOutage();
  weatherServer.closeHangingRequests();
  await server.waitForLog(record => record.msg === 'Worker thread failed');
  await allowConnections(true);

  await expect(waitForFreshWeather(server)).resolves.toBe(true);
});
