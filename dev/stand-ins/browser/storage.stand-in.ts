import type {
  CacheStorage,
  TokenStorage,
} from '@cityvane/mobile/src/types/dependency.types';

export const TOKEN_STORAGE_KEY = 'keychain.token';

export const browserTokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

export const browserCacheStorage: CacheStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
