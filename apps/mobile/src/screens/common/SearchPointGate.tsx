import type { LocationInfo } from '@cityvane/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { PlaceRowSkeleton } from '../../components/PlaceRowSkeleton';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import { useSearchPoint, type SearchPoint } from '../../hooks/useSearchPoint';
import { useAppSelector } from '../../store/store.hooks';
import { LocationDeniedState } from './SearchPointGate/LocationDeniedState';
import { LocationFailedState } from './SearchPointGate/LocationFailedState';
import { NotCoveredState } from './SearchPointGate/NotCoveredState';

export type CoveredLocation = LocationInfo & {
  cityKey: string;
  cityName: string;
};

function isCovered(location: LocationInfo): location is CoveredLocation {
  return location.cityKey !== null;
}

interface SearchPointGateProps {
  /** Shown while the point or its city loads. */
  skeleton?: ReactNode;
  children(point: SearchPoint, location: CoveredLocation): ReactNode;
}

/** Calls `children` once the search point lies in a covered city. Its other states scroll by themselves. */
export function SearchPointGate({
  skeleton = <PlaceRowSkeleton />,
  children,
}: SearchPointGateProps): ReactNode {
  const { t } = useTranslation();
  const point = useSearchPoint();
  const status = useAppSelector(state => state.location.status);
  const { location, error, refetch } = useSearchLocation();

  function renderWithoutPoint(): ReactNode {
    if (status === 'denied') {
      return <LocationDeniedState />;
    }
    if (status === 'failed') {
      return <LocationFailedState />;
    }
    return (
      <>
        <AppText color="textMuted">{t('home.location.locating')}</AppText>
        {skeleton}
      </>
    );
  }

  if (!point) {
    return <ScreenScrollView>{renderWithoutPoint()}</ScreenScrollView>;
  }
  if (!location) {
    return (
      <ScreenScrollView>
        {error ? <ErrorState error={error} onRetry={refetch} /> : skeleton}
      </ScreenScrollView>
    );
  }
  return isCovered(location) ? (
    children(point, location)
  ) : (
    <NotCoveredState point={point} />
  );
}
