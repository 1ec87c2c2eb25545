import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isOfflineError } from '../utils/error.utils';
import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';

interface ErrorStateProps extends PropsWithChildren {
  error: unknown;
  onRetry(): void;
}

/** The children are further actions. */
export function ErrorState({
  error,
  onRetry,
  children,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      icon={isOffline ? faWifi : faTriangleExclamation}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(
        isOffline ? 'common.errors.offlineTitle' : 'common.errors.generalTitle',
      )}
      message={describeError(error)}
    >
      <AppButton label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
