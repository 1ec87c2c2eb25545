import type { Queryable } from '../database';

export async function findPhotoContent(
  database: Queryable,
  photoId: string,
): Promise<Buffer | null> {
  const { rows } = await database.query<{ content: Buffer }>({
    name: 'find-photo-content',
    text: 'SELECT content FROM photos WHERE id = $1',
    values: [photoId],
  });
  return rows[0]?.content ?? null;
}

export async function insertPhoto(
  database: Queryable,
  photoId: string,
  content: Buffer,
): Promise<void> {
  await database.query(
    'INSERT INTO photos (id, content) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [photoId, content],
  );
}

export async function deleteUnusedPhotos(database: Queryable): Promise<void> {
  await database.query(
    'DELETE FROM photos WHERE NOT EXISTS (SELECT FROM place_photos WHERE photo_id = photos.id)',
  );
}
