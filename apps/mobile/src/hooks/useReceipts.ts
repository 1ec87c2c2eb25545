import {
  AccountSchema,
  type Account,
  type PurchaseReceipt,
} from '@cityvane/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useHttpClient } from '../contexts/HttpClientContext';
import { ACCOUNT_QUERY_KEY } from '../services/query-client';
import { removeUnsentReceipt } from '../store/receipt.slice';
import { cacheAccount } from '../store/session.thunks';
import { useAppSelector, useAppStore } from '../store/store.hooks';
import { getErrorCode } from '../utils/error.utils';
import { useAccount } from './useAccount';
import { useForegroundEffect } from './useForegroundEffect';

interface ReceiptActions {
  submitReceipt(receipt: PurchaseReceipt): Promise<Account>;
  /** Submits the signed-in account's stored receipt. Resolves to null if it has none. */
  submitUnsentReceipt(): Promise<Account | null>;
}

export function useReceipts(): ReceiptActions {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  const store = useAppStore();

  async function submitReceipt(receipt: PurchaseReceipt): Promise<Account> {
    const account = await httpClient.requestData(
      '/me/subscription',
      AccountSchema,
      { method: 'POST', data: receipt },
    );
    await store.dispatch(cacheAccount(account));
    return account;
  }

  async function submitUnsentReceipt(): Promise<Account | null> {
    const accountId = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY)?.id;
    const receipt = accountId && store.getState().unsentReceipts[accountId];
    if (!receipt) {
      return null;
    }
    try {
      const account = await submitReceipt(receipt);
      store.dispatch(removeUnsentReceipt(accountId));
      return account;
    } catch (error) {
      if (getErrorCode(error) === 'receipt_in_use') {
        store.dispatch(removeUnsentReceipt(accountId));
      }
      throw error;
    }
  }

  return { submitReceipt, submitUnsentReceipt };
}

export function useHasUnsentReceipt(): boolean {
  const accountId = useAccount().data?.id;
  return useAppSelector(
    state =>
      accountId !== undefined && state.unsentReceipts[accountId] !== undefined,
  );
}

/** Submits a stored receipt at startup and sign-in, on reconnection and on return to the foreground. */
export function useReceiptRetry(): void {
  const { submitUnsentReceipt } = useReceipts();
  const accountId = useAccount().data?.id;
  const isOffline = useAppSelector(state => state.session.isOffline);

  function retrySubmission(): void {
    // After a failure the receipt stays stored for the next attempt.
    submitUnsentReceipt().catch(() => null);
  }

  const onOnline = useEffectEvent(retrySubmission);
  useEffect(() => {
    if (!isOffline) {
      onOnline();
    }
  }, [accountId, isOffline]);
  useForegroundEffect(retrySubmission);
}
