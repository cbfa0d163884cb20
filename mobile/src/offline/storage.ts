import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Increment it with any incompatible change to a stored value, and migrate in `parseRecord`. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), value: z.unknown() });

export const storage = createAsyncStorage('treadcast');

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, value });
}

/** Returns null for a missing or corrupt record. */
export function parseRecord<T>(json: string | null, schema: z.ZodType<T>): T | null {
  if (json === null) {
    return null;
  }
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    return null;
  }
}

export async function readRecord<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  return parseRecord(await storage.getItem(key), schema);
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return storage.setItem(key, serializeRecord(value));
}
