import type { Coordinates } from '@cityvane/shared';
import { round } from 'es-toolkit';

/** The precision of OpenStreetMap, about 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;

/** Returns null unless both values are numbers within the range of degrees. */
export function toCoordinates(lat: unknown, lng: unknown): Coordinates | null {
  const isValid =
    typeof lat === 'number' &&
    typeof lng === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180;
  return isValid ? { lat, lng } : null;
}

function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

/**
 * Returns the centre of the bounding box of the known points, or null if there is none. Overpass
 * computes its `center` the same way, so an area has one position in every format.
 */
export function getCenter(
  points: (Coordinates | null | undefined)[],
): Coordinates | null {
  const knownPoints = points.filter(point => !!point);
  const [origin] = knownPoints;
  if (!origin) {
    return null;
  }
  // Longitudes are relative to the first point, so that a box can span the antimeridian.
  const box = { south: origin.lat, north: origin.lat, west: 0, east: 0 };
  for (const { lat, lng } of knownPoints) {
    const lngOffset = wrapLongitude(lng - origin.lng);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lngOffset);
    box.east = Math.max(box.east, lngOffset);
  }
  return {
    lat: round((box.south + box.north) / 2, COORDINATE_DECIMAL_COUNT),
    lng: round(
      wrapLongitude(origin.lng + (box.west + box.east) / 2),
      COORDINATE_DECIMAL_COUNT,
    ),
  };
}
