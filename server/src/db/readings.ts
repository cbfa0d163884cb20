import type { Network, TimeRange } from '@treadcast/common';
import { buildHourSlicesSql, HOUR_FIELDS, type HourArrays } from './hourColumns.ts';
import { NETWORK_SQL } from './networks.ts';
import type { Queryable } from './pool.ts';

export interface StoredHours extends HourArrays {
  revision: number;
  modelTime: Date;
  /** The hour of the arrays' first elements. */
  startTime: Date;
}

export interface ReadingRow {
  network: Network;
  /** Null before the network's first refresh. */
  hours: StoredHours | null;
}

export async function findReadingRow(
  database: Queryable,
  networkId: string,
  range: TimeRange,
): Promise<ReadingRow | null> {
  const { rows } = await database.query<StoredHours & { network: Network }>({
    name: 'find-reading-row',
    text: `SELECT ${NETWORK_SQL}, revision, model_time AS "modelTime",
             greatest(start_time, $2) AS "startTime", ${buildHourSlicesSql(HOUR_FIELDS, '$2', '$3')}
           FROM networks
           LEFT JOIN network_hours ON network_id = networks.id
           WHERE networks.id = $1`,
    values: [networkId, new Date(range.startMs), new Date(range.endMs)],
  });
  if (!rows[0]) {
    return null;
  }
  const { network, ...hours } = rows[0];
  return { network, hours: hours.revision === null ? null : hours };
}
