import { MINUTE_MS } from '@treadcast/common';
import { Logger as GraphileLogger, run } from 'graphile-worker';
import type { ServerConfig } from '../config.ts';
import { runIfUnlocked } from '../db/advisoryLock.ts';
import { refreshWeather, type RefreshDependencies } from './refreshWeather.ts';

// Each run handles whatever is due, so the next run is also the retry of a failed or killed one.
const CRONTAB = '*/5 * * * * refresh_weather ?max=1';

export interface WorkerDependencies extends RefreshDependencies {
  config: ServerConfig;
}

export async function startWorker(dependencies: WorkerDependencies) {
  const { config, pool, logger } = dependencies;
  const shutdownController = new AbortController();

  function refreshOutdatedWeather() {
    return runIfUnlocked(pool, 'refresh_weather', () =>
      refreshWeather(dependencies, {
        maxAgeMs: config.WEATHER_REFRESH_MINUTES * MINUTE_MS,
        signal: shutdownController.signal,
        onProgress: progress => logger.info(progress, 'Weather refresh progress'),
      }),
    );
  }

  const runner = await run({
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: new GraphileLogger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    crontab: CRONTAB,
    taskList: { refresh_weather: refreshOutdatedWeather },
  });
  await runner.addJob('refresh_weather', {}, { maxAttempts: 1 });

  return {
    async stop() {
      shutdownController.abort();
      await runner.stop();
    },
  };
}
