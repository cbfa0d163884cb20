import { coordinatesSchema, networkListSchema, radiusKmSchema } from '@treadcast/common';
import { z } from 'zod';
import { isCacheExpired } from './readingCache';
import { readRecord, writeRecord } from './storage';

const STORAGE_KEY = 'nearby';

const cachedNearbySchema = z.object({
  area: coordinatesSchema.extend({ radius: radiusKmSchema }),
  list: networkListSchema,
  fetchedAt: z.iso.datetime(),
});
type CachedNearby = z.infer<typeof cachedNearbySchema>;

/** The last Nearby list that was fetched, whatever its area. */
export async function readCachedNearby(nowMs: number): Promise<CachedNearby | null> {
  const cachedNearby = await readRecord(STORAGE_KEY, cachedNearbySchema);
  return cachedNearby && !isCacheExpired(cachedNearby, nowMs) ? cachedNearby : null;
}

export function writeCachedNearby(cachedNearby: CachedNearby): Promise<void> {
  return writeRecord(STORAGE_KEY, cachedNearby);
}
