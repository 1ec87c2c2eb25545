import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { CacheStorage, TokenStorage } from '../types/dependency.types';

const SERVICE = 'app.cityvane.session';
const ACCOUNT = 'session';
const HAS_TOKEN_KEY = 'hasToken';

/**
 * The iOS keychain outlives an uninstall and `installStorage` does not, so a flag there tells
 * this install's token from one that an earlier install left.
 */
export function createKeychainTokenStorage(
  installStorage: CacheStorage,
): TokenStorage {
  return {
    async loadToken() {
      if ((await installStorage.getItem(HAS_TOKEN_KEY)) === null) {
        await resetGenericPassword({ service: SERVICE });
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async saveToken(token) {
      await setGenericPassword(ACCOUNT, token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await installStorage.setItem(HAS_TOKEN_KEY, 'true');
    },

    async deleteToken() {
      await installStorage.removeItem(HAS_TOKEN_KEY);
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
