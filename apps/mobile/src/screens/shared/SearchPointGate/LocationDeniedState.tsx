import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/AppButton';
import { EmptyState } from '../../../components/EmptyState';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useIsPremium } from '../../../hooks/useAccount';
import { refreshDeviceLocation } from '../../../store/location.thunks';
import { useAppDispatch } from '../../../store/store.hooks';
import type { PermissionStatus } from '../../../types/dependency.types';
import { ChooseOnMapButton } from './ChooseOnMapButton';

export function LocationDeniedState(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDependencies();
  const dispatch = useAppDispatch();
  const isPremium = useIsPremium();
  const [status, setStatus] = useState<PermissionStatus>('denied');

  // The system can prompt again, for example after a one-time permission has expired.
  useEffect(() => {
    permissions.getStatus('location').then(setStatus);
  }, [permissions]);

  async function requestPermission(): Promise<void> {
    setStatus(await permissions.requestPermission('location'));
    await dispatch(refreshDeviceLocation());
  }

  return (
    <EmptyState
      icon={faLocationDot}
      title={t('home.location.deniedTitle')}
      message={t(
        isPremium
          ? 'home.location.deniedPremiumMessage'
          : 'home.location.deniedMessage',
      )}
    >
      {status === 'undetermined' ? (
        <AppButton
          label={t('home.location.allow')}
          onPress={requestPermission}
        />
      ) : (
        <AppButton
          label={t('common.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      )}
      <ChooseOnMapButton />
    </EmptyState>
  );
}
