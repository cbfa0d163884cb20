import { CONDITIONS_FORECAST_HOURS, HOUR_MS } from '@treadcast/common';
import { buildHourSlicesSql, type HourArrays } from './hourColumns.ts';
import type { Queryable } from './pool.ts';

const OUTLOOK_FIELDS = ['score', 'surfaceStateIndex', 'precipMm', 'tempC'] as const;

/** The arrays start at the current hour. */
export interface OutlookRow extends Pick<HourArrays, (typeof OUTLOOK_FIELDS)[number]> {
  id: string;
  name: string;
  timeZone: string;
  modelTime: Date;
}

/** Omits the networks that were never refreshed. */
export async function findOutlookRows(
  database: Queryable,
  networkIds: string[],
  nowMs: number,
): Promise<OutlookRow[]> {
  const { rows } = await database.query<OutlookRow>(
    `SELECT id, name, time_zone AS "timeZone", model_time AS "modelTime",
       ${buildHourSlicesSql(OUTLOOK_FIELDS, '$2', '$3')}
     FROM networks
     JOIN network_hours ON network_id = id
     WHERE id = ANY($1)`,
    [networkIds, new Date(nowMs), new Date(nowMs + CONDITIONS_FORECAST_HOURS * HOUR_MS)],
  );
  return rows;
}
