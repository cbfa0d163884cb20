import { MINUTE_MS } from '@treadcast/common';
import { Logger as GraphileLogger, run, type JobHelpers, type TaskList } from 'graphile-worker';
import type { ServerConfig } from '../config.ts';
import { runIfUnlocked } from '../db/advisoryLock.ts';
import { pruneDatabase } from '../db/pruning.ts';
import { deleteFailedJobs } from './deleteFailedJobs.ts';
import { refreshWeather, type RefreshDependencies } from './refreshWeather.ts';
import { sendDueMessages, type MessageDependencies } from './sendDueMessages.ts';
import { verifyPurchases } from './verifyPurchases.ts';

// Each run handles whatever is due, so the next run is also the retry of a failed or killed one.
// Every UTC offset is a multiple of 15 minutes, so send_messages runs at 18:00 in every zone.
const CRONTAB = `
*/5 * * * * refresh_weather ?max=1
*/15 * * * * send_messages ?max=1
* * * * * verify_purchases ?max=1
40 * * * * prune_database ?max=1
`;

export interface WorkerDependencies extends RefreshDependencies, MessageDependencies {
  config: ServerConfig;
}

export async function startWorker(dependencies: WorkerDependencies) {
  const { config, pool, clock, logger } = dependencies;
  const shutdownController = new AbortController();
  const { signal } = shutdownController;

  async function refreshOutdatedWeather({ addJob }: JobHelpers) {
    const { refreshedCount } = await refreshWeather(dependencies, {
      maxAgeMs: config.WEATHER_REFRESH_MINUTES * MINUTE_MS,
      signal,
      onProgress: progress => logger.info(progress, 'Weather refresh progress'),
    });
    if (refreshedCount > 0) {
      await addJob('send_messages', {}, { maxAttempts: 1 });
    }
  }

  const taskList: TaskList = {
    refresh_weather: (_payload, helpers) =>
      runIfUnlocked(pool, 'refresh_weather', () => refreshOutdatedWeather(helpers)),
    send_messages: async () =>
      logger.info(await sendDueMessages(dependencies, signal), 'Messages sent'),
    verify_purchases: () =>
      runIfUnlocked(pool, 'verify_purchases', () => verifyPurchases(dependencies, signal)),
    prune_database: async () => {
      await pruneDatabase(pool, clock.now());
      await deleteFailedJobs(pool);
    },
  };

  const runner = await run({
    pgPool: pool,
    concurrency: Object.keys(taskList).length,
    noHandleSignals: true,
    logger: new GraphileLogger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    crontab: CRONTAB,
    taskList,
  });
  await runner.addJob('refresh_weather', {}, { maxAttempts: 1 });
  await runner.addJob('send_messages', {}, { maxAttempts: 1 });

  return {
    async stop() {
      shutdownController.abort();
      await runner.stop();
    },
  };
}
