import type { Session } from '@cityvane/shared';
import { ACCOUNT_QUERY_KEY, QUERY_CACHE_KEY } from '../services/query-client';
import { resetSearch } from './search.slice';
import { setToken } from './session.slice';
import type { AppThunk } from './store';

export function startSession({ token, account }: Session): AppThunk {
  return async (dispatch, _getState, { dependencies, queryClient }) => {
    await dependencies.tokenStorage.saveToken(token);
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    dispatch(setToken(token));
  };
}

/** Removes the token and everything that was fetched with it. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { dependencies, queryClient }) => {
    queryClient.clear();
    dispatch(setToken(null));
    dispatch(resetSearch());
    await Promise.all([
      dependencies.tokenStorage.deleteToken(),
      dependencies.cacheStorage.removeItem(QUERY_CACHE_KEY),
    ]);
  };
}
