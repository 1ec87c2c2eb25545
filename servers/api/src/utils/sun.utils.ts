import { HOUR_MS, MINUTE_MS, type Coordinates } from '@cityvane/shared';
import { getPosition, getTimes } from 'suncalc';
import type { SunEvent } from '../types/opening-hours.types';

/** The apparent altitude of the sun's centre when its upper edge is on the horizon. */
const HORIZON_ALTITUDE_DEGREES = -0.3;

/** Just over half a day, so that consecutive polar days overlap. */
const POLAR_HALF_DAY_MS = 12 * HOUR_MS + MINUTE_MS;

export function isSunUp(instant: Date, { lat, lng }: Coordinates): boolean {
  return getPosition(instant, lat, lng).altitude > HORIZON_ALTITUDE_DEGREES;
}

/**
 * Returns the epoch milliseconds of `sunEvent` on the day around `noon`. An event that does not
 * occur is put at solar midnight on a polar day, and at solar noon in a polar night.
 */
export function getSunEventTime(
  sunEvent: SunEvent,
  noon: Date,
  point: Coordinates,
): number {
  const sunTimes = getTimes(noon, point.lat, point.lng);
  const halfDayMs = isSunUp(sunTimes.solarNoon, point) ? POLAR_HALF_DAY_MS : 0;
  const direction = sunEvent === 'dawn' || sunEvent === 'sunrise' ? -1 : 1;
  const eventTime =
    sunTimes[sunEvent]?.getTime() ??
    sunTimes.solarNoon.getTime() + direction * halfDayMs;
  return Math.floor(eventTime / MINUTE_MS) * MINUTE_MS;
}
