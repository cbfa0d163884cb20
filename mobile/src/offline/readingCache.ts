import { DAY_MS, networkSummarySchema, readingSchema, type Reading } from '@treadcast/common';
import { summarizeReading } from '../utils/summarizeReading';
import { parseRecord, readRecord, serializeRecord, storage } from './storage';

const MAX_CACHE_AGE_MS = 14 * DAY_MS;
export const MAX_CACHED_READINGS = 100;

// Each reading has a small summary record, so that listing and pruning parse no reading.
const READING_PREFIX = 'reading:';
const SUMMARY_PREFIX = 'summary:';

const summarySchema = networkSummarySchema.extend({ fetchedAt: readingSchema.shape.fetchedAt });

export function isCacheExpired({ fetchedAt }: { fetchedAt: string }, nowMs: number): boolean {
  return nowMs - Date.parse(fetchedAt) > MAX_CACHE_AGE_MS;
}

export async function readCachedReading(networkId: string, nowMs: number): Promise<Reading | null> {
  const reading = await readRecord(READING_PREFIX + networkId, readingSchema);
  return reading && !isCacheExpired(reading, nowMs) ? reading : null;
}

export function writeCachedReading(reading: Reading): Promise<void> {
  const summary = { ...summarizeReading(reading), fetchedAt: reading.fetchedAt };
  return storage.setMany({
    [READING_PREFIX + reading.networkId]: serializeRecord(reading),
    [SUMMARY_PREFIX + reading.networkId]: serializeRecord(summary),
  });
}

async function listCachedIds(): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter(key => key.startsWith(SUMMARY_PREFIX))
    .map(key => key.slice(SUMMARY_PREFIX.length));
}

async function readSummaries(networkIds: string[], nowMs: number) {
  const records = await storage.getMany(networkIds.map(id => SUMMARY_PREFIX + id));
  return Object.values(records)
    .flatMap(json => parseRecord(json, summarySchema) ?? [])
    .filter(summary => !isCacheExpired(summary, nowMs))
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt));
}

/** The networks that have an unexpired cached reading, most recently fetched first. */
export async function listCachedNetworks(nowMs: number) {
  return readSummaries(await listCachedIds(), nowMs);
}

/** Deletes expired readings, then the oldest beyond the limit. `watchedIds` are evicted last. */
export async function pruneCachedReadings(watchedIds: string[], nowMs: number): Promise<void> {
  const cachedIds = await listCachedIds();
  const validIds = (await readSummaries(cachedIds, nowMs)).map(summary => summary.id);
  const retainedIds = [
    ...validIds.filter(id => watchedIds.includes(id)),
    ...validIds.filter(id => !watchedIds.includes(id)),
  ].slice(0, MAX_CACHED_READINGS);
  const evictedIds = cachedIds.filter(id => !retainedIds.includes(id));
  await storage.removeMany(evictedIds.flatMap(id => [READING_PREFIX + id, SUMMARY_PREFIX + id]));
}
