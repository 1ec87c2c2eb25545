import { DAY_MS } from '@cityvane/shared';
import { maxBy, uniqBy } from 'es-toolkit';
import type { FeedEvent, TimeRange } from '../../types/event.types';
import { getInstant, type ZonedTime } from './event-time';
import type { CalendarEvent, Period } from './icalendar-event';
import { expandRule } from './recurrence';

function getInstantMs(time: ZonedTime): number {
  return getInstant(time).getTime();
}

function getEpochDay(time: ZonedTime): number {
  return Math.floor(time.localTime.valueOf() / DAY_MS);
}

/**
 * Returns a test of whether a start is one of `times`. If either is a date, their dates are
 * compared: Exchange refers to all-day occurrences by date-time, and others do the reverse.
 */
function createStartMatcher(times: ZonedTime[]): (start: ZonedTime) => boolean {
  const instants = new Set(times.map(getInstantMs));
  const days = new Set(times.map(getEpochDay));
  const wholeDays = new Set(times.filter(time => time.isDate).map(getEpochDay));
  return start =>
    start.isDate
      ? days.has(getEpochDay(start))
      : wholeDays.has(getEpochDay(start)) || instants.has(getInstantMs(start));
}

function listPeriods(event: CalendarEvent, range: TimeRange): Period[] {
  const { start, duration } = event;
  // Occurrences that began earlier can still be running. The extra day covers the UTC offset.
  const lookbackMs = (duration.dayCount + 1) * DAY_MS + duration.exactMs;
  const from = new Date(range.from.getTime() - lookbackMs);
  const ruleStarts = event.rules.flatMap(rule =>
    expandRule(rule, start, { ...range, from }),
  );
  // DTSTART counts even if no rule matches it, but a running series must not be reported as ended.
  const hasOldStart = ruleStarts.length > 0 && getInstant(start) < from;
  const starts = hasOldStart ? ruleStarts : [start, ...ruleStarts];
  const periods = starts.map(time => ({
    start: time,
    duration,
  }));
  return uniqBy([...event.addedPeriods, ...periods], period =>
    getInstantMs(period.start),
  );
}

/** Applies the latest RANGE=THISANDFUTURE override that precedes `occurrence`. */
function applyFutureOverride(
  occurrence: CalendarEvent,
  futureOverrides: Override[],
): CalendarEvent {
  const { start } = occurrence;
  const override = maxBy(
    futureOverrides.filter(
      ({ recurrenceId }) => getInstantMs(recurrenceId) < getInstantMs(start),
    ),
    ({ recurrenceId }) => getInstantMs(recurrenceId),
  );
  if (!override) {
    return occurrence;
  }
  const shiftMs =
    getInstantMs(override.start) - getInstantMs(override.recurrenceId);
  return {
    ...override,
    start: { ...start, localTime: start.localTime.add(shiftMs) },
  };
}

type Override = CalendarEvent & { recurrenceId: ZonedTime };

export function isOverride(event: CalendarEvent): event is Override {
  return event.recurrenceId !== null;
}

export function toFeedEvent({
  details,
  start,
  duration,
}: CalendarEvent): FeedEvent {
  return {
    ...details,
    startsAt: getInstant(start),
    endsAt: new Date(
      getInstant(start, duration.dayCount).getTime() + duration.exactMs,
    ),
    isAllDay: start.isDate,
  };
}

/** Returns the occurrences of `event`, except those that EXDATE removes or `overrides` replace. */
export function expandSeries(
  event: CalendarEvent,
  overrides: Override[],
  range: TimeRange,
): FeedEvent[] {
  const isRemoved = createStartMatcher([
    ...event.excludedStarts,
    ...overrides.map(override => override.recurrenceId),
  ]);
  const futureOverrides = overrides.filter(
    override => override.overridesFuture,
  );
  return listPeriods(event, range)
    .filter(period => !isRemoved(period.start))
    .map(period =>
      applyFutureOverride({ ...event, ...period }, futureOverrides),
    )
    .filter(occurrence => !occurrence.isCancelled && !occurrence.isPrivate)
    .map(toFeedEvent);
}
