import type { Clock, Network } from '@treadcast/common';
import type pg from 'pg';
import type { Logger } from 'pino';
import {
  findOutdatedNetworks,
  findWeatherHistories,
  saveNetworkHours,
} from '../db/weatherHistory.ts';
import { buildNetworkHours, getFetchStartMs } from '../weather/networkHours.ts';
import type { WeatherClient } from '../weather/weatherClient.ts';

const BATCH_SIZE = 50;

export interface RefreshDependencies {
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  weatherClient: WeatherClient;
}

export interface RefreshProgress {
  totalCount: number;
  refreshedCount: number;
  failedCount: number;
}

interface RefreshOptions {
  /** Networks with younger weather are skipped, unless their location or soil was edited. */
  maxAgeMs?: number;
  signal?: AbortSignal;
  onProgress?: (progress: RefreshProgress) => void;
}

/** Returns the number of networks that were refreshed. */
async function refreshBatch(
  { pool, clock, logger, weatherClient }: RefreshDependencies,
  networks: Network[],
  signal: AbortSignal,
): Promise<number> {
  let refreshedCount = 0;
  try {
    const histories = await findWeatherHistories(
      pool,
      networks.map(network => network.id),
    );
    const startTimesMs = networks.map(({ id }) => getFetchStartMs(histories.get(id), clock.now()));
    const locations = await weatherClient.fetchWeather(networks, Math.min(...startTimesMs), signal);
    const fetchTimeMs = clock.now();

    for (const [index, network] of networks.entries()) {
      const hours = buildNetworkHours(
        network,
        histories.get(network.id),
        locations[index]!,
        fetchTimeMs,
      );
      if (hours) {
        await saveNetworkHours(pool, network, hours);
        refreshedCount++;
      } else {
        logger.warn('The weather response has no complete forecast hour for a network');
      }
    }
  } catch (error) {
    signal.throwIfAborted();
    logger.error({ err: error }, 'Weather batch failed');
  }
  return refreshedCount;
}

/** Refreshes the oldest weather first. A failed batch keeps its stored hours, and the rest go on. */
export async function refreshWeather(
  dependencies: RefreshDependencies,
  { maxAgeMs = 0, signal = new AbortController().signal, onProgress }: RefreshOptions = {},
): Promise<RefreshProgress> {
  const networks = await findOutdatedNetworks(
    dependencies.pool,
    dependencies.clock.now() - maxAgeMs,
  );
  const progress = { totalCount: networks.length, refreshedCount: 0, failedCount: 0 };
  for (let startIndex = 0; startIndex < networks.length; startIndex += BATCH_SIZE) {
    const batch = networks.slice(startIndex, startIndex + BATCH_SIZE);
    const refreshedCount = await refreshBatch(dependencies, batch, signal);
    progress.refreshedCount += refreshedCount;
    progress.failedCount += batch.length - refreshedCount;
    onProgress?.({ ...progress });
  }
  return progress;
}
