import {
  MINUTE_MS,
  PLAN_AHEAD_DAYS,
  type LocationInfo,
} from '@cityvane/shared';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { formatDate, getUtcOffsetMinutes, toLocationTime } from './time.utils';

export const HOURS_OF_DAY = Array.from({ length: 24 }, (_, hour) => hour);

/**
 * The inverse of `toLocationTime`. A time that a daylight saving change repeats gives its first
 * occurrence, and one that it skips gives the instant of the change.
 */
function toInstant(localTime: Dayjs, location: LocationInfo): Date {
  const change = location.nextOffsetChange;
  const instantMs = localTime.valueOf() - location.utcOffsetMinutes * MINUTE_MS;
  if (!change || instantMs < Date.parse(change.startsAt)) {
    return new Date(instantMs);
  }
  const changedInstantMs =
    localTime.valueOf() - change.utcOffsetMinutes * MINUTE_MS;
  return new Date(Math.max(changedInstantMs, Date.parse(change.startsAt)));
}

/** Returns the search state that plans for `localTime` at `location`. */
export function createPlannedTime(
  localTime: Dayjs,
  location: LocationInfo,
): { referenceTime: string; referenceOffsetMinutes: number } {
  const instant = toInstant(localTime, location);
  return {
    referenceTime: instant.toISOString(),
    referenceOffsetMinutes: getUtcOffsetMinutes(location, instant),
  };
}

/** Returns the full hours of the local `day` that exist and are still ahead. */
export function listPlannableHours(
  day: Dayjs,
  location: LocationInfo,
  currentTime: Date,
): number[] {
  return HOURS_OF_DAY.filter(hour => {
    const instant = toInstant(day.hour(hour), location);
    return (
      instant > currentTime &&
      toLocationTime(instant, location).isSame(day.hour(hour))
    );
  });
}

/** Returns the start of each local day in the planning range, without today once its last hour began. */
export function listPlannableDays(
  location: LocationInfo,
  currentTime: Date,
): Dayjs[] {
  const today = toLocationTime(currentTime, location).startOf('day');
  const days = Array.from({ length: PLAN_AHEAD_DAYS + 1 }, (_, index) =>
    today.add(index, 'day'),
  );
  return listPlannableHours(today, location, currentTime).length > 0
    ? days
    : days.slice(1);
}

/** Returns the first plannable local time at or after the hour of `localTime`, within the planning range. */
export function findPlannableTime(
  localTime: Dayjs,
  location: LocationInfo,
  currentTime: Date,
): Dayjs {
  const days = listPlannableDays(location, currentTime);
  const day =
    days.find(candidate => !candidate.isBefore(localTime, 'day')) ??
    days[days.length - 1];
  const times = listPlannableHours(day, location, currentTime).map(hour =>
    day.hour(hour),
  );
  return (
    times.find(time => !time.isBefore(localTime, 'hour')) ??
    times[times.length - 1]
  );
}

/** Returns "Today", "Tomorrow" or the date. Both parameters are local times of one location. */
export function formatRelativeDay(
  localTime: Dayjs,
  localCurrentTime: Dayjs,
): string {
  if (localTime.isSame(localCurrentTime, 'day')) {
    return t('planAhead.today');
  }
  return localTime.isSame(localCurrentTime.add(1, 'day'), 'day')
    ? t('planAhead.tomorrow')
    : formatDate(localTime, 'weekdayDate');
}
