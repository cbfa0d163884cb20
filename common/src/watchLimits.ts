import type { Watch } from './schemas/watch.ts';
import { FREE_WATCH_LIMIT, type Tier } from './tier.ts';

/** Pro's limit only bounds the work that one installation can cause. */
export const WATCH_LIMITS: Record<Tier, number> = { free: FREE_WATCH_LIMIT, pro: 500 };

type WatchIdentity = Pick<Watch, 'networkId' | 'createdAt'>;

interface WatchSelection<T> {
  watches: readonly T[];
  selectedNetworkId: string | null;
}

/** The watches that `tier` leaves unmuted: all on Pro, else the selected one, else the oldest. */
export function findActiveWatches<T extends WatchIdentity>(
  { watches, selectedNetworkId }: WatchSelection<T>,
  tier: Tier,
): readonly T[] {
  if (tier === 'pro' || watches.length <= FREE_WATCH_LIMIT) {
    return watches;
  }
  const oldestWatch = watches.reduce((oldest, watch) =>
    Date.parse(watch.createdAt) < Date.parse(oldest.createdAt) ? watch : oldest,
  );
  return [watches.find(watch => watch.networkId === selectedNetworkId) ?? oldestWatch];
}

/** Whether Pro has lapsed with several watches, of which none has been selected to stay active. */
export function isWatchSelectionRequired(
  { watches, selectedNetworkId }: WatchSelection<WatchIdentity>,
  tier: Tier,
): boolean {
  return (
    tier === 'free' &&
    watches.length > FREE_WATCH_LIMIT &&
    !watches.some(watch => watch.networkId === selectedNetworkId)
  );
}
