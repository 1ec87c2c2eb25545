import { systemClock } from '@cityvane/shared';
import { View } from 'react-native';
import { VIENNA_CENTER } from './record-builders';

export function createMemoryCacheStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

export function createMemoryTokenStorage(initialToken = null) {
  let storedToken = initialToken;
  return {
    loadToken: async () => storedToken,
    saveToken: async token => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

/** A test changes `statuses` to simulate the system settings. */
export function createMockPermissions(initialStatuses = {}) {
  const statuses = {
    location: 'granted',
    notifications: 'granted',
    ...initialStatuses,
  };
  return {
    statuses,
    getStatus: async name => statuses[name],
    requestPermission: jest.fn(async name => statuses[name]),
    openSettings: jest.fn(async () => {}),
  };
}

export function createTestDependencies(overrides = {}) {
  return {
    apiBaseUrl: 'https://api.cityvane.test',
    // Jest's fake timers control the system clock.
    clock: systemClock,
    billing: null,
    pushGateway: null,
    permissions: createMockPermissions(),
    location: { getCurrentPosition: jest.fn(async () => VIENNA_CENTER) },
    tokenStorage: createMemoryTokenStorage(),
    unrevokedTokenStorage: createMemoryTokenStorage(),
    cacheStorage: createMemoryCacheStorage(),
    system: {
      openUrl: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      addCalendarEntry: jest.fn(async () => {}),
      setAppearance: jest.fn(),
    },
    MapView: props => <View testID="map" {...props} />,
    BlurBackground: () => null,
    ...overrides,
  };
}
