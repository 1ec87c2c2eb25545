import { MINUTE_MS, type WeatherSnapshot } from '@cityvane/shared';

const MAX_WEATHER_AGE_MS = 30 * MINUTE_MS;

/** Returns null for an expired snapshot, and applies a forecast change that has started. */
export function getValidWeather(
  snapshot: WeatherSnapshot,
  currentTime: Date,
): WeatherSnapshot | null {
  // The difference is negative after the clock was set back.
  const ageMs = Math.abs(
    currentTime.getTime() - Date.parse(snapshot.fetchedAt),
  );
  if (ageMs > MAX_WEATHER_AGE_MS) {
    return null;
  }
  const { change } = snapshot;
  return change && new Date(change.startsAt) <= currentTime
    ? { ...snapshot, condition: change.condition, change: null }
    : snapshot;
}
