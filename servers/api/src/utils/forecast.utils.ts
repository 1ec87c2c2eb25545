import { HOUR_MS } from '@cityvane/shared';
import type { ForecastHour } from '../types/dependency.types';

/** A forecast applies to the points within this distance of its own. */
export const MAX_FORECAST_DISTANCE_M = 50_000;

/** Returns the hour that contains `instant`. */
export function findForecastHour(
  hours: ForecastHour[],
  instant: Date,
): ForecastHour | undefined {
  return hours.find(({ startsAt }) => {
    const elapsedMs = instant.getTime() - startsAt.getTime();
    return elapsedMs >= 0 && elapsedMs < HOUR_MS;
  });
}
