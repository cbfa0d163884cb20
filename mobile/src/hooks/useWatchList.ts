import type { WatchList } from '@treadcast/common';
import { useMemo } from 'react';
import { useWatchStore } from '../stores/watchStore';
import { buildOptimisticList } from '../utils/watchEdits';
import { useTier } from './useTier';

/** The optimistic list: pending edits are applied, and `muted` follows the tier. */
export function useWatchList(): WatchList {
  const state = useWatchStore();
  const tier = useTier();
  return useMemo(() => buildOptimisticList(state, tier), [state, tier]);
}

export function useHasPendingEdit(networkId: string): boolean {
  return useWatchStore(state =>
    state.pendingEdits.some(edit => edit.watch.networkId === networkId),
  );
}
