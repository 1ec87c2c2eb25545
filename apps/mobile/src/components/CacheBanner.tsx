import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { isOfflineError } from '../utils/error.utils';
import { formatDate } from '../utils/time.utils';
import { Banner } from './Banner';

interface CacheBannerProps {
  /** The failure of the request that would have replaced the cached data. */
  error: unknown;
  /** When the cached data was fetched, in epoch milliseconds. */
  updatedAt: number;
  style?: StyleProp<ViewStyle>;
}

export function CacheBanner({
  error,
  updatedAt,
  style,
}: CacheBannerProps): ReactElement {
  const { t } = useTranslation();
  const cause = isOfflineError(error) ? 'offline' : 'failed';
  const message = t(`common.cacheBanner.${cause}`, {
    date: formatDate(updatedAt, 'dateTime'),
  });
  return (
    <Banner
      icon={faClockRotateLeft}
      tone="warning"
      message={message}
      style={style}
    />
  );
}
