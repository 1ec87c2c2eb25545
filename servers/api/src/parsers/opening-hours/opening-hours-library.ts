// The opening_hours library corrects spelling and decides which dates a selector matches. It
// evaluates no times here: it reads the process timezone, drops the hours after midnight when a
// later rule matches, and throws on polar days.
import { noop } from 'es-toolkit';
import OpeningHours, { type nominatim_object } from 'opening_hours';
import { LruMap } from 'toad-cache';
import type { HolidayRegion } from '../../types/opening-hours.types';

/** The library takes milliseconds per value, and a city's values are read once for each source. */
const standardValueCache = new LruMap<string | null>(10_000);

function toLibraryLocation({
  countryCode,
  region,
}: HolidayRegion): nominatim_object {
  const address = {
    country_code: countryCode.toLowerCase(),
    state: region ?? '',
    'ISO3166-2-lvl4': region,
  };
  return { lat: 0, lon: 0, address };
}

/** Returns null if the library throws. It also prints some of its errors, with no option to stop. */
function callLibrary<Result>(operation: () => Result): Result | null {
  const { error, warn } = console;
  Object.assign(console, { error: noop, warn: noop });
  try {
    return operation();
  } catch {
    return null;
  } finally {
    Object.assign(console, { error, warn });
  }
}

/** Returns the standard spelling of `value`, or null if the library rejects it. */
export function prettifyValue(
  value: string,
  holidayRegion: HolidayRegion,
): string | null {
  const cacheKey = `${holidayRegion.countryCode} ${holidayRegion.region} ${value}`;
  let standardValue = standardValueCache.get(cacheKey);
  if (standardValue === undefined) {
    standardValue = callLibrary(() =>
      new OpeningHours(value, toLibraryLocation(holidayRegion)).prettifyValue(),
    );
    standardValueCache.set(cacheKey, standardValue);
  }
  return standardValue;
}

/**
 * Returns whether `dateSelector` matches each YYYY-MM-DD date, or null if the library cannot
 * evaluate it, as with a missing holiday calendar.
 */
export function matchDates(
  dateSelector: string,
  holidayRegion: HolidayRegion,
  dates: string[],
): boolean[] | null {
  return callLibrary(() => {
    const openingHours = new OpeningHours(
      `${dateSelector} open`,
      toLibraryLocation(holidayRegion),
    );
    // Noon exists on every date in every process timezone.
    return dates.map(date => openingHours.getState(new Date(`${date}T12:00`)));
  });
}
