import { act, screen } from '@testing-library/react-native';
import { createPageResponse } from './mock-api';
import { buildEvent, PREMIUM_ACCOUNT } from './record-builders';
import { flushUpdates, openTab, renderApp } from './render-app';

/** Opens the Events tab with Premium. `events` is the response to every filter. */
export async function renderEvents({
  events = [buildEvent()],
  routes,
  ...options
} = {}) {
  const app = await renderApp({
    account: PREMIUM_ACCOUNT,
    routes: { 'GET /events': createPageResponse(events), ...routes },
    ...options,
  });
  await openTab('Events');
  return app;
}

export function getCardTitles() {
  return screen
    .queryAllByTestId('event-card')
    .map(card => card.props.accessibilityLabel.split(', ')[0]);
}

export function createMockPushGateway(token = 'push-token') {
  return {
    register: jest.fn(async () => token),
    onReceive: jest.fn(() => () => {}),
  };
}

export async function openNotification(pushGateway, eventIds) {
  const [handler] = pushGateway.onReceive.mock.lastCall;
  act(() => handler({ title: 'Events', body: '', eventIds }));
  await flushUpdates();
}
