import { systemClock } from '@treadcast/common';
import type { AppDependencies } from './app.ts';
import { unavailablePurchaseVerifier } from './billing/purchaseVerifier.ts';
import { loadConfig, serverConfigSchema } from './config.ts';
import { connectPool } from './db/pool.ts';
import type { WorkerDependencies } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { outboxPushSender } from './push/pushSender.ts';
import { createWeatherClient } from './weather/weatherClient.ts';

export async function createProductionDependencies(): Promise<
  AppDependencies & WorkerDependencies
> {
  const config = loadConfig(serverConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    pool: await connectPool(config.DATABASE_URL, logger),
    clock: systemClock,
    purchaseVerifier: unavailablePurchaseVerifier,
    pushSender: outboxPushSender,
    weatherClient: createWeatherClient({ config, logger, clock: systemClock }),
    weatherSourceName: 'Open-Meteo.com',
  };
}
