import { onlineManager } from '@tanstack/react-query';
import { Dimensions } from 'react-native';
import { storage } from '../../src/offline/storage';
import { PERSISTED_STORES } from '../../src/stores/hydrateStores';
import { hideToast } from '../../src/stores/toastStore';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function setWindowSize(size) {
  Dimensions.set({ window: { scale: 2, fontScale: 1, ...size } });
}

/** Discards what the stores hold in memory and loads them from storage, as a cold start does. */
export async function reloadStores() {
  const records = await storage.getMany(await storage.getAllKeys());
  PERSISTED_STORES.forEach(store => store.setState(store.getInitialState(), true));
  hideToast();
  // Resetting a store also wrote its initial state to storage.
  await storage.clear();
  await storage.setMany(records);
  await Promise.all(PERSISTED_STORES.map(store => store.persist.rehydrate()));
}

/** A fresh install on a connected phone. */
export async function resetDevice() {
  await storage.clear();
  await reloadStores();
  onlineManager.setOnline(true);
  setWindowSize(PHONE_SIZE);
}
