import { useEntitlementStore } from './entitlementStore';
import { useLocationStore } from './locationStore';
import { useSettingsStore } from './settingsStore';
import { useWatchStore } from './watchStore';

export const PERSISTED_STORES = [
  useSettingsStore,
  useLocationStore,
  useEntitlementStore,
  useWatchStore,
];

let pendingHydration: Promise<unknown> | null = null;

async function hydrateStore({ persist }: (typeof PERSISTED_STORES)[number]): Promise<void> {
  if (persist.hasHydrated()) {
    return;
  }
  await persist.rehydrate();
  // zustand swallows a read error. Continuing would overwrite the record with the initial state.
  if (!persist.hasHydrated()) {
    throw new Error(`Failed to read the "${persist.getOptions().name}" record from storage`);
  }
}

/** Loads each persisted store once. The UI and a background task can call it concurrently. */
export async function hydrateStores(): Promise<void> {
  pendingHydration ??= Promise.all(PERSISTED_STORES.map(hydrateStore)).finally(() => {
    pendingHydration = null;
  });
  await pendingHydration;
}
