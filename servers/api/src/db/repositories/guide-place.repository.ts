import type { PlaceCategoryId } from '@cityvane/shared';
import type { City } from '../../types/city.types';
import { WELL_KNOWN_NOTABILITY } from '../../types/place-import.types';
import type { Queryable } from '../database';

/** A place with a lower rating is not recommended; an unrated one can be. */
const MIN_RECOMMENDED_RATING = 7;
const IS_RECOMMENDABLE = `(rating IS NULL OR rating >= ${MIN_RECOMMENDED_RATING})`;

export interface GuidePlace {
  id: string;
  name: string;
  street: string | null;
  rating: number | null;
  isWellKnown: boolean;
  /** From the city centre. */
  distanceM: number;
}

export interface PlaceCount {
  count: number;
  vegetarianCount: number;
}

export async function countPlacesByCategory(
  database: Queryable,
  cityKey: string,
): Promise<Map<PlaceCategoryId, PlaceCount>> {
  const { rows } = await database.query<PlaceCount & { id: PlaceCategoryId }>(
    `SELECT category_id AS id, count(*)::int AS count, count(diet)::int AS "vegetarianCount"
     FROM places, unnest(category_ids) AS category_id
     WHERE city_key = $1 GROUP BY category_id`,
    [cityKey],
  );
  return new Map(rows.map(row => [row.id, row]));
}

export async function listTopRestaurantStreets(
  database: Queryable,
  cityKey: string,
  { minCount, limit }: { minCount: number; limit: number },
): Promise<{ street: string; count: number }[]> {
  const { rows } = await database.query(
    `SELECT street, count(*)::int AS count FROM places
     WHERE city_key = $1 AND street IS NOT NULL AND 'restaurant' = ANY(category_ids)
     GROUP BY street HAVING count(*) >= $2 ORDER BY count DESC, street LIMIT $3`,
    [cityKey, minCount, limit],
  );
  return rows;
}

/** Well-known places come first, then well-rated ones. */
export async function listNotablePlaces(
  database: Queryable,
  city: City,
  categoryId: PlaceCategoryId,
  limit: number,
  excludedCategoryIds: PlaceCategoryId[] = [],
): Promise<GuidePlace[]> {
  const { rows } = await database.query<GuidePlace>(
    `SELECT id, coalesce(english_name, name) AS name, street, rating::float8,
       position <-> to_position($2, $3) AS "distanceM", notability >= $6 AS "isWellKnown"
     FROM places
     WHERE city_key = $1 AND $4 = ANY(category_ids) AND NOT category_ids && $7
       AND ${IS_RECOMMENDABLE}
     ORDER BY "isWellKnown" DESC, rating_rank, notability DESC, photo_ids = '{}', website IS NULL,
       "distanceM", id
     LIMIT $5`,
    [
      city.key,
      city.lat,
      city.lng,
      categoryId,
      limit,
      WELL_KNOWN_NOTABILITY,
      excludedCategoryIds,
    ],
  );
  return rows;
}

export async function findNearestCafe(
  database: Queryable,
  placeId: string,
  maxDistanceM: number,
): Promise<{ name: string; distanceM: number } | null> {
  const { rows } = await database.query(
    `WITH origin AS (SELECT position AS origin FROM places WHERE id = $1)
     SELECT coalesce(english_name, name) AS name, position <-> origin AS "distanceM"
     FROM places, origin
     WHERE position <@ cube_enlarge(origin, $2, 3) AND position <-> origin <= $2
       AND id <> $1 AND 'cafe' = ANY(category_ids) AND ${IS_RECOMMENDABLE}
     ORDER BY "distanceM", id LIMIT 1`,
    [placeId, maxDistanceM],
  );
  return rows[0] ?? null;
}
