import { DAY_MS } from '@cityvane/shared';
import dayjs, { type Dayjs } from 'dayjs';
import { attempt } from 'es-toolkit';
import type ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import type { TimeRange } from '../../types/event.types';
import {
  getInstant,
  getInstantMs,
  parseIsoTime,
  type ZonedTime,
} from './event-time';

const MAX_OCCURRENCE_COUNT = 5000;

/** Enough for a daily series that began 50 years ago. */
const ITERATION_LIMITS = {
  maxIterations: 20_000,
  maxCandidateEvaluations: 50_000,
};

/** Returns the last instant at which an occurrence may start. An UNTIL date includes its whole day. */
function getUntilMs(rule: ICAL.Recur, start: ZonedTime): number {
  const until = parseIsoTime(
    rule.until?.toString() ?? '',
    start.convertToInstant,
  );
  if (!until) {
    return Infinity;
  }
  return until.isDate
    ? getInstant(until, 1).getTime() - 1
    : getInstantMs(until);
}

/** The rule runs on local times as if they were UTC, so it needs no knowledge of the zone. */
function createLocalRule(rule: ICAL.Recur, localStart: Dayjs): RRuleTemporal {
  const ruleText = rule.toString().replace(/;UNTIL=[^;]*/, '');
  return new RRuleTemporal({
    rruleString: `DTSTART:${localStart.format('YYYYMMDDTHHmmss')}Z\nRRULE:${ruleText}`,
    ...ITERATION_LIMITS,
  });
}

function hasAnyOccurrence(localRule: RRuleTemporal): boolean {
  const [, occurrences] = attempt(() => localRule.all((_, index) => index < 1));
  return Boolean(occurrences?.length);
}

/** Returns the starts that `rule` generates whose local time is within `range`. */
export function expandRule(
  rule: ICAL.Recur,
  start: ZonedTime,
  range: TimeRange,
): ZonedTime[] {
  const untilMs = getUntilMs(rule, start);
  // A local time is less than a day from its instant.
  const lastLocalTime = new Date(
    Math.min(range.to.getTime(), untilMs + DAY_MS),
  );
  if (lastLocalTime < range.from) {
    return [];
  }
  const localRule = createLocalRule(rule, start.localTime);
  const [, occurrences] = attempt(() =>
    localRule.between(range.from, lastLocalTime, true),
  );
  if (!occurrences || occurrences.length > MAX_OCCURRENCE_COUNT) {
    throw new Error(
      `RRULE expands to more than ${MAX_OCCURRENCE_COUNT} occurrences`,
    );
  }
  if (occurrences.length === 0 && !hasAnyOccurrence(localRule)) {
    throw new Error('RRULE matches no date');
  }
  return occurrences
    .map(({ epochMilliseconds }) => ({
      ...start,
      localTime: dayjs.utc(epochMilliseconds),
    }))
    .filter(time => getInstantMs(time) <= untilMs);
}

function getEpochDay(time: ZonedTime): number {
  return Math.floor(time.localTime.valueOf() / DAY_MS);
}

/**
 * Returns a test of whether a start is one of `times`. If either is a date, their dates are
 * compared: Exchange refers to all-day occurrences by date-time, and others do the reverse.
 */
export function createStartMatcher(
  times: ZonedTime[],
): (start: ZonedTime) => boolean {
  const instants = new Set(times.map(getInstantMs));
  const days = new Set(times.map(getEpochDay));
  const wholeDays = new Set(times.filter(time => time.isDate).map(getEpochDay));
  return start =>
    start.isDate
      ? days.has(getEpochDay(start))
      : wholeDays.has(getEpochDay(start)) || instants.has(getInstantMs(start));
}
