import { randomUUID } from 'node:crypto';
import { createEmptyDatabase } from '@treadcast/dev/database/databases.ts';
import { createDeployment, runProgram } from '@treadcast/dev/production/deployment.ts';
import { createClient, NETWORKS, waitForFreshWeather } from '../support/deploymentClient.ts';
import { buildSettings } from '../support/requestBodies.ts';
import { watchNetworks } from '../support/testServer.ts';

const INSTALL_ID = randomUUID();

let deployment;
let restoredDatabase;
let originalRows;
let restoredRows;
beforeAll(async () => {
  deployment = await createDeployment(NETWORKS);
  restoredDatabase = await createEmptyDatabase();
  const server = await deployment.startServer();
  await waitForFreshWeather(server);
  const client = createClient(server, INSTALL_ID);
  await client.put('/installation').send(buildSettings()).expect(204);
  await watchNetworks(client, ['network-0']);
  await server.stop();

  await copyDatabase(deployment.database.url, restoredDatabase.url);
  originalRows = await readAllRows(deployment.database.pool);
  restoredRows = await readAllRows(restoredDatabase.pool);
});
afterAll(async () => {
  await deployment.remove();
  await restoredDatabase.drop();
});

/** The commands of docs/deployment.md. */
async function copyDatabase(sourceUrl, targetUrl) {
  const { stdout: dump } = await runProgram('pg_dump', ['--format=custom', sourceUrl], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  const restore = runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${targetUrl}`,
  ]);
  restore.child.stdin.end(dump);
  await restore;
}

async function readAllRows(pool) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`SELECT stored::text FROM ${name} AS stored ORDER BY 1`);
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}

test('a restored dump holds every row', () => {
  expect(restoredRows['public.network_hours']).toHaveLength(NETWORKS.length);
  expect(restoredRows).toEqual(originalRows);
});

test('a server on the restored database serves watches with their conditions', async () => {
  const server = await deployment.startServer({ DATABASE_URL: restoredDatabase.url });
  const { body } = await createClient(server, INSTALL_ID).get('/watches');
  expect(body.watches).toMatchObject([
    { networkId: 'network-0', conditions: { score: expect.any(Number) } },
  ]);
});
