import { AccountSchema } from '@cityvane/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useHttpClient } from '../contexts/HttpClientContext';
import { useShowToast } from '../contexts/ToastContext';
import { cacheAccount, endSession } from '../store/session.thunks';
import { updateSettings } from '../store/settings.slice';
import { useAppDispatch } from '../store/store.hooks';
import { useReceipts } from './useReceipts';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const httpClient = useHttpClient();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return async () => {
    // Signing out also works offline, because the phone erases the token's only copy.
    httpClient
      .sendRequest('/auth/sign-out', { method: 'POST' })
      .catch(() => null);
    await dispatch(endSession());
    showToast({ message: t('settings.signedOut') });
  };
}

export function useCancelSubscription(): UseMutationResult<void, Error, void> {
  const httpClient = useHttpClient();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: async () => {
      const account = await httpClient.requestData(
        '/me/subscription/cancel',
        AccountSchema,
        { method: 'POST' },
      );
      await dispatch(cacheAccount(account));
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const httpClient = useHttpClient();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { submitUnsentReceipt } = useReceipts();
  return useMutation({
    mutationFn: async () => {
      // The server can only cancel a purchase that it knows of.
      await submitUnsentReceipt();
      await httpClient.sendRequest('/me', { method: 'DELETE' });
      dispatch(updateSettings({ units: 'metric' }));
      await dispatch(endSession());
      showToast({ message: t('settings.deletion.done') });
    },
  });
}
