import { fireEvent, screen } from '@testing-library/react-native';
import { NativeMap } from '../../src/adapters/NativeMap';
import { VIENNA, VIENNA_CENTER } from '../helpers/record-builders';
import { PIN_LABEL, renderMap, TOKYO_CENTER } from '../helpers/render-map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Circle: 'Circle' };
});

const coordinate = { latitude: 48.3, longitude: 16.4 };
const TOKYO_REGION = expect.objectContaining({
  latitude: TOKYO_CENTER.lat,
  longitude: TOKYO_CENTER.lng,
});

function fireMapEvent(name, nativeEvent = {}) {
  fireEvent(screen.getByTestId('map'), name, { nativeEvent });
}

test('a tap on the map moves the pin', () => {
  const { onPinChange } = renderMap(NativeMap);

  fireMapEvent('press', { coordinate });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 48.3, lng: 16.4 });
});

test('a tap on a marker is not a tap on the map', () => {
  const { onPinChange } = renderMap(NativeMap);

  fireMapEvent('press', { coordinate, action: 'marker-press' });

  expect(onPinChange).not.toHaveBeenCalled();
});

test('a dragged pin reports where it is dropped', () => {
  const { onPinChange } = renderMap(NativeMap);

  fireEvent(screen.getByLabelText(PIN_LABEL), 'dragEnd', {
    nativeEvent: { coordinate },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 48.3, lng: 16.4 });
});

test("a tap on a covered city moves the pin to the city's centre", () => {
  const { onPinChange } = renderMap(NativeMap);

  fireEvent.press(screen.getByLabelText('Vienna'));

  expect(onPinChange).toHaveBeenCalledWith(VIENNA_CENTER);
});

test('a covered city has a circle with its radius in metres', () => {
  renderMap(NativeMap);

  expect(screen.root.findByType('Circle').props.radius).toBe(
    VIENNA.radiusKm * 1000,
  );
});

test('the camera follows a pin that the screen sets', () => {
  const { setPin } = renderMap(NativeMap);
  fireMapEvent('mapReady');

  setPin(TOKYO_CENTER);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(TOKYO_REGION);
});

test('the camera follows a pin that was set before the map was ready', () => {
  renderMap(NativeMap).setPin(TOKYO_CENTER);
  mockAnimateToRegion.mockClear();

  fireMapEvent('mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(TOKYO_REGION);
});

test('the camera stays when the user places the pin', () => {
  const { setPin } = renderMap(NativeMap);
  fireMapEvent('mapReady');

  fireMapEvent('press', { coordinate });
  setPin({ lat: 48.3, lng: 16.4 });

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test("the map follows the app's dark appearance", () => {
  renderMap(NativeMap, { appearance: 'dark' });

  expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
});
