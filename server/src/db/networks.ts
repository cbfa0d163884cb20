import type pg from 'pg';
import type { CatalogNetwork } from '../catalog/catalogCsv.ts';
import { buildSearchTerms } from '../catalog/searchTerms.ts';
import { runInTransaction } from './pool.ts';

/** SQL that selects a row of `networks` as a Network. */
export const NETWORK_SQL = `
  json_build_object(
    'id', networks.id, 'name', networks.name, 'town', networks.town, 'region', networks.region,
    'country', networks.country, 'lat', networks.lat, 'lon', networks.lon,
    'timeZone', networks.time_zone, 'drainageClass', networks.drainage_class,
    'terrain', networks.terrain, 'hasExposureSplit', networks.has_exposure_split,
    'boundary', networks.boundary, 'landManager', networks.land_manager,
    'statusUrl', networks.status_url
  ) AS network`;

/** Upserts by id, in one transaction. A column that the file lacks keeps its stored value. */
export async function upsertNetworks(pool: pg.Pool, networks: CatalogNetwork[]): Promise<void> {
  const searchTerms = networks.map(network => ({ id: network.id, ...buildSearchTerms(network) }));
  await runInTransaction(pool, async client => {
    await client.query(
      `INSERT INTO networks
       SELECT merged.*
       FROM jsonb_array_elements($1) AS imported
       LEFT JOIN networks AS stored ON stored.id = imported ->> 'id'
       CROSS JOIN jsonb_populate_record(stored, imported) AS merged
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, town = excluded.town, region = excluded.region,
         country = excluded.country, lat = excluded.lat, lon = excluded.lon,
         time_zone = excluded.time_zone, drainage_class = excluded.drainage_class,
         terrain = excluded.terrain, has_exposure_split = excluded.has_exposure_split,
         soil_basis = excluded.soil_basis, boundary = excluded.boundary,
         land_manager = excluded.land_manager, status_url = excluded.status_url`,
      // An empty cell is an undefined property, which must clear the stored value.
      [JSON.stringify(networks, (_key, value: unknown) => value ?? null)],
    );
    await client.query(
      `INSERT INTO network_search_terms (network_id, normalized_name, words, typo_keys)
       SELECT id, "normalizedName", array_to_tsvector(words), array_to_tsvector("typoKeys")
       FROM json_to_recordset($1)
         AS terms (id text, "normalizedName" text, words text[], "typoKeys" text[])
       ON CONFLICT (network_id) DO UPDATE SET
         normalized_name = excluded.normalized_name, words = excluded.words,
         typo_keys = excluded.typo_keys`,
      [JSON.stringify(searchTerms)],
    );
    await client.query('ANALYZE networks, network_search_terms');
  });
}
