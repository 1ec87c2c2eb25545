import { screen } from '@testing-library/react-native';
import { createMockBilling, subscribeOnPaywall } from '../helpers/mock-billing';
import { getSuggestionNames } from '../helpers/place-list';
import {
  buildLocationInfo,
  buildWeather,
  FREE_ACCOUNT,
  PREMIUM_ACCOUNT,
} from '../helpers/record-builders';
import {
  advanceMinutes,
  moveDevice,
  pressControl,
  renderApp,
} from '../helpers/render-app';

async function renderPlannedHome({
  day = 'Sat 6 Feb',
  time = '19:00',
  routes = {},
} = {}) {
  const app = await renderApp({ account: PREMIUM_ACCOUNT, routes });
  await pressControl('Plan ahead');
  await pressControl(day, 'radio');
  await pressControl(time, 'radio');
  await pressControl(/^Plan for/);
  return app;
}

async function moveToTimezone({ api, dependencies }, utcOffsetMinutes) {
  api.routes['GET /location'] = buildLocationInfo({ utcOffsetMinutes });
  await moveDevice(dependencies, 1_000_000);
}

function getRequestedTime(api) {
  return api.getLastRequest('GET /places').params.referenceTime;
}

test('a free user reaches the sheet through the Paywall', async () => {
  const { api } = await renderApp({
    account: FREE_ACCOUNT,
    billing: createMockBilling(),
  });

  await pressControl('Plan ahead');
  await subscribeOnPaywall(api);

  expect(screen.getByText('Time in Vienna')).toBeOnTheScreen();
});

test('an hour that has passed cannot be chosen', async () => {
  await renderApp({ account: PREMIUM_ACCOUNT });

  await pressControl('Plan ahead');

  expect(screen.getByRole('radio', { name: '12:00' })).toBeDisabled();
});

test("the chosen time is in the destination's timezone", async () => {
  const { api } = await renderPlannedHome({
    routes: { 'GET /location': buildLocationInfo({ utcOffsetMinutes: -300 }) },
  });

  expect(getRequestedTime(api)).toBe('2027-02-07T00:00:00.000Z');
});

test('the header shows the chosen time after a daylight saving change', async () => {
  const nextOffsetChange = {
    startsAt: '2027-02-05T01:00:00Z',
    utcOffsetMinutes: 120,
  };
  await renderPlannedHome({
    routes: { 'GET /location': buildLocationInfo({ nextOffsetChange }) },
  });

  expect(screen.getByText('Sat 6 Feb, 19:00')).toBeVisible();
});

test('suggestions use the planned hour and its forecast', async () => {
  const forecast = buildWeather({ condition: 'clear', tempC: 22 });
  await renderPlannedHome({
    routes: {
      'GET /weather': ({ params }) =>
        params.referenceTime ? forecast : buildWeather(),
    },
  });

  expect(getSuggestionNames()).toEqual([
    'Restaurants',
    'Bars',
    'Parks',
    'Attractions',
  ]);
});

test('Open now becomes Open then', async () => {
  await renderPlannedHome();

  expect(screen.getByRole('switch', { name: 'Open then' })).toBeVisible();
});

test('the place list shows the planned time', async () => {
  await renderPlannedHome();

  await pressControl('All places');

  expect(screen.getByText('Sat 6 Feb, 19:00')).toBeVisible();
});

test('one tap returns to the current time', async () => {
  const { api } = await renderApp({
    account: PREMIUM_ACCOUNT,
    search: { referenceTime: '2027-02-06T18:00:00.000Z' },
  });

  await pressControl('Back to now');

  expect(getRequestedTime(api)).toBeUndefined();
});

test('the plan ends when its time arrives', async () => {
  await renderApp({
    account: PREMIUM_ACCOUNT,
    search: { referenceTime: '2027-02-03T11:01:00.000Z' },
  });

  await advanceMinutes(1);

  expect(screen.getByText('Suggested now')).toBeVisible();
});

test('a move to another timezone keeps the planned local time', async () => {
  const app = await renderPlannedHome();

  await moveToTimezone(app, 540);

  expect(getRequestedTime(app.api)).toBe('2027-02-06T10:00:00.000Z');
});

test('a move to a timezone where the planned time has passed says so', async () => {
  const app = await renderPlannedHome({ day: 'Today' });

  await moveToTimezone(app, 540);

  expect(screen.getByText(/isn't available in this time zone/)).toBeVisible();
});
