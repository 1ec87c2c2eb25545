import { formatDistance, formatTemperature } from '../../src/utils/unit.utils';

test.each([
  [324, 'metric', '320 m'],
  [996, 'metric', '1 km'],
  [1240, 'metric', '1.2 km'],
  [24_600, 'metric', '25 km'],
  [100, 'imperial', '330 ft'],
  [2000, 'imperial', '1.2 mi'],
])('%i m in %s units reads %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [-0.3, 'metric', '0°C'],
  [20, 'imperial', '68°F'],
])('%f °C in %s units reads %s', (tempC, units, expected) => {
  expect(formatTemperature(tempC, units)).toBe(expected);
});
