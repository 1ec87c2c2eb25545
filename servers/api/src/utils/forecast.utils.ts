import { HOUR_MS } from '@cityvane/shared';
import type { ForecastHour } from '../types/dependency.types';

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
