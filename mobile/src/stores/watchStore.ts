import { watchListSchema } from '@treadcast/common';
import { createPersistedStore } from './createPersistedStore';

export const useWatchStore = createPersistedStore('watches', watchListSchema, {
  watches: [],
  selectedNetworkId: null,
});

export function getWatchedIds(): string[] {
  return useWatchStore.getState().watches.map(watch => watch.networkId);
}
