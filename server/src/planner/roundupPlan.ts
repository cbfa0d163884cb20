import type { DayPlan } from '@treadcast/common';
import { findDayRowsById, findNetworkIdsInArea } from '../db/dayRows.ts';
import type { Installation } from '../db/installations.ts';
import type { Queryable } from '../db/pool.ts';
import { findWatchedNetworkIds } from '../db/watches.ts';
import { getDayRange, planNetworkDay, rankNetworks, type NetworkPlan } from './dayPlan.ts';

/** Watched networks first, then nearest first, which is how the ranking breaks a tie. */
async function findRoundupNetworkIds(
  database: Queryable,
  { hash, roundupArea }: Installation,
): Promise<string[]> {
  const watchedIds = await findWatchedNetworkIds(database, hash);
  const nearbyIds = roundupArea ? await findNetworkIdsInArea(database, roundupArea) : [];
  return [...new Set([...watchedIds, ...nearbyIds])];
}

/**
 * Returns a function that ranks an installation's watched and nearby networks on `date`. It plans
 * each network once, however many installations share it. `distanceKm` is null, because the stored
 * area is too coarse to measure from.
 */
export function createRoundupLoader(date: string, nowMs: number) {
  const plansById = new Map<string, NetworkPlan>();

  return async (database: Queryable, installation: Installation): Promise<DayPlan> => {
    const networkIds = await findRoundupNetworkIds(database, installation);
    const unplannedIds = networkIds.filter(id => !plansById.has(id));
    if (unplannedIds.length > 0) {
      const rows = await findDayRowsById(database, unplannedIds, getDayRange(date, nowMs), nowMs);
      rows.forEach(row => plansById.set(row.network.id, planNetworkDay(row, date, nowMs)));
    }
    return { date, networks: rankNetworks(networkIds.flatMap(id => plansById.get(id) ?? [])) };
  };
}
