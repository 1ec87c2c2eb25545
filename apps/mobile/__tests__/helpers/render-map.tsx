import { screen } from '@testing-library/react-native';
import { VIENNA, VIENNA_CENTER } from './record-builders';
import { renderThemed } from './render-themed';

export const PIN_LABEL = 'Search point';
export const TOKYO_CENTER = { lat: 35.68, lng: 139.77 };

/** Renders an implementation of `MapProps` with the pin on Vienna, the only covered city. */
export function renderMap(MapView, settings = {}) {
  const props = {
    pinLabel: PIN_LABEL,
    cities: [VIENNA],
    insets: { top: 100, bottom: 200 },
    onPinChange: jest.fn(),
  };
  renderThemed(<MapView {...props} pin={VIENNA_CENTER} />, settings);
  return {
    onPinChange: props.onPinChange,
    setPin: pin => screen.rerender(<MapView {...props} pin={pin} />),
  };
}
