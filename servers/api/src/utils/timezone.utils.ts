// Offsets come from Intl. dayjs's timezone plugin is an hour off when the local time falls in
// the process timezone's own daylight saving gap, and takes 0.25 ms a call.
import { DAY_MS, MINUTE_MS } from '@cityvane/shared';
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { memoize } from 'es-toolkit';

dayjs.extend(utc);

const getOffsetFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
);

export function isValidTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function getUtcOffsetMinutes(
  instant: Date | number,
  timezone: string,
): number {
  // The formatted value ends in "GMT+05:30", or in "GMT" for a zero offset.
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(
    getOffsetFormatter(timezone).format(instant),
  );
  if (!match) {
    return 0;
  }
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === '-' ? -minutes : minutes;
}

/** Returns a UTC-mode Dayjs whose fields are the local date and time in `timezone`. */
export function toLocalTime(instant: Date | number, timezone: string): Dayjs {
  return dayjs
    .utc(instant)
    .add(getUtcOffsetMinutes(instant, timezone), 'minute');
}

/**
 * The inverse of `toLocalTime`; a string is ISO 8601 without an offset. As in RFC 5545, a
 * repeated local time is its first occurrence, and a skipped one uses the offset before the gap.
 */
export function fromLocalTime(
  localTime: Dayjs | string,
  timezone: string,
): Date {
  const localMs = dayjs.utc(localTime).valueOf();
  const offsetBefore = getUtcOffsetMinutes(localMs - DAY_MS, timezone);
  const offsetAfter = getUtcOffsetMinutes(localMs + DAY_MS, timezone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    offset =>
      getUtcOffsetMinutes(localMs - offset * MINUTE_MS, timezone) === offset,
  );
  return new Date(localMs - (matchingOffset ?? offsetBefore) * MINUTE_MS);
}

interface OffsetChange {
  startsAtMs: number;
  utcOffsetMinutes: number;
}

/** Returns the offset change in (`fromMs`, `toMs`]. The range must be too short for two: under a month. */
export function findOffsetChange(
  fromMs: number,
  toMs: number,
  timezone: string,
): OffsetChange | null {
  const utcOffsetMinutes = getUtcOffsetMinutes(toMs, timezone);
  if (getUtcOffsetMinutes(fromMs, timezone) === utcOffsetMinutes) {
    return null;
  }
  let minuteBefore = Math.floor(fromMs / MINUTE_MS);
  let minuteAfter = Math.floor(toMs / MINUTE_MS);
  while (minuteAfter - minuteBefore > 1) {
    const middleMinute = Math.floor((minuteBefore + minuteAfter) / 2);
    if (
      getUtcOffsetMinutes(middleMinute * MINUTE_MS, timezone) ===
      utcOffsetMinutes
    ) {
      minuteAfter = middleMinute;
    } else {
      minuteBefore = middleMinute;
    }
  }
  return { startsAtMs: minuteAfter * MINUTE_MS, utcOffsetMinutes };
}
