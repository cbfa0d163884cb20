import { findActiveWatches, type WatchList } from '@treadcast/common';
import type { Installation } from '../db/installations.ts';
import type { Queryable } from '../db/pool.ts';
import { findWatchRows } from '../db/watches.ts';
import { buildConditions } from '../readings/networkSummary.ts';

export async function loadWatchList(
  database: Queryable,
  installation: Installation | null,
  nowMs: number,
): Promise<WatchList> {
  if (!installation) {
    return { watches: [], selectedNetworkId: null };
  }
  const { hash, tier, selectedNetworkId } = installation;
  const rows = await findWatchRows(database, hash, nowMs);
  const activeRows = new Set(findActiveWatches({ watches: rows, selectedNetworkId }, tier));
  return {
    watches: rows.map(row => ({
      networkId: row.networkId,
      createdAt: row.createdAt,
      readyAlert: row.readyAlert,
      primeAlert: row.primeAlert,
      rainWarning: row.rainWarning,
      lastNotifiedVerdict: row.lastNotifiedVerdict,
      muted: !activeRows.has(row),
      network: row.network,
      conditions: buildConditions(row, nowMs),
    })),
    selectedNetworkId: rows.find(row => row.networkId === selectedNetworkId)?.networkId ?? null,
  };
}
