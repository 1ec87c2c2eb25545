import type { StoredPlaceRecord } from '../../types/place-import.types';
import { queryInBatches } from '../batch-query';
import type { Queryable } from '../database';

export async function listPlaceRecords(
  database: Queryable,
  placeIds: string[],
): Promise<StoredPlaceRecord[]> {
  const { rows } = await database.query<StoredPlaceRecord>(
    `SELECT source_id AS "sourceId", city_key AS "cityKey", place_id AS "placeId", record
     FROM place_records JOIN sources ON sources.id = source_id
     WHERE place_id = ANY ($1)`,
    [placeIds],
  );
  return rows;
}

export async function deletePlaceRecords(
  database: Queryable,
  sourceIds: number[],
): Promise<void> {
  await database.query('DELETE FROM place_records WHERE source_id = ANY ($1)', [
    sourceIds,
  ]);
}

export async function upsertPlaceRecords(
  database: Queryable,
  records: StoredPlaceRecord[],
): Promise<void> {
  await queryInBatches(
    database,
    `INSERT INTO place_records (source_id, id, place_id, record)
     SELECT "sourceId", record ->> 'id', "placeId", record
     FROM json_to_recordset($1) AS batch ("sourceId" integer, "placeId" text, record json)
     ON CONFLICT (source_id, id) DO UPDATE SET place_id = excluded.place_id`,
    records,
  );
}

/** Maps each id that the city's sources or the API use to the id under which its venue is listed. */
export async function resolvePlaceIds(
  database: Queryable,
  cityKey: string,
  ids: string[],
): Promise<Map<string, string>> {
  const { rows } = await database.query<{ id: string; placeId: string }>(
    `SELECT DISTINCT ON (id) id, "placeId"
     FROM (
       SELECT place_records.id, place_id AS "placeId", source_id
       FROM place_records JOIN sources ON sources.id = source_id
       WHERE city_key = $1 AND place_records.id = ANY ($2)
       UNION ALL
       SELECT id, id, NULL FROM places WHERE id = ANY ($2)
     ) AS matches
     ORDER BY id, source_id NULLS LAST`,
    [cityKey, ids],
  );
  return new Map(rows.map(row => [row.id, row.placeId]));
}
