import type { WeatherCondition } from '@cityvane/shared';

/** WMO present-weather codes (table 4677), where forecasts use 0 to 3 for cloud cover. */
const CODE_RANGES: [first: number, last: number, WeatherCondition][] = [
  [0, 1, 'clear'],
  [2, 49, 'cloud'], // With haze and fog
  [50, 69, 'rain'], // With drizzle and freezing rain
  [70, 79, 'snow'],
  [80, 84, 'rain'], // Showers
  [85, 88, 'snow'], // Showers
  [89, 99, 'storm'], // Hail and thunder
];

export function getWeatherCondition(code: number): WeatherCondition | null {
  const codeRange = CODE_RANGES.find(
    ([first, last]) => code >= first && code <= last,
  );
  return codeRange?.[2] ?? null;
}
