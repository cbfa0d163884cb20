import { floorToHour, TIER_LIMITS, type Network, type Tier } from '@treadcast/common';
import {
  buildHourSlicesSql,
  buildHourSubscriptSql,
  HOUR_FIELDS,
  type HourArrays,
} from './hourColumns.ts';
import { NETWORK_SQL } from './networks.ts';
import type { Queryable } from './pool.ts';

export interface StoredHours extends Omit<HourArrays, 'humidityPct' | 'solarWm2'> {
  revision: number;
  modelTime: Date;
  /** The hour of the arrays' first elements. */
  startTime: Date;
  currentHumidityPct: number | null;
  currentSolarWm2: number | null;
}

export interface ReadingRow {
  network: Network;
  tier: Tier;
  /** Null before the network's first refresh. */
  hours: StoredHours | null;
}

const POINT_FIELDS = HOUR_FIELDS.filter(field => field !== 'humidityPct' && field !== 'solarWm2');

const TIER_LIMITS_SQL = Object.entries(TIER_LIMITS)
  .map(([tier, limits]) => `('${tier}', ${limits.historyHours}, ${limits.forecastHours})`)
  .join();

// The tier is read in the same query, because a second round trip is a tenth of the request's cost.
const READING_SQL = `
  WITH tier_range AS (
    SELECT tier, $2::timestamptz - make_interval(hours => history_hours) AS range_start,
      $2::timestamptz + make_interval(hours => forecast_hours) AS range_end
    FROM (VALUES ${TIER_LIMITS_SQL}) AS tier_limits (tier, history_hours, forecast_hours)
    WHERE tier = coalesce((SELECT 'pro' FROM installations WHERE id_hash = $3 AND pro_expires_at > $1), 'free')
  )
  SELECT ${NETWORK_SQL}, tier, revision, model_time AS "modelTime",
    greatest(start_time, range_start) AS "startTime",
    ${buildHourSlicesSql(POINT_FIELDS, 'range_start', 'range_end')},
    humidity_pct[${buildHourSubscriptSql('$2')}] AS "currentHumidityPct",
    solar_wm2[${buildHourSubscriptSql('$2')}] AS "currentSolarWm2"
  FROM tier_range, networks
  LEFT JOIN network_hours ON network_id = networks.id
  WHERE networks.id = $4`;

/** Returns a network with the stored hours that the installation's tier may see. */
export async function findReadingRow(
  database: Queryable,
  installationHash: Buffer,
  networkId: string,
  nowMs: number,
): Promise<ReadingRow | null> {
  const { rows } = await database.query<StoredHours & Omit<ReadingRow, 'hours'>>({
    name: 'find-reading-row',
    text: READING_SQL,
    values: [new Date(nowMs), new Date(floorToHour(nowMs)), installationHash, networkId],
  });
  if (!rows[0]) {
    return null;
  }
  const { network, tier, ...hours } = rows[0];
  return { network, tier, hours: hours.revision === null ? null : hours };
}
