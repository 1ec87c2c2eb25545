import { AccountSchema, type Units } from '@cityvane/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useHttpClient } from '../contexts/HttpClientContext';
import { useShowToast } from '../contexts/ToastContext';
import { cacheAccount } from '../store/session.thunks';
import { updateSettings } from '../store/settings.slice';
import { useAppStore } from '../store/store.hooks';

/** The returned function changes the units on the phone at once, then on the account if there is one. */
export function useSetUnits(): (units: Units) => void {
  const { t } = useTranslation();
  const httpClient = useHttpClient();
  const store = useAppStore();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    scope: { id: 'units' },
    mutationFn: (units: Units) =>
      httpClient.requestData('/me', AccountSchema, {
        method: 'PATCH',
        data: { units },
      }),
    onSuccess: account => store.dispatch(cacheAccount(account)),
    onError: () => showToast({ message: t('settings.search.unitsNotStored') }),
  });

  return units => {
    store.dispatch(updateSettings({ units }));
    if (store.getState().session.token !== null) {
      mutate(units);
    }
  };
}
