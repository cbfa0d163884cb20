import type { TimeRange } from '@treadcast/common';
import { buildAreaValues, NETWORKS_IN_AREA_SQL, type Area } from './area.ts';
import { buildHourSlicesSql, type HourArrays } from './hourColumns.ts';
import { buildSummarySql, type SummaryRow } from './networkLists.ts';
import type { Queryable } from './pool.ts';

const DAY_FIELDS = ['score', 'precipMm', 'tempC', 'isDaylight'] as const;

/** The arrays start at the range's first hour. They are null before the network's first refresh. */
export type DayRow = SummaryRow & {
  [Field in (typeof DAY_FIELDS)[number]]: HourArrays[Field] | null;
};

function buildTimeValues(range: TimeRange, nowMs: number): Date[] {
  return [nowMs, range.startMs, range.endMs].map(timeMs => new Date(timeMs));
}

export async function findDayRowsInArea(
  database: Queryable,
  area: Area,
  range: TimeRange,
  nowMs: number,
): Promise<DayRow[]> {
  const { rows } = await database.query<DayRow>({
    name: 'find-day-rows-in-area',
    text: `SELECT ${buildSummarySql('$7')}, ${buildHourSlicesSql(DAY_FIELDS, '$8', '$9')},
             distance_km AS "distanceKm"
           FROM ${NETWORKS_IN_AREA_SQL}
           LEFT JOIN network_hours ON network_id = networks.id
           ORDER BY distance_km, networks.id`,
    values: [...buildAreaValues(area), ...buildTimeValues(range, nowMs)],
  });
  return rows;
}

export async function findDayRowsById(
  database: Queryable,
  networkIds: string[],
  range: TimeRange,
  nowMs: number,
): Promise<DayRow[]> {
  const { rows } = await database.query<DayRow>({
    name: 'find-day-rows-by-id',
    text: `SELECT ${buildSummarySql('$2')}, ${buildHourSlicesSql(DAY_FIELDS, '$3', '$4')}
           FROM networks
           LEFT JOIN network_hours ON network_id = networks.id
           WHERE networks.id = ANY($1)`,
    values: [networkIds, ...buildTimeValues(range, nowMs)],
  });
  return rows;
}

/** Nearest first. */
export async function findNetworkIdsInArea(database: Queryable, area: Area): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>({
    name: 'find-network-ids-in-area',
    text: `SELECT id FROM ${NETWORKS_IN_AREA_SQL} ORDER BY distance_km, id`,
    values: buildAreaValues(area),
  });
  return rows.map(row => row.id);
}
