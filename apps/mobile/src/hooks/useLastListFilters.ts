import type { PlacesQuery } from '@cityvane/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useCurrentTime } from '../contexts/CurrentTimeContext';
import type { SearchState } from '../store/search.slice';
import { applyOpenFilter, listUniquePlaces } from '../utils/place-list.utils';
import { listCachedLists } from './usePlaces';

type ListFilters = Pick<
  SearchState,
  'category' | 'sort' | 'openNow' | 'wheelchair' | 'diet'
>;

/** The filters of the newest cached list that has rows for the area and the time of `query`. */
export function useLastListFilters({
  lat,
  lng,
  source,
  radiusM,
  referenceTime,
}: PlacesQuery): ListFilters | null {
  const queryClient = useQueryClient();
  const currentTime = useCurrentTime();
  for (const { queryKey, data } of listCachedLists(queryClient, {
    lat,
    lng,
    source,
    radiusM,
    referenceTime,
  })) {
    const {
      category = null,
      sort = 'distance',
      openNow = false,
      wheelchair = false,
      diet = null,
    } = queryKey[1] as Partial<ListFilters>;
    if (
      applyOpenFilter(listUniquePlaces(data.pages), openNow, currentTime)
        .length > 0
    ) {
      return { category, sort, openNow, wheelchair, diet };
    }
  }
  return null;
}
