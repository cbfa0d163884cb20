import type { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { readRecord, storage, writeRecord } from '../offline/storage';
import { showToast } from './toastStore';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save to this phone. Check that it has free storage.';

/** A store that is written under the key `name` on each change. `hydrateStores` loads it. */
export function createPersistedStore<T extends object>(
  name: string,
  schema: z.ZodType<T>,
  initialState: NoInfer<T>,
) {
  return create<T>()(
    persist(() => initialState, {
      name,
      skipHydration: true,
      storage: {
        async getItem(key) {
          const state = await readRecord(key, schema);
          return state && { state };
        },
        setItem: (key, { state }) =>
          writeRecord(key, state).catch(() => showToast(WRITE_FAILURE_MESSAGE)),
        removeItem: key => storage.removeItem(key),
      },
    }),
  );
}
