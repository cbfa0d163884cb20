import type { DayPlan } from '@treadcast/common';
import { LRUCache } from 'lru-cache';
import { findDayRows } from '../db/dayRows.ts';
import type { SummaryRow } from '../db/networkLists.ts';
import type { Queryable } from '../db/pool.ts';
import { buildNetworkSummary } from '../readings/networkSummary.ts';
import { getDayRange, planNetworkDay, type NetworkDay } from './networkDay.ts';
import { compareRankingKeys } from './ranking.ts';

const MAX_CACHED_DAYS = 50_000;

/** Ranks networks on a date. It caches each network's day, which many installations ask for. */
export class DayPlanner {
  private readonly cache = new LRUCache<string, NetworkDay>({ max: MAX_CACHED_DAYS });

  /** Networks that rank equally keep the order of `rows`, so callers pass the nearest first. */
  async rankNetworks(
    database: Queryable,
    rows: SummaryRow[],
    date: string,
    nowMs: number,
  ): Promise<DayPlan> {
    const days = await this.loadDays(database, rows, date, nowMs);
    const networks = rows
      .map((row, index) => ({ row, day: days[index]! }))
      .sort((first, second) => compareRankingKeys(first.day, second.day))
      .map(({ row, day }) => ({
        ...buildNetworkSummary(row, nowMs),
        dayVerdict: day.dayVerdict,
        bestWindow: day.bestWindow,
      }));
    return { date, networks };
  }

  private async loadDays(
    database: Queryable,
    rows: SummaryRow[],
    date: string,
    nowMs: number,
  ): Promise<NetworkDay[]> {
    const range = getDayRange(date, nowMs);
    // A refresh changes the model time, and each hour changes the start of today's range.
    const keys = rows.map(
      ({ network, modelTimeMs }) => `${network.id} ${modelTimeMs} ${date} ${range.startMs}`,
    );
    const cachedDays = keys.map(key => this.cache.get(key));
    if (cachedDays.every(day => day !== undefined)) {
      return cachedDays;
    }
    const uncachedIds = rows.filter((_, index) => !cachedDays[index]).map(row => row.network.id);
    const dayRows = await findDayRows(database, uncachedIds, range);
    return rows.map(({ network }, index) => {
      const day =
        cachedDays[index] ?? planNetworkDay(dayRows.get(network.id), network.timeZone, date, range);
      this.cache.set(keys[index]!, day);
      return day;
    });
  }
}
