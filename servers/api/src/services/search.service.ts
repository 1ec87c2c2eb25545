import {
  getDistanceM,
  type Coordinates,
  type SearchQuery,
  type SearchResult,
} from '@cityvane/shared';
import { compact, uniq, uniqWith } from 'es-toolkit';
import type { Pool } from 'pg';
import {
  listCorrections,
  listMatchingCities,
  listMatchingNames,
  type CityMatch,
  type NameMatch,
  type NameQuery,
} from '../db/repositories/search.repository';
import { parseOptionalOrigin } from '../utils/origin.utils';
import { normalizeName } from '../utils/text.utils';
import { listAlphabet, listTypoPatterns } from '../utils/typo.utils';

const RESULT_LIMIT = 10;
/** A neighbourhood is often mapped both as a point and as an area. */
const SAME_NEIGHBOURHOOD_DISTANCE_M = 3000;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** `text` is normalized, so it contains no LIKE wildcard. */
type SearchStrategy = (
  database: Pool,
  text: string,
  origin: Coordinates | null,
) => Promise<SearchResult[]>;

function toCityResult({
  name,
  region,
  countryCode,
  lat,
  lng,
}: CityMatch): SearchResult {
  const description = compact([region, countryNames.of(countryCode)]).join(
    ', ',
  );
  return { label: name, description, kind: 'city', lat, lng };
}

function toNameResult({
  kind,
  name,
  englishName,
  address,
  cityName,
  lat,
  lng,
}: NameMatch): SearchResult {
  const label = englishName ? `${name} (${englishName})` : name;
  const description = uniq(compact([address, cityName])).join(', ');
  return { label, description, kind, lat, lng };
}

function isSameNeighbourhood(first: NameMatch, second: NameMatch): boolean {
  return (
    first.kind === 'neighbourhood' &&
    second.kind === 'neighbourhood' &&
    normalizeName(first.name) === normalizeName(second.name) &&
    getDistanceM(first, second) <= SAME_NEIGHBOURHOOD_DISTANCE_M
  );
}

/** Cities precede every neighbourhood and place. */
async function listResults(
  database: Pool,
  cityPatterns: string[],
  nameQuery: Omit<NameQuery, 'limit'>,
): Promise<SearchResult[]> {
  const [cities, names] = await Promise.all([
    listMatchingCities(database, cityPatterns, nameQuery.origin),
    // The margin replaces duplicate neighbourhoods.
    listMatchingNames(database, { ...nameQuery, limit: 2 * RESULT_LIMIT }),
  ]);
  return [
    ...cities.map(toCityResult),
    ...uniqWith(names, isSameNeighbourhood).map(toNameResult),
  ];
}

/** A whole city name may have a typo here, so that a café "Tokio" does not hide Tokyo. */
const searchAsTyped: SearchStrategy = (database, text, origin) => {
  const cityPatterns = [
    text,
    `${text}%`,
    `% ${text}%`,
    ...listTypoPatterns(text),
  ];
  const words = text.includes(' ') ? uniq(text.split(' ')) : [];
  return listResults(database, cityPatterns, {
    phrases: [text],
    words,
    origin,
  });
};

/** Reads "cafe central vienna" as "cafe central" from the centre of Vienna. */
const searchInNamedCity: SearchStrategy = async (database, text) => {
  const suffixes = Array.from(text.matchAll(/ /g), space =>
    text.slice(space.index + 1),
  );
  const [city] =
    suffixes.length > 0
      ? await listMatchingCities(database, suffixes, null)
      : [];
  return city
    ? searchAsTyped(
        database,
        text.slice(0, -city.matchedName.length).trim(),
        city,
      )
    : [];
};

const searchWithTypo: SearchStrategy = async (database, text, origin) => {
  const typoPatterns = listTypoPatterns(text);
  const phrases = await listCorrections(
    database,
    typoPatterns,
    listAlphabet(text),
  );
  const cityPatterns = typoPatterns.map(pattern => `${pattern}%`);
  return listResults(database, cityPatterns, { phrases, words: [], origin });
};

/** Returns the results of the first strategy that has any. */
export async function searchNames(
  database: Pool,
  query: SearchQuery,
): Promise<SearchResult[]> {
  const origin = parseOptionalOrigin(query);
  const text = normalizeName(query.q);
  if (text === '') {
    return [];
  }
  for (const strategy of [searchAsTyped, searchInNamedCity, searchWithTypo]) {
    const results = await strategy(database, text, origin);
    if (results.length > 0) {
      return results.slice(0, RESULT_LIMIT);
    }
  }
  return [];
}
