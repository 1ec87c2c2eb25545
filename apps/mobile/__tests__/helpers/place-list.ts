import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createPageResponse } from './mock-api';
import { VIENNA_CENTER } from './record-builders';
import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
  returnToForeground,
} from './render-app';

const METRES_PER_DEGREE = 111_195;

/** A route handler whose response never arrives. */
export function withholdResponse() {
  return new Promise(() => {});
}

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

export async function advanceMinutes(minuteCount) {
  await advanceTime(minuteCount * 60_000);
  await flushUpdates();
}

/** Returns from the background at a position north of Vienna's centre. */
export async function moveDevice(dependencies, distanceM) {
  dependencies.location.getCurrentPosition.mockResolvedValue({
    ...VIENNA_CENTER,
    lat: VIENNA_CENTER.lat + distanceM / METRES_PER_DEGREE,
  });
  await returnToForeground();
}

export async function scrollPlaceList(offsetY) {
  fireEvent.scroll(screen.getByTestId('place-list'), {
    nativeEvent: { contentOffset: { x: 0, y: offsetY } },
  });
  await flushUpdates();
}

export async function pullToRefresh() {
  await act(async () => {
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
  });
  await flushUpdates();
}
