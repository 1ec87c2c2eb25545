import type { PlaceDetail } from '@cityvane/shared';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { CacheBanner } from '../../components/CacheBanner';
import {
  DETAIL_BANNER_HEIGHT,
  DetailBanner,
} from '../../components/DetailBanner';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getPlaceStyle } from '../../utils/place-category.utils';
import { ContactCard } from './ContactCard';
import { HoursCard } from './HoursCard';
import { CAROUSEL_HEIGHT, PhotoCarousel } from './PhotoCarousel';
import { PlaceActions } from './PlaceActions';
import { PlaceHeader } from './PlaceHeader';
import { RatingCard } from './RatingCard';

interface PlacePageProps {
  place: PlaceDetail;
  refetchError: Error | null;
  /** When `place` was fetched, in epoch milliseconds. */
  updatedAt: number;
}

export function PlacePage({
  place,
  refetchError,
  updatedAt,
}: PlacePageProps): ReactElement {
  const navigation = useNavigation();
  const [isNameHidden, setNameHidden] = useState(false);
  const hasPhotos = place.photos.length > 0;
  const nameOffset = hasPhotos ? CAROUSEL_HEIGHT : DETAIL_BANNER_HEIGHT;

  useLayoutEffect(() => {
    navigation.setOptions({ title: isNameHidden ? place.name : '' });
  }, [isNameHidden, navigation, place.name]);

  return (
    <ScreenScrollView
      scrollEventThrottle={16}
      onScroll={event =>
        setNameHidden(event.nativeEvent.contentOffset.y > nameOffset)
      }
    >
      {hasPhotos ? (
        <PhotoCarousel photos={place.photos} placeName={place.name} />
      ) : (
        <DetailBanner {...getPlaceStyle(place)} />
      )}
      <PlaceHeader place={place} isCached={refetchError !== null} />
      {refetchError && (
        <CacheBanner error={refetchError} updatedAt={updatedAt} />
      )}
      <PlaceActions place={place} />
      <HoursCard place={place} />
      <ContactCard place={place} />
      <RatingCard place={place} />
    </ScreenScrollView>
  );
}
