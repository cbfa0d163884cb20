import {
  alertFlagsSchema,
  findActiveWatches,
  watchSummarySchema,
  type AlertFlags,
  type Tier,
  type WatchList,
} from '@treadcast/common';
import { z } from 'zod';

export const watchEditSchema = z.object({
  /** `save` creates the watch or sets its flags. `select` makes it the one active watch. */
  type: z.enum(['save', 'select', 'remove']),
  watch: watchSummarySchema,
});
export type WatchEdit = z.infer<typeof watchEditSchema>;

export const DEFAULT_ALERT_FLAGS: AlertFlags = {
  readyAlert: true,
  primeAlert: true,
  rainWarning: true,
};

export function applyWatchEdit(
  { watches, selectedNetworkId }: WatchList,
  edit: WatchEdit,
): WatchList {
  const { networkId } = edit.watch;
  if (edit.type === 'select') {
    return { watches, selectedNetworkId: networkId };
  }
  if (edit.type === 'remove') {
    return { watches: watches.filter(watch => watch.networkId !== networkId), selectedNetworkId };
  }
  if (!watches.some(watch => watch.networkId === networkId)) {
    return { watches: [...watches, edit.watch], selectedNetworkId };
  }
  const flags = alertFlagsSchema.parse(edit.watch);
  return {
    watches: watches.map(watch => (watch.networkId === networkId ? { ...watch, ...flags } : watch)),
    selectedNetworkId,
  };
}

/** The list that the server will hold after `pendingEdits`, with `muted` set for `tier`. */
export function buildOptimisticList(
  { pendingEdits, ...confirmedList }: WatchList & { pendingEdits: WatchEdit[] },
  tier: Tier,
): WatchList {
  const list = pendingEdits.reduce(applyWatchEdit, confirmedList);
  const activeWatches = new Set(findActiveWatches(list, tier));
  const watches = list.watches.map(watch => ({ ...watch, muted: !activeWatches.has(watch) }));
  return { ...list, watches };
}

export function describeRejectedEdit({ type, watch }: WatchEdit, rejectionCode: string): string {
  const { name } = watch.network;
  if (rejectionCode === 'WATCH_LIMIT_REACHED') {
    return `Couldn’t watch ${name}. You’ve reached your plan’s limit.`;
  }
  if (rejectionCode === 'NETWORK_NOT_FOUND') {
    return `Couldn’t watch ${name}. It’s no longer listed.`;
  }
  return type === 'remove'
    ? `Couldn’t stop watching ${name}. Try again.`
    : `Couldn’t save your change to ${name}. Try again.`;
}
