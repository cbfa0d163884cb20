import { clampPlannerDate, getLocalDate, type DayPlan } from '@treadcast/common';
import type { Area } from '../db/area.ts';
import { findDayRowsInArea } from '../db/dayRows.ts';
import type { Queryable } from '../db/pool.ts';
import { formatZonedTime } from '../time/zonedTime.ts';
import { getDayRange, planNetworkDay, rankNetworks } from './dayPlan.ts';

/** Ranks the networks of `area` on `date`, clamped to the planner's days at the nearest network. */
export async function loadAreaPlan(
  database: Queryable,
  area: Area,
  date: string,
  nowMs: number,
): Promise<DayPlan> {
  const rows = await findDayRowsInArea(database, area, getDayRange(date, nowMs), nowMs);
  if (!rows[0]) {
    return { date, networks: [] };
  }
  const today = getLocalDate(formatZonedTime(nowMs, rows[0].network.timeZone));
  const clampedDate = clampPlannerDate(date, today);
  if (clampedDate !== date) {
    return loadAreaPlan(database, area, clampedDate, nowMs);
  }
  return { date, networks: rankNetworks(rows.map(row => planNetworkDay(row, date, nowMs))) };
}
