import { DAY_MS } from '@treadcast/common';
import {
  listCachedNetworks,
  MAX_CACHED_READINGS,
  pruneCachedReadings,
  readCachedReading,
  writeCachedReading,
} from '../src/offline/readingCache';
import { storage } from '../src/offline/storage';
import { buildLocalTime, buildNetwork, buildReading, NOW_MS } from './support/builders';

/** Caches one reading more than the limit. `network-0` is the oldest. */
async function overfillCache() {
  for (let index = 0; index <= MAX_CACHED_READINGS; index++) {
    const network = buildNetwork({ id: `network-${index}` });
    const fetchedAt = buildLocalTime(index - MAX_CACHED_READINGS);
    await writeCachedReading(buildReading({ network, fetchedAt, hourlyPoints: [] }));
  }
}

test('returns a reading whole for 14 days', async () => {
  await writeCachedReading(buildReading());
  expect(await readCachedReading('bent-creek', NOW_MS + 14 * DAY_MS)).toEqual(buildReading());
});

test('returns no reading after 14 days', async () => {
  await writeCachedReading(buildReading());
  expect(await readCachedReading('bent-creek', NOW_MS + 14 * DAY_MS + 1)).toBeNull();
});

test('treats a corrupt reading as missing', async () => {
  await storage.setItem('reading:bent-creek', '{"version":1,"value":{"networkId":7}}');
  expect(await readCachedReading('bent-creek', NOW_MS)).toBeNull();
});

test('pruning deletes the records of an expired reading', async () => {
  await writeCachedReading(buildReading());
  await pruneCachedReadings([], NOW_MS + 15 * DAY_MS);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('pruning evicts the oldest reading beyond the limit', async () => {
  await overfillCache();
  await pruneCachedReadings([], NOW_MS);
  expect(await listCachedNetworks(NOW_MS)).toHaveLength(MAX_CACHED_READINGS);
  expect(await readCachedReading('network-0', NOW_MS)).toBeNull();
});

test('pruning evicts a watched network last', async () => {
  await overfillCache();
  await pruneCachedReadings(['network-0'], NOW_MS);
  expect(await readCachedReading('network-0', NOW_MS)).not.toBeNull();
  expect(await readCachedReading('network-1', NOW_MS)).toBeNull();
});
