import type { Coordinates } from '@treadcast/common';

export interface Area extends Coordinates {
  /** In kilometers. */
  radius: number;
}

export const MAX_LIST_LENGTH = 100;
export const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * A subquery of the networks in an area, nearest first, each with its haversine `distance_km`.
 * It takes $1 to $6 from `buildAreaValues`. The bounding box lets it use the location index.
 */
export const NETWORKS_IN_AREA_SQL = `(
  SELECT * FROM (
    SELECT *, 2 * ${EARTH_RADIUS_KM} * asin(least(1, sqrt(
      sind((lat - $1) / 2) ^ 2 + cosd(lat) * cosd($1) * sind((lon - $2) / 2) ^ 2
    ))) AS distance_km
    FROM networks
    WHERE lat BETWEEN $1 - $4 AND $1 + $4 AND lon BETWEEN $2 - $5 AND $2 + $5
  ) AS networks_in_box
  WHERE distance_km <= $3
  ORDER BY distance_km, id
  LIMIT $6
) AS networks`;

export function buildAreaValues({ lat, lon, radius }: Area, limit = MAX_LIST_LENGTH): number[] {
  const latDelta = radius / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const maxAbsoluteLat = Math.min(90, Math.abs(lat) + latDelta);
  const lonDelta = latDelta / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  const crossesAntimeridian = Math.abs(lon) + lonDelta > 180;
  return [lat, lon, radius, latDelta, crossesAntimeridian ? 360 : lonDelta, limit];
}
