/** Wednesday, 12:00 in Vienna. */
export const TEST_TIME = '2027-02-03T11:00:00.000Z';

export const VIENNA_CENTER = { lat: 48.2082, lng: 16.3738 };

export const VIENNA = {
  key: 'vienna',
  name: 'Vienna',
  ...VIENNA_CENTER,
  radiusKm: 25,
};

export const FREE_ACCOUNT = {
  id: 'user-1',
  email: 'ada@example.org',
  createdAt: TEST_TIME,
  units: 'metric',
  isPremium: false,
  subscription: { plan: null, status: 'none', currentPeriodEnd: null },
};

export const PREMIUM_ACCOUNT = {
  ...FREE_ACCOUNT,
  isPremium: true,
  subscription: {
    plan: 'monthly',
    status: 'active',
    currentPeriodEnd: '2027-03-03T11:00:00.000Z',
  },
};

export function buildLocationInfo(overrides = {}) {
  return {
    cityKey: 'vienna',
    cityName: 'Vienna',
    neighbourhoodName: 'Innere Stadt',
    timezone: 'Europe/Vienna',
    utcOffsetMinutes: 60,
    nextOffsetChange: null,
    ...overrides,
  };
}

export function buildWeather(overrides = {}) {
  return {
    ...VIENNA_CENTER,
    tempC: 8,
    condition: 'cloud',
    isDay: true,
    fetchedAt: TEST_TIME,
    change: null,
    ...overrides,
  };
}

export function buildPlace(overrides = {}) {
  return {
    id: 'node/1',
    name: 'Café Uno',
    englishName: null,
    categoryIds: ['cafe'],
    categoryLabel: 'Café',
    ...VIENNA_CENTER,
    address: 'Graben 1',
    distanceM: 320,
    rating: 8.4,
    indoor: true,
    wheelchair: null,
    diet: null,
    openNow: true,
    closesAt: null,
    opensAt: null,
    utcOffsetMinutes: 60,
    ...overrides,
  };
}
