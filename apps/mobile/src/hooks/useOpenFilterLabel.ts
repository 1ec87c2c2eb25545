import { useTranslation } from 'react-i18next';
import { useReferenceTime } from './useReferenceTime';

/** "Open now", or "Open then" while a time is planned. */
export function useOpenFilterLabel(): string {
  const { t } = useTranslation();
  return t(
    useReferenceTime() ? 'places.filters.openThen' : 'places.filters.openNow',
  );
}
