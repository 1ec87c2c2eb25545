import { DAY_MS, MINUTE_MS, type OpeningPeriod } from '@cityvane/shared';
import { range } from 'es-toolkit';
import { findOffsetChange, getUtcOffsetMinutes } from './timezone.utils';

const DAY_MINUTES = DAY_MS / MINUTE_MS;
const WEEK_DAYS = 7;
const DAY_INDEXES = range(WEEK_DAYS);

/** A range as PostgreSQL prints it: ["2027-02-03 08:00:00+00","2027-02-03 17:00:00+00") */
const RANGE_LITERAL = /"([^"]+)","([^"]+)"/g;

/** The seven local days from a reference time's day. */
export interface LocalWeek {
  /** The first day's weekday; 0 is Sunday. */
  firstDay: number;
  /** The offset at the reference time. */
  utcOffsetMinutes: number;
  /** Returns the wall-clock minutes since the first day's midnight, in which every day has 1,440. */
  toWeekMinute(instantMs: number): number;
}

/** Half-open, in week minutes. */
interface MinuteInterval {
  start: number;
  end: number;
}

/** Resolves the week's offsets once, because a page of places converts hundreds of instants. */
export function createLocalWeek(
  referenceTime: Date,
  timezone: string,
): LocalWeek {
  const referenceMs = referenceTime.getTime();
  const earliestMs = referenceMs - 3 * DAY_MS;
  const initialOffset = getUtcOffsetMinutes(earliestMs, timezone);
  const change = findOffsetChange(
    earliestMs,
    referenceMs + 9 * DAY_MS,
    timezone,
  );
  const getOffset = (instantMs: number): number =>
    change && instantMs >= change.startsAtMs
      ? change.utcOffsetMinutes
      : initialOffset;
  const toLocalMs = (instantMs: number): number =>
    instantMs + getOffset(instantMs) * MINUTE_MS;
  const midnightMs = Math.floor(toLocalMs(referenceMs) / DAY_MS) * DAY_MS;
  return {
    firstDay: new Date(midnightMs).getUTCDay(),
    utcOffsetMinutes: getOffset(referenceMs),
    toWeekMinute: instantMs =>
      Math.floor((toLocalMs(instantMs) - midnightMs) / MINUTE_MS),
  };
}

function parseIntervals(multirange: string, week: LocalWeek): MinuteInterval[] {
  return Array.from(
    multirange.matchAll(RANGE_LITERAL),
    ([, start = '', end = '']) => ({
      start: week.toWeekMinute(Date.parse(start)),
      end: week.toWeekMinute(Date.parse(end)),
    }),
  );
}

function getDayIndex(weekMinute: number): number {
  return Math.floor(weekMinute / DAY_MINUTES);
}

function getWeekday(dayIndex: number, week: LocalWeek): number {
  return (week.firstDay + dayIndex) % WEEK_DAYS;
}

/** An interval of up to 24 hours stays whole. A longer one is split at each midnight. */
function splitLongInterval({ start, end }: MinuteInterval): MinuteInterval[] {
  if (end - start <= DAY_MINUTES) {
    return [{ start, end }];
  }
  return range(getDayIndex(start), getDayIndex(end - 1) + 1).map(dayIndex => ({
    start: Math.max(start, dayIndex * DAY_MINUTES),
    end: Math.min(end, (dayIndex + 1) * DAY_MINUTES),
  }));
}

function formatTime(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Returns the periods that start in `week`, or null if none of the week is known. */
export function listOpeningPeriods(
  openIntervals: string | null,
  knownIntervals: string | null,
  week: LocalWeek,
): OpeningPeriod[] | null {
  const weekEnd = WEEK_DAYS * DAY_MINUTES;
  if (
    openIntervals === null ||
    knownIntervals === null ||
    !parseIntervals(knownIntervals, week).some(
      ({ start, end }) => start < weekEnd && end > 0,
    )
  ) {
    return null;
  }
  return parseIntervals(openIntervals, week)
    .flatMap(splitLongInterval)
    .filter(({ start }) => start >= 0 && start < weekEnd)
    .map(({ start, end }) => ({
      day: getWeekday(getDayIndex(start), week),
      open: formatTime(start % DAY_MINUTES),
      close: formatTime(end % DAY_MINUTES || DAY_MINUTES),
    }));
}

/** Returns the weekdays of `week` that have any unknown time. */
export function listUnknownDays(
  knownIntervals: string | null,
  week: LocalWeek,
): number[] {
  const intervals = parseIntervals(knownIntervals ?? '', week);
  const isKnown = (dayIndex: number): boolean =>
    intervals.some(
      ({ start, end }) =>
        start <= dayIndex * DAY_MINUTES && end >= (dayIndex + 1) * DAY_MINUTES,
    );
  return DAY_INDEXES.filter(dayIndex => !isKnown(dayIndex)).map(dayIndex =>
    getWeekday(dayIndex, week),
  );
}
