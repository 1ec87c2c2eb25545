import type { SourceEntries, SourceKind } from '../../types/city.types';
import type { SourceImporter } from '../../types/import.types';

type ImporterLoaders = {
  [Kind in SourceKind]: () => Promise<SourceImporter<SourceEntries[Kind]>>;
};

/** Loading the parser libraries takes longer than a whole sync of unchanged sources. */
const IMPORTER_LOADERS: ImporterLoaders = {
  places: async () => (await import('../place-import.service')).importPlaces,
  placeDetails: async () =>
    (await import('../place-detail-import.service')).importPlaceDetails,
  events: async () => (await import('../event-import.service')).importEvents,
  articles: async () =>
    (await import('../article-import.service')).importArticle,
  news: async () => (await import('../news-import.service')).importNews,
  weather: async () =>
    (await import('../forecast-import.service')).importForecast,
};

export function loadImporter<Kind extends SourceKind>(
  kind: Kind,
): Promise<SourceImporter<SourceEntries[Kind]>> {
  return IMPORTER_LOADERS[kind]();
}
