import { getDistanceM, type Coordinates } from '@cityvane/shared';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

export interface NearbyCacheEntry<Data> {
  queryKey: QueryKey;
  data: Data;
  distanceM: number;
}

/**
 * Returns the cached results for points within `maxDistanceM` of `point`, newest first. They stand
 * in for a query whose key changed because the device moved. A matching key starts with
 * `keyPrefix` and ends with its coordinates.
 */
export function listNearbyCacheEntries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  point: Coordinates,
  maxDistanceM: number,
): NearbyCacheEntry<Data>[] {
  return queryClient
    .getQueryCache()
    .findAll({
      queryKey: keyPrefix,
      predicate: query => query.state.data !== undefined,
    })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ queryKey, state }) => ({
      queryKey,
      data: state.data as Data,
      distanceM: getDistanceM(point, queryKey.at(-1) as Coordinates),
    }))
    .filter(entry => entry.distanceM <= maxDistanceM);
}
