import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/AppButton';
import { EmptyState } from '../../../components/EmptyState';
import { refreshDeviceLocation } from '../../../store/location.thunks';
import { useAppDispatch } from '../../../store/store.hooks';
import { ChooseOnMapButton } from './ChooseOnMapButton';

export function LocationFailedState(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={faLocationCrosshairs}
      tone="warning"
      title={t('home.location.failedTitle')}
      message={t('home.location.failedMessage')}
    >
      <AppButton
        label={t('common.retry')}
        onPress={() => dispatch(refreshDeviceLocation())}
      />
      <ChooseOnMapButton />
    </EmptyState>
  );
}
