import type { Coordinates } from '@cityvane/shared';
import { createInvalidParameterError } from './api-error';

/** Returns the point of a request whose `lat` and `lng` are optional as a pair. */
export function parseOptionalOrigin({
  lat,
  lng,
}: Partial<Coordinates>): Coordinates | null {
  if (lat === undefined && lng === undefined) {
    return null;
  }
  if (lat === undefined) {
    throw createInvalidParameterError('lat', 'is required with lng');
  }
  if (lng === undefined) {
    throw createInvalidParameterError('lng', 'is required with lat');
  }
  return { lat, lng };
}
