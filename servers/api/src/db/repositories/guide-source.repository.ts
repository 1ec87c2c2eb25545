import type { Article, NewsFeed } from '../../types/guide.types';
import type { Queryable } from '../database';

export interface FailedGuideSource {
  kind: 'articles' | 'news';
  error: string;
  hasSucceeded: boolean;
}

export async function saveArticle(
  database: Queryable,
  sourceId: number,
  { credit, passages }: Article,
): Promise<void> {
  await database.query(
    `INSERT INTO articles (source_id, credit, passages) VALUES ($1, $2, $3)
     ON CONFLICT (source_id) DO UPDATE SET credit = $2, passages = $3
     WHERE articles IS DISTINCT FROM excluded`,
    [sourceId, credit, JSON.stringify(passages)],
  );
}

export async function countArticlePassages(
  database: Queryable,
  sourceId: number,
): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    'SELECT jsonb_array_length(passages) AS count FROM articles WHERE source_id = $1',
    [sourceId],
  );
  return rows[0]?.count ?? 0;
}

export async function listArticles(
  database: Queryable,
  cityKey: string,
): Promise<Article[]> {
  const { rows } = await database.query<Article>(
    `SELECT credit, passages FROM articles JOIN sources ON sources.id = source_id
     WHERE city_key = $1 ORDER BY source_id`,
    [cityKey],
  );
  return rows;
}

export async function saveNewsFeed(
  database: Queryable,
  sourceId: number,
  { credit, headlines }: NewsFeed,
): Promise<void> {
  await database.query(
    `INSERT INTO news_feeds (source_id, credit, headlines) VALUES ($1, $2, $3)
     ON CONFLICT (source_id) DO UPDATE SET credit = $2, headlines = $3
     WHERE news_feeds IS DISTINCT FROM excluded`,
    [sourceId, credit, JSON.stringify(headlines)],
  );
}

export async function listNewsFeeds(
  database: Queryable,
  cityKey: string,
): Promise<NewsFeed[]> {
  const { rows } = await database.query<NewsFeed>(
    `SELECT credit, headlines FROM news_feeds JOIN sources ON sources.id = source_id
     WHERE city_key = $1 ORDER BY source_id`,
    [cityKey],
  );
  return rows;
}

/** Lists the articles and news feeds whose last import failed. */
export async function listFailedGuideSources(
  database: Queryable,
  cityKey: string,
): Promise<FailedGuideSource[]> {
  const { rows } = await database.query<FailedGuideSource>(
    `SELECT kind, concat_ws(': ', entry ->> 'name', last_error) AS error,
       last_success_at IS NOT NULL AS "hasSucceeded"
     FROM sources
     WHERE city_key = $1 AND kind IN ('articles', 'news') AND last_error IS NOT NULL
     ORDER BY id`,
    [cityKey],
  );
  return rows;
}
