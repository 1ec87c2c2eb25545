import type { Coordinates } from '@cityvane/shared';
import type { Queryable } from '../database';

// These limits on the terms read for one prefix bound the time of a search for a common word.
// Terms are read in alphabetical order, in which an exact name comes first.
const NEAREST_CITY_TERM_LIMIT = 1000;
const WORLD_TERM_LIMIT = 200;

const STARTS_WITH_PREFIX = `term BETWEEN prefix AND prefix || U&'\\+10FFFF'`;
const OPTIONAL_ORIGIN =
  'CASE WHEN $1::float8 IS NOT NULL THEN to_position($1, $2) END';
const MATCH_ORDER =
  'match_rank, place_id IS NOT NULL, chord_m, name_length, place_id';

export interface CityMatch extends Coordinates {
  name: string;
  region: string | null;
  countryCode: string;
  /** The normalized name or alias that matched. */
  matchedName: string;
}

export interface NameQuery {
  /** A name matches if one of its terms starts with one of these. */
  phrases: string[];
  /** A name also matches if one of these and all `requiredWords` each start one of its words. */
  lookupWords: string[];
  requiredWords: string[];
  origin: Coordinates | null;
  limit: number;
}

export interface NameMatch extends Coordinates {
  kind: 'neighbourhood' | 'place';
  name: string;
  englishName: string | null;
  address: string | null;
  cityName: string;
}

/** Returns the cities with a name or alias LIKE one of `patterns`; an earlier pattern ranks higher. */
export async function listMatchingCities(
  database: Queryable,
  patterns: string[],
  origin: Coordinates | null,
): Promise<CityMatch[]> {
  const { rows } = await database.query<CityMatch>({
    name: 'list-matching-cities',
    text: `SELECT name, region, country_code AS "countryCode", lat, lng, alias AS "matchedName"
           FROM cities, LATERAL (
             SELECT alias, pattern_index
             FROM unnest($3::text[]) WITH ORDINALITY AS patterns (pattern, pattern_index)
             JOIN unnest(search_names) AS alias ON alias LIKE pattern
             ORDER BY pattern_index LIMIT 1
           ) AS best_match
           WHERE (SELECT bool_or(alias LIKE ANY ($3)) FROM unnest(search_names) AS alias)
           ORDER BY pattern_index, position <-> ${OPTIONAL_ORIGIN}, name`,
    values: [origin?.lat, origin?.lng, patterns],
  });
  return rows;
}

/** Replaces the `_` of each pattern with each letter, and returns the results that start a term. */
export async function listCorrections(
  database: Queryable,
  typoPatterns: string[],
  alphabet: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ prefix: string }>({
    name: 'list-corrections',
    text: `WITH request AS MATERIALIZED (SELECT $1::text[] AS patterns, $2::text[] AS letters),
           possible_patterns AS MATERIALIZED (
             SELECT pattern, letters
             FROM request, unnest(patterns) AS pattern, split_part(pattern, '_', 1) AS prefix
             WHERE (SELECT true FROM search_terms WHERE ${STARTS_WITH_PREFIX} ORDER BY term LIMIT 1)
           ),
           variants AS MATERIALIZED (
             SELECT DISTINCT replace(pattern, '_', letter) AS prefix
             FROM possible_patterns, unnest(letters) AS letter
           )
           SELECT prefix FROM variants
           WHERE (SELECT true FROM search_terms WHERE ${STARTS_WITH_PREFIX} ORDER BY term LIMIT 1)`,
    values: [typoPatterns, alphabet],
  });
  return rows.map(row => row.prefix);
}

function selectTerms(condition: string, limit: number): string {
  return `(SELECT * FROM search_terms WHERE ${STARTS_WITH_PREFIX} AND ${condition}
           ORDER BY term LIMIT ${limit})`;
}

/**
 * Ranks an exact name first, then a prefix of the name, a prefix from a later word, and separate
 * words. Within a rank, neighbourhoods precede places, and nearer ones come first.
 */
export async function listMatchingNames(
  database: Queryable,
  { phrases, lookupWords, requiredWords, origin, limit }: NameQuery,
): Promise<NameMatch[]> {
  const { rows } = await database.query<NameMatch>({
    name: 'list-matching-names',
    text: `WITH request AS MATERIALIZED (
             SELECT ${OPTIONAL_ORIGIN} AS origin, $3::text[] AS phrases, $4::text[] AS lookup_words,
               $5::text[] AS word_patterns, $6::integer AS row_limit
           ),
           nearest_city AS (
             SELECT key FROM request, cities WHERE origin IS NOT NULL
             ORDER BY position <-> origin LIMIT 1
           ),
           best_matches AS (
             SELECT place_id, neighbourhood_id, min(source_id) AS source_id,
               min(position <-> origin) AS chord_m,
               min(length(search_name)) AS name_length,
               min(CASE WHEN prefix <> ALL (phrases) THEN 3
                        WHEN search_name = prefix THEN 0
                        WHEN starts_with(search_name, prefix) THEN 1
                        ELSE 2 END) AS match_rank
             FROM request, unnest(phrases || lookup_words) AS prefix, LATERAL (
               ${selectTerms('city_key = (SELECT key FROM nearest_city)', NEAREST_CITY_TERM_LIMIT)}
               UNION ALL ${selectTerms('true', WORLD_TERM_LIMIT)}
               UNION ALL ${selectTerms('neighbourhood_id IS NOT NULL', WORLD_TERM_LIMIT)}
             ) AS terms
             WHERE prefix = ANY (phrases) OR ' ' || search_name LIKE ALL (word_patterns)
             GROUP BY place_id, neighbourhood_id
             ORDER BY ${MATCH_ORDER}
             LIMIT (SELECT row_limit FROM request)
           )
           SELECT records.*, (SELECT name FROM cities WHERE key = city_key) AS "cityName"
           FROM best_matches, LATERAL (
             SELECT 'place' AS kind, city_key, name, english_name AS "englishName", address, lat, lng
             FROM places WHERE id = place_id
             UNION ALL
             SELECT 'neighbourhood', city_key, name, english_name, NULL, lat, lng
             FROM neighbourhoods WHERE (source_id, id) = (best_matches.source_id, neighbourhood_id)
           ) AS records
           ORDER BY ${MATCH_ORDER}`,
    values: [
      origin?.lat,
      origin?.lng,
      phrases,
      lookupWords,
      requiredWords.map(word => `% ${word}%`),
      limit,
    ],
  });
  return rows;
}
