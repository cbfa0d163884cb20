import type { TimeRange } from '@treadcast/common';
import { buildHourSlicesSql, type HourArrays } from './hourColumns.ts';
import type { Queryable } from './pool.ts';

const DAY_FIELDS = ['score', 'precipMm', 'tempC', 'isDaylight'] as const;

export type DayRow = Pick<HourArrays, (typeof DAY_FIELDS)[number]>;

/** Returns the hours of `range` by network id, omitting the networks that were never refreshed. */
export async function findDayRows(
  database: Queryable,
  networkIds: string[],
  range: TimeRange,
): Promise<Map<string, DayRow>> {
  const { rows } = await database.query<DayRow & { id: string }>({
    name: 'find-day-rows',
    text: `SELECT network_id AS id, ${buildHourSlicesSql(DAY_FIELDS, '$2', '$3')}
           FROM network_hours WHERE network_id = ANY($1)`,
    values: [networkIds, new Date(range.startMs), new Date(range.endMs)],
  });
  return new Map(rows.map(row => [row.id, row]));
}
