import { VIENNA_CENTER } from './row-builders';

const WEATHER_CODES = { clear: 0, cloud: 3, rain: 61, snow: 71, storm: 95 };

/** Returns a forecast file for Vienna with one hour per condition, starting at the test time. */
export function createForecastText({
  conditions = ['clear'],
  hourly = {},
  ...properties
} = {}) {
  return JSON.stringify({
    latitude: VIENNA_CENTER.lat,
    longitude: VIENNA_CENTER.lng,
    utc_offset_seconds: 3600,
    hourly_units: { temperature_2m: '°C' },
    hourly: {
      time: conditions.map((_, index) => `2027-02-03T${12 + index}:00`),
      temperature_2m: conditions.map(() => 4.5),
      weather_code: conditions.map(condition => WEATHER_CODES[condition]),
      ...hourly,
    },
    ...properties,
  });
}
