import {
  RADIUS_OPTIONS_M,
  type PlaceCategoryId,
  type PlacesQuery,
} from '@cityvane/shared';
import type { SearchState } from '../store/search.slice';

const DIET_CATEGORY_IDS: PlaceCategoryId[] = [
  'restaurant',
  'cafe',
  'bakery',
  'breakfast',
  'bar',
];

/** A diet that was chosen for restaurants must not empty the list of parks. Null is all places. */
export function hasDietFilter(category: PlaceCategoryId | null): boolean {
  return category === null || DIET_CATEGORY_IDS.includes(category);
}

/** Returns the parameters of `GET /places`. A filter that is off is undefined, which axios omits. */
export function createPlacesQuery(
  { lat, lng, source }: Pick<PlacesQuery, 'lat' | 'lng' | 'source'>,
  search: SearchState,
  referenceTime: string | undefined,
): PlacesQuery {
  return {
    lat,
    lng,
    source,
    radiusM: search.radiusM,
    sort: search.sort,
    category: search.category ?? undefined,
    openNow: search.openNow || undefined,
    wheelchair: search.wheelchair || undefined,
    diet:
      search.diet && hasDietFilter(search.category) ? search.diet : undefined,
    referenceTime,
  };
}

export function getWiderRadiusM(radiusM: number): number | undefined {
  return RADIUS_OPTIONS_M.find(option => option > radiusM);
}
