import { getInstallId } from '../src/offline/installId';
import { readCachedNearby } from '../src/offline/nearbyCache';
import { listCachedNetworks, readCachedReading } from '../src/offline/readingCache';
import { storage } from '../src/offline/storage';
import { PERSISTED_STORES } from '../src/stores/hydrateStores';
import { NOW_MS } from './support/builders';
import { reloadStores } from './support/device';
// Records that release 1.0.0 wrote. If a test fails, migrate them in the app, and keep this file.
import RECORDS from './support/storageVersion1.json';

function readStore(name) {
  return PERSISTED_STORES.find(store => store.persist.getOptions().name === name).getState();
}

beforeEach(async () => {
  for (const [key, record] of Object.entries(RECORDS)) {
    await storage.setItem(key, JSON.stringify(record));
  }
  await reloadStores();
});

test.each([
  ['pushInstallId', getInstallId],
  ['settings', readStore],
  ['location', readStore],
  ['entitlement', readStore],
  ['watches', readStore],
  ['nearby', () => readCachedNearby(NOW_MS)],
  ['reading:bent-creek', () => readCachedReading('bent-creek', NOW_MS)],
  ['summary:bent-creek', async () => (await listCachedNetworks(NOW_MS))[0]],
])('the version 1 record "%s" opens whole', async (key, readValue) => {
  expect({ value: await readValue(key) }).toMatchObject({ value: RECORDS[key].value });
});
