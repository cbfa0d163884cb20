import type { Installation } from '../db/installations.ts';
import { findNetworksInArea, type SummaryRow } from '../db/networkLists.ts';
import type { Queryable } from '../db/pool.ts';
import { findWatchRows } from '../db/watches.ts';

/**
 * The installation's watched networks, then the others in its area, nearest first. They have no
 * `distanceKm`, because the stored area is too coarse to measure from.
 */
export async function loadRoundupRows(
  database: Queryable,
  { hash, roundupArea }: Installation,
  nowMs: number,
): Promise<SummaryRow[]> {
  const watchedRows = await findWatchRows(database, hash, nowMs);
  const watchedIds = new Set(watchedRows.map(row => row.networkId));
  const areaRows = roundupArea ? await findNetworksInArea(database, roundupArea, nowMs) : [];
  const unwatchedRows = areaRows.filter(row => !watchedIds.has(row.network.id));
  return [...watchedRows, ...unwatchedRows.map(row => ({ ...row, distanceKm: undefined }))];
}
