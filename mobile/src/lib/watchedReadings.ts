import { listCachedNetworks, MAX_CACHED_READINGS } from '../offline/readingCache';
import type { Services } from '../services/types';
import { useEntitlementStore } from '../stores/entitlementStore';
import { useWatchStore } from '../stores/watchStore';
import { serializeTask } from '../utils/serializeTask';
import { ApiError } from './api';
import { fetchReading } from './readings';

/** The watched networks without a cached reading of the current model time and tier. */
async function listOutdatedIds(nowMs: number): Promise<string[]> {
  const summaries = await listCachedNetworks(nowMs);
  const { upgradeTimeMs } = useEntitlementStore.getState();
  const cacheableWatches = useWatchStore.getState().watches.slice(0, MAX_CACHED_READINGS);
  const outdatedWatches = cacheableWatches.filter(({ networkId, conditions }) => {
    const summary = summaries.find(({ id }) => id === networkId);
    return (
      !summary ||
      summary.conditions?.modelTime !== conditions?.modelTime ||
      Date.parse(summary.fetchedAt) <= upgradeTimeMs
    );
  });
  return outdatedWatches.map(watch => watch.networkId);
}

/** Fetches the outdated readings of watched networks. A failure leaves the rest to the next call. */
export const cacheWatchedReadings = serializeTask(async (services: Services) => {
  try {
    for (const networkId of await listOutdatedIds(services.clock.now())) {
      await fetchReading(services, networkId);
    }
  } catch (error) {
    // callApi has already reported an ApiError.
    if (error instanceof Error && !(error instanceof ApiError)) {
      services.crashReporter.recordError(error);
    }
  }
});
