import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { systemClock } from '@treadcast/common';
import type { CatalogNetwork } from '@treadcast/server/src/catalog/catalogCsv.ts';
import { upsertNetworks } from '@treadcast/server/src/db/networks.ts';
import { createDatabase } from '../database/databases.ts';
import { waitUntil } from '../waitUntil.ts';
import { startFakeWeatherServer } from '../weather/fakeWeatherServer.ts';
import { generateWeather } from '../weather/generateWeather.ts';
import { startServerProcess, type ServerProcess } from './serverProcess.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));

export const runProgram = promisify(execFile);

/** Builds into a directory of its own, so that concurrent callers never load a partial file. */
async function buildServer(): Promise<string> {
  const outputDirectory = join(SERVER_DIRECTORY, 'dist', randomUUID());
  await runProgram('npm', ['run', 'build', '--', `--outdir=${outputDirectory}`], {
    cwd: SERVER_DIRECTORY,
  });
  return outputDirectory;
}

/** The production build, a new database that holds `networks`, and a fake weather API. */
export async function createDeployment(networks: CatalogNetwork[]) {
  const buildDirectory = await buildServer();
  const database = await createDatabase();
  await upsertNetworks(database.pool, networks);
  const weatherServer = await startFakeWeatherServer(systemClock, generateWeather);
  const servers: ServerProcess[] = [];

  return {
    database,
    weatherServer,

    async startServer(environment: NodeJS.ProcessEnv = {}) {
      const server = await startServerProcess(join(buildDirectory, 'index.js'), {
        DATABASE_URL: database.url,
        WEATHER_API_URL: weatherServer.url,
        HOST: '127.0.0.1',
        PORT: '0',
        ...environment,
      });
      servers.push(server);
      return server;
    },

    /** Makes all stored weather due for a refresh. */
    async expireWeather() {
      await database.pool.query("UPDATE network_hours SET model_time = now() - interval '3 hours'");
    },

    /** Replaces the wait for the schedule. A job does nothing while another one holds the lock. */
    async queueRefreshJobsUntil(isDone: () => boolean | Promise<boolean>) {
      await waitUntil(async () => {
        await database.pool.query(
          "SELECT graphile_worker.add_job('refresh_weather', max_attempts => 1, job_key => 'dev')",
        );
        return isDone();
      });
    },

    async remove() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await weatherServer.stop();
      await database.drop();
      await rm(buildDirectory, { recursive: true });
    },
  };
}
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
