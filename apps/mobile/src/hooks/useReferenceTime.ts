import { useCurrentTime } from '../contexts/CurrentTimeContext';
import { useAppSelector } from '../store/store.hooks';

/** The `referenceTime` request parameter: undefined unless a planned time is still ahead. */
export function useReferenceTime(): string | undefined {
  const referenceTime = useAppSelector(state => state.search.referenceTime);
  const currentTime = useCurrentTime();
  return referenceTime !== null && new Date(referenceTime) > currentTime
    ? referenceTime
    : undefined;
}
