import {
  getDistanceM,
  MAX_SEARCH_QUERY_LENGTH,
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

/** Each strategy normalizes `input`, which removes every LIKE wildcard. */
type SearchStrategy = (
  database: Pool,
  input: string,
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

const searchAsTyped: SearchStrategy = (database, input, origin) => {
  const text = normalizeName(input);
  const cityPatterns = [
    text,
    // "Boston, MA"
    normalizeName(input.replace(/,.*/, '')),
    `${text}%`,
    `% ${text}%`,
    // A café called "Tokio" must not hide Tokyo.
    ...listTypoPatterns(text),
  ];
  const words = text.includes(' ') ? uniq(text.split(' ')) : [];
  return listResults(database, cityPatterns, {
    phrases: [text],
    words,
    origin,
  });
};

const searchWithTypo: SearchStrategy = async (database, input, origin) => {
  const text = normalizeName(input);
  const typoPatterns = listTypoPatterns(text);
  const phrases = await listCorrections(
    database,
    typoPatterns,
    listAlphabet(text),
  );
  const cityPatterns = typoPatterns.map(pattern => `${pattern}%`);
  return listResults(database, cityPatterns, { phrases, words: [], origin });
};

/** Answers "cafe central vienna" and "vienna austria" with the other words' matches near the city. */
const searchInNamedCity: SearchStrategy = async (database, input) => {
  const text = normalizeName(input);
  const parts = [...text.matchAll(/ /g)].flatMap(({ index }) => [
    text.slice(0, index),
    text.slice(index + 1),
  ]);
  const [city] = await listMatchingCities(database, parts, null);
  if (!city) {
    return [];
  }
  const nameLength = city.matchedName.length;
  if (text.endsWith(` ${city.matchedName}`)) {
    return searchAsTyped(database, text.slice(0, -nameLength), city);
  }
  return [
    toCityResult(city),
    ...(await searchAsTyped(database, text.slice(nameLength), city)),
  ];
};

/** Returns the results of the first strategy that has any. */
export async function searchNames(
  database: Pool,
  query: SearchQuery,
): Promise<SearchResult[]> {
  const origin = parseOptionalOrigin(query);
  // Normalization expands some characters to as many as 18.
  const input = query.q.normalize('NFKC').slice(0, MAX_SEARCH_QUERY_LENGTH);
  if (normalizeName(input) === '') {
    return [];
  }
  for (const strategy of [searchAsTyped, searchWithTypo, searchInNamedCity]) {
    const results = await strategy(database, input, origin);
    if (results.length > 0) {
      return results.slice(0, RESULT_LIMIT);
    }
  }
  return [];
}
