import type { EventCategoryId } from '@cityvane/shared';
import type { Queryable } from '../database';

export interface GuideEvent {
  id: string;
  title: string;
  categoryId: EventCategoryId;
  venueName: string;
  startsAt: Date;
  endsAt: Date | null;
  isAllDay: boolean;
  sourceName: string;
  sourceUrl: string;
}

const EVENT_COLUMNS = `id, title, category_id AS "categoryId", venue_name AS "venueName",
  starts_at AS "startsAt", ends_at AS "endsAt", is_all_day AS "isAllDay",
  source_name AS "sourceName", source_url AS "sourceUrl"`;

/** Lists the first `limit` events that start between each two consecutive `boundaries`. */
export async function listEventsByInterval(
  database: Queryable,
  cityKey: string,
  boundaries: Date[],
  limit: number,
): Promise<(GuideEvent & { intervalIndex: number })[]> {
  const { rows } = await database.query({
    name: 'list-events-by-interval',
    text: `SELECT interval_index AS "intervalIndex", candidates.*
           FROM generate_series(1, cardinality($2::timestamptz[]) - 1) AS interval_index,
             LATERAL (
               SELECT ${EVENT_COLUMNS} FROM events
               WHERE city_key = $1
                 AND starts_at >= $2[interval_index] AND starts_at < $2[interval_index + 1]
               ORDER BY starts_at, id LIMIT $3
             ) AS candidates
           ORDER BY "startsAt", id`,
    values: [cityKey, boundaries, limit],
  });
  return rows;
}

export async function listEventsInProgress(
  database: Queryable,
  cityKey: string,
  now: Date,
  limit: number,
): Promise<GuideEvent[]> {
  const { rows } = await database.query<GuideEvent>({
    name: 'list-events-in-progress',
    text: `SELECT ${EVENT_COLUMNS} FROM events
           WHERE city_key = $1 AND starts_at < $2
             AND coalesce(ends_at, starts_at + interval '3 hours') > $2
           ORDER BY starts_at DESC, id LIMIT $3`,
    values: [cityKey, now, limit],
  });
  return rows;
}

/** Resolves to a value that changes with the city's events, or to null if it has none. */
export async function hashCityEvents(
  database: Queryable,
  cityKey: string,
): Promise<string | null> {
  const { rows } = await database.query<{ hash: string | null }>(
    `SELECT sum(hash_record((id, title, venue_name, starts_at, ends_at)))::text AS hash
     FROM events WHERE city_key = $1`,
    [cityKey],
  );
  return rows[0]?.hash ?? null;
}
