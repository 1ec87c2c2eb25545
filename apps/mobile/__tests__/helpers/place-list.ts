import { fireEvent, screen } from '@testing-library/react-native';
import { createPageResponse } from './mock-api';
import { flushUpdates, pressControl, renderApp } from './render-app';

/** Opens the list of all places. `places`, if given, is the response to every filter. */
export async function renderPlaceList({ places, routes, ...options } = {}) {
  const app = await renderApp({
    ...options,
    routes: {
      ...(places && { 'GET /places': createPageResponse(places) }),
      ...routes,
    },
  });
  await pressControl('All places');
  return app;
}

export function getRowNames() {
  return screen
    .queryAllByTestId('place-row')
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

export function getSuggestionNames() {
  return screen
    .getAllByTestId('suggestion')
    .map(chip => chip.props.accessibilityLabel);
}

export async function scrollPlaceList(offsetY) {
  fireEvent.scroll(screen.getByTestId('place-list'), {
    nativeEvent: { contentOffset: { x: 0, y: offsetY } },
  });
  await flushUpdates();
}
