import { createDeployment } from '@treadcast/dev/production/deployment.ts';
import { waitUntil } from '@treadcast/dev/waitUntil.ts';
import { runInTransaction } from '../../src/db/pool.ts';
import {
  createClient,
  hasFreshWeather,
  listBatchSizes,
  NETWORKS,
  READING_PATH,
  waitForFreshWeather,
} from '../support/deploymentClient.ts';

let deployment;
beforeEach(async () => {
  deployment = await createDeployment(NETWORKS);
});
afterEach(() => deployment.remove());

/** Returns a server that has stored the first batch and waits for the second. */
async function startServerInRefresh() {
  deployment.weatherServer.faults = [null, 'no-response'];
  const server = await deployment.startServer({ WEATHER_TIMEOUT_SECONDS: '600' });
  await waitUntil(() => deployment.weatherServer.requests.length === 2);
  return server;
}

async function hasBlockedQuery() {
  const { rowCount } = await deployment.database.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

test('the server refuses to start with a pending migration', async () => {
  await deployment.database.pool.query('DELETE FROM migrations WHERE id > 1');
  await expect(deployment.startServer()).rejects.toThrow('Run "npm run migrate"');
});

test('a server killed during a refresh resumes with the networks still missing', async () => {
  const killedServer = await startServerInRefresh();
  await killedServer.stop('SIGKILL');

  await waitForFreshWeather(await deployment.startServer());
  expect(listBatchSizes(deployment.weatherServer)).toEqual([50, 5, 5]);
});

test('SIGTERM cancels a weather request that hangs', async () => {
  const server = await startServerInRefresh();
  expect(await server.stop('SIGTERM')).toBe(0);
});

test('a job that failed its last attempt is pruned', async () => {
  const { pool } = deployment.database;
  const countFailedJobs = async () =>
    (await pool.query('SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).rowCount;
  await waitForFreshWeather(await deployment.startServer());
  const { rows } = await pool.query("SELECT id FROM graphile_worker.add_job('unknown_task')");
  await pool.query('SELECT graphile_worker.permanently_fail_jobs($1)', [[rows[0].id]]);
  expect(await countFailedJobs()).toBe(1);

  await pool.query("SELECT graphile_worker.add_job('prune_database')");
  await waitUntil(async () => (await countFailedJobs()) === 0);
});

test('SIGTERM lets a request in progress finish, also if it is sent twice', async () => {
  const server = await deployment.startServer({ SERVER_ROLE: 'api' });

  const pendingResults = await runInTransaction(deployment.database.pool, async client => {
    await client.query('LOCK networks');
    const status = createClient(server)
      .get(READING_PATH)
      .then(response => response.status);
    await waitUntil(hasBlockedQuery);
    void server.stop('SIGTERM');
    await server.waitForLog(record => record.msg === 'Server stopping');
    return [status, server.stop('SIGTERM')];
  });

  const [status, exitCode] = await Promise.all(pendingResults);
  expect({ status, exitCode }).toEqual({ status: 200, exitCode: 0 });
});

describe('with two instances on one database', () => {
  test('each network is fetched once', async () => {
    const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
    await waitForFreshWeather(servers[0]);
    await Promise.all(servers.map(server => server.stop()));
    expect(listBatchSizes(deployment.weatherServer)).toEqual([50, 5]);
  });

  test('an API instance serves what a worker instance stored', async () => {
    const apiServer = await deployment.startServer({ SERVER_ROLE: 'api' });
    await deployment.startServer({ SERVER_ROLE: 'worker' });
    await waitForFreshWeather(apiServer);
    const { body } = await createClient(apiServer).get(READING_PATH);
    expect(body.hourlyPoints).toHaveLength(313);
  });

  test('the next scheduled run takes over from a killed instance', async () => {
    const killedServer = await startServerInRefresh();
    const otherServer = await deployment.startServer();
    await killedServer.stop('SIGKILL');

    await deployment.queueRefreshJobsUntil(() => hasFreshWeather(otherServer));
    expect(listBatchSizes(deployment.weatherServer)).toEqual([50, 5, 5]);
  });
});
