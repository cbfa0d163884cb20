import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { readRecord, writeRecord } from './storage';

// The id has its own key, so that corrupt settings can't detach the device from its watches.
const STORAGE_KEY = 'pushInstallId';

let pendingInstallId: Promise<string> | null = null;

async function readOrCreateInstallId(): Promise<string> {
  const storedId = await readRecord(STORAGE_KEY, z.uuid());
  if (storedId) {
    return storedId;
  }
  const installId = generateUuid();
  await writeRecord(STORAGE_KEY, installId);
  return installId;
}

/** The bearer credential. Concurrent calls share one read, so that they can't create two ids. */
export function getInstallId(): Promise<string> {
  pendingInstallId ??= readOrCreateInstallId().finally(() => {
    pendingInstallId = null;
  });
  return pendingInstallId;
}
