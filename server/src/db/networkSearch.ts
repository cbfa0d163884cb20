import { buildSearchQuery } from '../catalog/searchQuery.ts';
import { buildSummarySql, type SummaryRow } from './networkLists.ts';
import type { Queryable } from './pool.ts';

const MAX_SEARCH_RESULTS = 25;

const SEARCH_SQL = `
  WITH prefix_matches AS (
    SELECT network_id, normalized_name, words FROM network_search_terms WHERE words @@ $2::tsquery
  ), fallback_matches AS (
    SELECT network_id, normalized_name, words FROM network_search_terms
    WHERE typo_keys @@ $3::tsquery AND NOT EXISTS (SELECT FROM prefix_matches)
  ), ranked AS (
    SELECT network_id, row_number() OVER (
      ORDER BY normalized_name = $1 DESC, words @@ $4::tsquery DESC,
        ts_rank(words, $5::tsquery) DESC,
        starts_with(normalized_name, $1) OR starts_with($1, normalized_name) DESC,
        length(normalized_name), network_id
    ) AS rank
    FROM (TABLE prefix_matches UNION ALL TABLE fallback_matches) AS matches
    ORDER BY rank
    LIMIT ${MAX_SEARCH_RESULTS}
  )
  SELECT ${buildSummarySql('$6')}
  FROM ranked
  JOIN networks ON networks.id = network_id
  LEFT JOIN network_hours USING (network_id)
  ORDER BY rank`;

/**
 * Ranks by an equal name, then a match for every word, then the number of whole words that match,
 * then a name that starts like `text`. Matches with a typo or without a generic word are returned
 * only if nothing else matches.
 */
export async function searchNetworks(
  database: Queryable,
  text: string,
  nowMs: number,
): Promise<SummaryRow[]> {
  const query = buildSearchQuery(text);
  if (!query) {
    return [];
  }
  const { rows } = await database.query<SummaryRow>({
    name: 'search-networks',
    text: SEARCH_SQL,
    values: [
      query.normalizedText,
      query.prefixQuery,
      query.fallbackQuery,
      query.allPrefixesQuery,
      query.anyWordQuery,
      new Date(nowMs),
    ],
  });
  return rows;
}
