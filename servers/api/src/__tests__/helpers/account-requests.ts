import { createTestApp, createTestDependencies } from './test-app';

/** Creates the app and returns it with its dependencies and the sign-in requests. */
export async function createSignInApp(overrides) {
  const dependencies = createTestDependencies(overrides);
  const app = await createTestApp(dependencies);

  function requestCode(email, remoteAddress = '192.0.2.1') {
    return app.inject({
      method: 'POST',
      url: '/auth/request',
      body: { email },
      remoteAddress,
    });
  }

  async function receiveCode(email) {
    await requestCode(email);
    return extractCode(dependencies.mailer.sendMail.mock.lastCall[0].text);
  }

  function verifyCode(email, code) {
    return app.inject({
      method: 'POST',
      url: '/auth/verify',
      body: { email, code },
    });
  }

  async function signIn(email) {
    const response = await verifyCode(email, await receiveCode(email));
    const { token, account } = response.json().data;
    return { token, account, headers: { authorization: `Bearer ${token}` } };
  }

  return { ...dependencies, app, requestCode, receiveCode, verifyCode, signIn };
}

export function extractCode(mailText) {
  return /code is (\d{6})\./.exec(mailText)[1];
}

export async function fetchAccount(app, { headers }) {
  const response = await app.inject({ url: '/me', headers });
  return response.json().data;
}

export function putRating(app, { headers }, placeId, rating) {
  const url = `/me/ratings/${encodeURIComponent(placeId)}`;
  return app.inject({ method: 'PUT', url, headers, body: { rating } });
}

export function putSavedPlace(app, { headers }, placeId) {
  const url = `/me/saved-places/${encodeURIComponent(placeId)}`;
  return app.inject({ method: 'PUT', url, headers });
}

export const TOPIC_PREFERENCE = {
  categoryIds: ['music', 'food'],
  weeklyPushEnabled: true,
  weeklyEmailEnabled: false,
  pushToken: 'push-token-1',
  timezone: 'Europe/Vienna',
  area: { lat: 48.21, lng: 16.37, label: 'Vienna' },
};

export function putTopics(app, { headers }, overrides = {}) {
  const body = { ...TOPIC_PREFERENCE, ...overrides };
  return app.inject({ method: 'PUT', url: '/me/topics', headers, body });
}

export async function fetchTopics(app, { headers }) {
  const response = await app.inject({ url: '/me/topics', headers });
  return response.json().data;
}
