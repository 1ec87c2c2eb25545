import { useAppSelector } from '../store/store.hooks';
import { formatDistance } from '../utils/unit.utils';

/** The search radius in the user's units, such as "2 km". */
export function useRadiusText(): string {
  const radiusM = useAppSelector(state => state.search.radiusM);
  const units = useAppSelector(state => state.settings.units);
  return formatDistance(radiusM, units);
}
