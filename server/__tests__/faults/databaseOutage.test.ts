import { runAdminStatement } from '@treadcast/dev/database/databases.ts';
import { createDeployment } from '@treadcast/dev/production/deployment.ts';
import { createClient, NETWORKS, waitForFreshWeather } from '../support/deploymentClient.ts';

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
