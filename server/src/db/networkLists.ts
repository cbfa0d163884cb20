import { CONDITIONS_FORECAST_HOURS, type Coordinates, type Network } from '@treadcast/common';
import { buildAreaValues, EARTH_RADIUS_KM, NETWORKS_IN_AREA_SQL, type Area } from './area.ts';
import { buildHourSubscriptSql } from './hourColumns.ts';
import { NETWORK_SQL } from './networks.ts';
import type { Queryable } from './pool.ts';

const NEAREST_NETWORK_COUNT = 5;
/** Tried in order, because a small area is faster to search. The last covers the globe. */
const NEAREST_SEARCH_RADII_KM = [300, Math.PI * EARTH_RADIUS_KM];

/** The fields after `distanceKm` are null before the network's first refresh. */
export interface SummaryRow {
  network: Network;
  distanceKm?: number;
  modelTimeMs: number | null;
  surfaceStateIndex: number | null;
  /** From the current hour to the end of the free tier's range. */
  upcomingScores: (number | null)[] | null;
}

/** SQL that selects a SummaryRow from `networks` and `network_hours`, at the timestamp `nowParameter`. */
export function buildSummarySql(nowParameter: string): string {
  const currentHour = buildHourSubscriptSql(nowParameter);
  return `${NETWORK_SQL},
    date_part('epoch', model_time) * 1000 AS "modelTimeMs",
    surface_state_index[${currentHour}] AS "surfaceStateIndex",
    to_json(score[${currentHour} : ${currentHour} + ${CONDITIONS_FORECAST_HOURS}]) AS "upcomingScores"`;
}

export async function findNetworksInArea(
  database: Queryable,
  area: Area,
  nowMs: number,
  limit?: number,
): Promise<SummaryRow[]> {
  const { rows } = await database.query<SummaryRow>({
    name: 'find-networks-in-area',
    text: `SELECT ${buildSummarySql('$7')}, distance_km AS "distanceKm"
           FROM ${NETWORKS_IN_AREA_SQL}
           LEFT JOIN network_hours ON network_id = networks.id
           ORDER BY distance_km, networks.id`,
    values: [...buildAreaValues(area, limit), new Date(nowMs)],
  });
  return rows;
}

export async function findNearestNetworks(
  database: Queryable,
  { lat, lon }: Coordinates,
  nowMs: number,
): Promise<SummaryRow[]> {
  let rows: SummaryRow[] = [];
  for (const radius of NEAREST_SEARCH_RADII_KM) {
    rows = await findNetworksInArea(database, { lat, lon, radius }, nowMs, NEAREST_NETWORK_COUNT);
    if (rows.length === NEAREST_NETWORK_COUNT) {
      break;
    }
  }
  return rows;
}
