import type { PoolClient } from 'pg';
import type { Queryable } from '../database';

/**
 * Locks the listed places among `placeIds` and returns their count. Without the lock, concurrent
 * transactions would each compute a mean that lacks the other's rating.
 */
export async function lockPlaceRows(
  transaction: PoolClient,
  placeIds: string[],
): Promise<number> {
  const { rows } = await transaction.query(
    'SELECT id FROM places WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [placeIds],
  );
  return rows.length;
}

export async function listRatedPlaceIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ placeId: string }>(
    'SELECT place_id AS "placeId" FROM place_ratings WHERE user_id = $1',
    [userId],
  );
  return rows.map(row => row.placeId);
}

export async function upsertRating(
  database: Queryable,
  userId: string,
  placeId: string,
  rating: number,
): Promise<void> {
  await database.query(
    `INSERT INTO place_ratings (user_id, place_id, rating) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, place_id) DO UPDATE SET rating = $3`,
    [userId, placeId, rating],
  );
}

export async function deleteRating(
  database: Queryable,
  userId: string,
  placeId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM place_ratings WHERE user_id = $1 AND place_id = $2',
    [userId, placeId],
  );
}
