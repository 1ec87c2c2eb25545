import type { Coordinates } from '@cityvane/shared';
import type { AppDependencies, CacheStorage } from '../types/dependency.types';
import { updateLocation } from './location.slice';
import { addUnsentReceipts, type UnsentReceiptsState } from './receipt.slice';
import { updateSearch, type SearchState } from './search.slice';
import { setToken } from './session.slice';
import { updateSettings, type SettingsState } from './settings.slice';
import type { AppStore, RootState } from './store';

/** The suffix is the format version. A new property needs none: it keeps its initial value. */
export const STATE_CACHE_KEY = 'cityvane.state.v1';

interface StoredState {
  settings: SettingsState;
  search: SearchState;
  devicePoint: Coordinates | null;
  unsentReceipts: UnsentReceiptsState;
}

function serializeState({
  settings,
  search,
  location,
  unsentReceipts,
}: RootState): string {
  const storedState: StoredState = {
    settings,
    search,
    devicePoint: location.devicePoint,
    unsentReceipts,
  };
  return JSON.stringify(storedState);
}

async function restoreState(
  store: AppStore,
  cacheStorage: CacheStorage,
): Promise<void> {
  const json = await cacheStorage.getItem(STATE_CACHE_KEY);
  if (json !== null) {
    const { settings, search, devicePoint, unsentReceipts }: StoredState =
      JSON.parse(json);
    store.dispatch(updateSettings(settings));
    store.dispatch(updateSearch(search));
    store.dispatch(updateLocation({ devicePoint }));
    store.dispatch(addUnsentReceipts(unsentReceipts));
  }
}

/** Loads the token and the stored state. If either is unreadable, the app starts without it. */
export async function restoreStore(
  store: AppStore,
  { tokenStorage, cacheStorage }: AppDependencies,
): Promise<void> {
  await Promise.allSettled([
    restoreState(store, cacheStorage),
    tokenStorage.loadToken().then(token => store.dispatch(setToken(token))),
  ]);
}

/** Writes each change of the stored state. Returns the unsubscribe function. */
export function persistStore(
  store: AppStore,
  cacheStorage: CacheStorage,
): () => void {
  let previousJson = serializeState(store.getState());
  return store.subscribe(() => {
    const json = serializeState(store.getState());
    if (json !== previousJson) {
      previousJson = json;
      cacheStorage.setItem(STATE_CACHE_KEY, json);
    }
  });
}
