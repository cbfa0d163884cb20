import type { Network } from '@treadcast/common';
import type { ModelState } from '../model/scoreModel.ts';
import { WEATHER_VARIABLES, type WeatherSeries } from '../model/weatherSeries.ts';
import { HOUR_COLUMNS, HOUR_FIELDS, type HourArrays } from './hourColumns.ts';
import { NETWORK_SQL } from './networks.ts';
import type { Queryable } from './pool.ts';

const HAS_SAME_LOCATION_SQL =
  '(network_hours.lat, network_hours.lon) = (networks.lat, networks.lon)';
const HAS_SAME_SOIL_SQL = `(network_hours.terrain, network_hours.drainage_class)
  = (networks.terrain, networks.drainage_class)`;

export interface WeatherHistory extends WeatherSeries {
  modelTime: Date;
  startTime: Date;
  /** Null if the network's soil has changed since the state was computed. */
  initialState: ModelState | null;
}

export interface NetworkHours {
  modelTimeMs: number;
  startMs: number;
  initialState: ModelState;
  arrays: HourArrays;
}

/** The networks that were never fetched, were last fetched by `cutoffMs`, or were edited since. */
export async function findOutdatedNetworks(
  database: Queryable,
  cutoffMs: number,
): Promise<Network[]> {
  const { rows } = await database.query<{ network: Network }>(
    `SELECT ${NETWORK_SQL}
     FROM networks
     LEFT JOIN network_hours
       ON network_id = networks.id AND ${HAS_SAME_LOCATION_SQL} AND ${HAS_SAME_SOIL_SQL}
     WHERE model_time IS NULL OR model_time <= $1
     ORDER BY model_time NULLS FIRST, networks.id`,
    [new Date(cutoffMs)],
  );
  return rows.map(row => row.network);
}

/** Returns histories by network id, omitting any that was fetched for a former location. */
export async function findWeatherHistories(
  database: Queryable,
  networkIds: string[],
): Promise<Map<string, WeatherHistory>> {
  const seriesSql = WEATHER_VARIABLES.map(name => `to_json(${HOUR_COLUMNS[name]}) AS "${name}"`);
  const { rows } = await database.query<WeatherHistory & { id: string }>(
    `SELECT networks.id, model_time AS "modelTime", start_time AS "startTime",
       CASE WHEN ${HAS_SAME_SOIL_SQL} THEN initial_state END AS "initialState", ${seriesSql.join()}
     FROM networks
     JOIN network_hours ON network_id = networks.id AND ${HAS_SAME_LOCATION_SQL}
     WHERE networks.id = ANY($1)`,
    [networkIds],
  );
  return new Map(rows.map(row => [row.id, row]));
}

/** Several times faster than pg's own array serialization, which quotes each element. */
function toArrayLiteral(values: readonly (number | boolean | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/** Replaces the network's hours, unless a concurrent refresh has stored newer weather. */
export async function saveNetworkHours(
  database: Queryable,
  network: Network,
  hours: NetworkHours,
): Promise<void> {
  const row: Record<string, unknown> = {
    network_id: network.id,
    model_time: new Date(hours.modelTimeMs),
    start_time: new Date(hours.startMs),
    lat: network.lat,
    lon: network.lon,
    terrain: network.terrain,
    drainage_class: network.drainageClass,
    initial_state: JSON.stringify(hours.initialState),
  };
  for (const field of HOUR_FIELDS) {
    row[HOUR_COLUMNS[field]] = toArrayLiteral(hours.arrays[field]);
  }
  const columns = Object.keys(row);
  await database.query({
    name: 'save-network-hours',
    text: `INSERT INTO network_hours (${columns.join()})
           VALUES (${columns.map((_, index) => `$${index + 1}`).join()})
           ON CONFLICT (network_id) DO UPDATE SET
             revision = network_hours.revision + 1,
             ${columns.map(column => `${column} = excluded.${column}`).join()}
           WHERE network_hours.model_time <= excluded.model_time`,
    values: Object.values(row),
  });
}

interface WeatherCoverage {
  networkCount: number;
  loadedCount: number;
  oldestModelTime: Date | null;
  newestModelTime: Date | null;
}

export async function getWeatherCoverage(database: Queryable): Promise<WeatherCoverage> {
  const { rows } = await database.query(
    `SELECT count(*)::int AS "networkCount", count(model_time)::int AS "loadedCount",
       min(model_time) AS "oldestModelTime", max(model_time) AS "newestModelTime"
     FROM networks
     LEFT JOIN network_hours ON network_id = networks.id`,
  );
  return rows[0];
}
