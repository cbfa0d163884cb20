import { watchListSchema, type NetworkSummary } from '@treadcast/common';
import { z } from 'zod';
import {
  applyWatchEdit,
  DEFAULT_ALERT_FLAGS,
  watchEditSchema,
  type WatchEdit,
} from '../utils/watchEdits';
import { createPersistedStore } from './createPersistedStore';

/** The list is the server's last answer, so dropping a pending edit rolls it back. */
const watchStateSchema = watchListSchema.extend({
  /** Not yet confirmed by the server, oldest first. */
  pendingEdits: z.array(watchEditSchema),
  /** Stored until it is displayed, since the rejection can arrive in a background task. */
  rejectionMessage: z.string().nullable(),
});

export const useWatchStore = createPersistedStore('watches', watchStateSchema, {
  watches: [],
  selectedNetworkId: null,
  pendingEdits: [],
  rejectionMessage: null,
});

export function getWatchedIds(): string[] {
  const state = useWatchStore.getState();
  return state.pendingEdits.reduce(applyWatchEdit, state).watches.map(watch => watch.networkId);
}

export function queueWatchEdit(edit: WatchEdit): void {
  useWatchStore.setState(({ pendingEdits }) => ({ pendingEdits: [...pendingEdits, edit] }));
}

export function queueNewWatch({ conditions, ...network }: NetworkSummary, nowMs: number): void {
  queueWatchEdit({
    type: 'save',
    watch: {
      ...DEFAULT_ALERT_FLAGS,
      networkId: network.id,
      createdAt: new Date(nowMs).toISOString(),
      lastNotifiedVerdict: null,
      muted: false,
      network,
      conditions,
    },
  });
}

/** Keeps a watched network's row and the widget consistent with a reading that was just fetched. */
export function updateWatchConditions({ id, conditions }: NetworkSummary): void {
  const { watches } = useWatchStore.getState();
  const outdatedWatch = watches.find(
    watch => watch.networkId === id && watch.conditions?.modelTime !== conditions?.modelTime,
  );
  if (outdatedWatch) {
    useWatchStore.setState({
      watches: watches.map(watch => (watch === outdatedWatch ? { ...watch, conditions } : watch)),
    });
  }
}
