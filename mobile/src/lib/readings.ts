import { floorToHour, getTierRange, readingSchema, type Reading } from '@treadcast/common';
import { useMemo } from 'react';
import { useNow } from '../hooks/useNow';
import { useTier } from '../hooks/useTier';
import {
  pruneCachedReadings,
  readCachedReading,
  writeCachedReading,
} from '../offline/readingCache';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { getWatchedIds, updateWatchConditions } from '../stores/watchStore';
import { clampReading } from '../utils/clampReading';
import { summarizeReading } from '../utils/summarizeReading';
import { callApi } from './api';
import { useApiQuery, type ApiQuery } from './useApiQuery';

/** Fetches the tier's whole range, and caches it for offline use. */
export async function fetchReading(services: Services, networkId: string): Promise<Reading> {
  const reading = await callApi(services, {
    method: 'GET',
    route: '/networks/:id/reading',
    id: networkId,
    responseSchema: readingSchema,
  });
  updateWatchConditions(summarizeReading(reading));
  // Full storage must not hide a reading that was fetched.
  await writeCachedReading(reading)
    .finally(() => pruneCachedReadings(getWatchedIds(), services.clock.now()))
    .catch(error => services.crashReporter.recordError(error));
  return reading;
}

/** The fetched or cached reading, clamped to the range of the current tier. */
export function useReading(networkId: string): ApiQuery<Reading> {
  const services = useServices();
  const tier = useTier();
  const currentHourMs = floorToHour(useNow());
  const query = useApiQuery({
    queryKey: ['readings', networkId],
    fetchData: () => fetchReading(services, networkId),
    readCache: () => readCachedReading(networkId, services.clock.now()),
  });
  const data = useMemo(
    () => query.data && clampReading(query.data, getTierRange(tier, currentHourMs)),
    [query.data, tier, currentHourMs],
  );
  return { ...query, data };
}
