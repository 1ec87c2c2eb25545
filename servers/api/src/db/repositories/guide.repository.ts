import type { GuideSectionKey } from '@cityvane/shared';
import type { GeneratedSection, SectionContent } from '../../types/guide.types';
import type { Queryable } from '../database';

export interface StoredGuide {
  cityName: string;
  timezone: string;
  /** Null before the first refresh. */
  generatedAt: Date | null;
  hasFailed: boolean;
  sections: Partial<
    Record<GuideSectionKey, SectionContent & { updatedAt: string }>
  >;
}

/** Resolves to null for an unknown city. */
export async function findGuide(
  database: Queryable,
  cityKey: string,
): Promise<StoredGuide | null> {
  const { rows } = await database.query<StoredGuide>({
    name: 'find-guide',
    text: `SELECT name AS "cityName", timezone, generated_at AS "generatedAt",
             generated_at IS NULL OR guides.last_error IS NOT NULL AS "hasFailed",
             (SELECT coalesce(json_object_agg(guide_sections.key, json_build_object(
                'items', items, 'sources', sources, 'updatedAt', updated_at)), '{}')
              FROM guide_sections WHERE city_key = $1) AS sections
           FROM cities LEFT JOIN guides ON guides.city_key = cities.key
           WHERE cities.key = $1`,
    values: [cityKey],
  });
  return rows[0] ?? null;
}

/** Writes `section` if it is new, has changed or dates from before `expiredBefore`. */
export async function saveGuideSection(
  database: Queryable,
  cityKey: string,
  { key, items, sources, contentHash }: GeneratedSection,
  { now, expiredBefore }: { now: Date; expiredBefore: Date },
): Promise<void> {
  await database.query(
    `INSERT INTO guide_sections (city_key, key, items, sources, content_hash, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (city_key, key)
     DO UPDATE SET items = $3, sources = $4, content_hash = $5, updated_at = $6
     WHERE guide_sections.content_hash <> $5 OR guide_sections.updated_at < $7`,
    [
      cityKey,
      key,
      JSON.stringify(items),
      JSON.stringify(sources),
      contentHash,
      now,
      expiredBefore,
    ],
  );
}

export async function deleteOtherGuideSections(
  database: Queryable,
  cityKey: string,
  retainedKeys: GuideSectionKey[],
): Promise<void> {
  await database.query(
    'DELETE FROM guide_sections WHERE city_key = $1 AND key <> ALL($2)',
    [cityKey, retainedKeys],
  );
}

/** Records a refresh's outcome; `error` is null for success. Does nothing for an unknown city. */
export async function saveGuideRefresh(
  database: Queryable,
  cityKey: string,
  { now, error }: { now: Date; error: string | null },
): Promise<void> {
  await database.query(
    `WITH latest AS (SELECT max(updated_at) AS updated_at FROM guide_sections WHERE city_key = $1)
     INSERT INTO guides (city_key, generated_at, last_error)
     SELECT key, coalesce(latest.updated_at, guides.generated_at, $2), $3
     FROM latest, cities LEFT JOIN guides ON guides.city_key = cities.key
     WHERE key = $1
     ON CONFLICT (city_key)
     DO UPDATE SET generated_at = excluded.generated_at, last_error = excluded.last_error
     WHERE guides IS DISTINCT FROM excluded`,
    [cityKey, now, error],
  );
}
