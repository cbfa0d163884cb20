import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { readRecord, writeRecord } from './storage';

// The id has its own key, so that corrupt settings can't detach the device from its watches.
const STORAGE_KEY = 'pushInstallId';

let pendingInstallId: Promise<string> | null = null;

export async function readOrCreateUuid(key: string): Promise<string> {
  const storedUuid = await readRecord(key, z.uuid());
  if (storedUuid) {
    return storedUuid;
  }
  const uuid = generateUuid();
  await writeRecord(key, uuid);
  return uuid;
}

/** The bearer credential. Concurrent calls share one read, so that they can't create two ids. */
export function getInstallId(): Promise<string> {
  pendingInstallId ??= readOrCreateUuid(STORAGE_KEY).finally(() => {
    pendingInstallId = null;
  });
  return pendingInstallId;
}
