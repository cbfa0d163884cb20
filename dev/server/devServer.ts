import { createApp } from '@treadcast/server/src/app.ts';
import type { CatalogNetwork } from '@treadcast/server/src/catalog/catalogCsv.ts';
import { parseConfig, serverConfigSchema } from '@treadcast/server/src/config.ts';
import { upsertNetworks } from '@treadcast/server/src/db/networks.ts';
import { startHttpServer } from '@treadcast/server/src/httpServer.ts';
import { refreshWeather } from '@treadcast/server/src/jobs/refreshWeather.ts';
import { sendDueMessages } from '@treadcast/server/src/jobs/sendDueMessages.ts';
import { createLogger } from '@treadcast/server/src/logger.ts';
import { createErrorHandler } from '@treadcast/server/src/middleware/handleError.ts';
import { createWeatherClient } from '@treadcast/server/src/weather/weatherClient.ts';
import cors from 'cors';
import express from 'express';
import type { Logger } from 'pino';
import { FakePurchaseVerifier } from '../billing/FakePurchaseVerifier.ts';
import { FakeStore } from '../billing/FakeStore.ts';
import { createDatabase } from '../database/databases.ts';
import { FakeClock } from '../FakeClock.ts';
import { FakePushSender } from '../push/FakePushSender.ts';
import { startFakeWeatherServer } from '../weather/fakeWeatherServer.ts';
import { generateWeather } from '../weather/generateWeather.ts';
import type { WeatherSource } from '../weather/weatherSource.ts';
import { createDevControls } from './devControls.ts';
import { createPushRouter } from './pushRoutes.ts';
import { createStoreRouter } from './storeRoutes.ts';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

export interface DevServerOptions {
  networks: CatalogNetwork[];
  startTimeMs?: number;
  weatherSource?: WeatherSource;
  weatherSourceName?: string;
  host?: string;
  port?: number;
  logger?: Logger;
}

/**
 * Starts the real API over fakes, in a new database that `stop` deletes. It has no weather until
 * `runJobs` or a worker runs.
 */
export async function startDevServer({
  networks,
  startTimeMs = Date.now(),
  weatherSource = generateWeather,
  weatherSourceName = 'Generated weather',
  host = '127.0.0.1',
  port = 0,
  logger = createLogger('warn'),
}: DevServerOptions) {
  const database = await createDatabase();
  const { pool } = database;
  await upsertNetworks(pool, networks);

  const clock = new FakeClock();
  clock.setTime(startTimeMs);
  const weatherServer = await startFakeWeatherServer(clock, weatherSource);
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: database.url,
    WEATHER_API_URL: weatherServer.url,
  });
  const weatherClient = createWeatherClient({ config, clock, logger });
  const store = new FakeStore(clock);
  const dependencies = {
    config,
    pool,
    clock,
    logger,
    weatherClient,
    weatherSourceName,
    purchaseVerifier: new FakePurchaseVerifier(store),
    pushSender: new FakePushSender(),
  };

  async function runJobs() {
    await refreshWeather(dependencies);
    await sendDueMessages(dependencies);
  }

  const app = express()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }))
    .use(createDevControls({ clock, weatherServer, runJobs }))
    .use(createStoreRouter(store, dependencies))
    .use(createPushRouter(dependencies))
    .use(createApp(dependencies))
    .use(createErrorHandler(logger));
  const api = await startHttpServer(app, { host, port }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });

  return {
    url: `http://${host}:${api.port}`,
    dependencies,
    weatherServer,
    store,
    runJobs,
    async stop() {
      await Promise.all([api.stop(), weatherServer.stop()]);
      await database.drop();
    },
  };
}
export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
