import type { GuideItem } from '@cityvane/shared';
import { compact, minBy, range, sortBy, sumBy, uniqBy } from 'es-toolkit';
import type { Queryable } from '../../db/database';
import {
  listEventsByInterval,
  listEventsInProgress,
  type GuideEvent,
} from '../../db/repositories/guide-event.repository';
import type { City } from '../../types/city.types';
import type { SectionContent } from '../../types/guide.types';
import { normalizeName } from '../../utils/text.utils';
import { fromLocalTime, toLocalTime } from '../../utils/timezone.utils';
import { createGuideItem, MAX_SECTION_ITEM_COUNT } from './guide-item';

type Candidate = GuideEvent & { intervalIndex?: number };
type GuideCity = Pick<City, 'key' | 'timezone'>;

/** Divides the rest of the month into one interval per item. The boundaries move once a day. */
function getIntervalBoundaries(now: Date, timezone: string): Date[] {
  const today = toLocalTime(now, timezone).startOf('day');
  const nextMonth = today.startOf('month').add(1, 'month');
  const startMs = fromLocalTime(today, timezone).getTime();
  const endMs = fromLocalTime(nextMonth, timezone).getTime();
  const intervalMs = (endMs - startMs) / MAX_SECTION_ITEM_COUNT;
  return range(MAX_SECTION_ITEM_COUNT + 1).map(
    index => new Date(Math.max(now.getTime(), startMs + index * intervalMs)),
  );
}

/** Grows with what `candidate` shares with the selected events: a category or an interval. */
function scoreSimilarity(candidate: Candidate, selected: Candidate[]): number {
  const sharedCount = sumBy(
    selected,
    event =>
      Number(event.categoryId === candidate.categoryId) +
      Number(event.intervalIndex === candidate.intervalIndex),
  );
  return sharedCount + Number(candidate.categoryId === 'other');
}

function selectVariedEvents(candidates: Candidate[]): Candidate[] {
  const remaining = new Set(
    uniqBy(candidates, event => normalizeName(event.title)),
  );
  const selected: Candidate[] = [];
  while (selected.length < MAX_SECTION_ITEM_COUNT) {
    const next = minBy([...remaining], event =>
      scoreSimilarity(event, selected),
    );
    if (!next) {
      break;
    }
    selected.push(next);
    remaining.delete(next);
  }
  return sortBy(selected, ['startsAt']);
}

/** Events that are yet to start come first; those in progress fill the remaining items. */
async function selectEvents(
  database: Queryable,
  { key, timezone }: GuideCity,
  now: Date,
): Promise<GuideEvent[]> {
  const limit = MAX_SECTION_ITEM_COUNT;
  const boundaries = getIntervalBoundaries(now, timezone);
  const upcoming = selectVariedEvents(
    await listEventsByInterval(database, key, boundaries, limit),
  );
  if (upcoming.length === limit) {
    return upcoming;
  }
  const inProgress = await listEventsInProgress(database, key, now, limit);
  return uniqBy([...upcoming, ...inProgress], event =>
    normalizeName(event.title),
  ).slice(0, limit);
}

function formatEventTime(
  { startsAt, endsAt, isAllDay }: GuideEvent,
  timezone: string,
  now: Date,
): string {
  const format = isAllDay ? 'ddd D MMM' : 'ddd D MMM, HH:mm';
  if (startsAt >= now || endsAt === null) {
    return toLocalTime(startsAt, timezone).format(format);
  }
  // An all-day event ends at the midnight after its last day.
  const end = toLocalTime(endsAt, timezone).subtract(Number(isAllDay), 'day');
  const isThisYear = end.isSame(toLocalTime(now, timezone), 'year');
  return `On now, until ${end.format(isThisYear ? format : 'D MMM YYYY')}`;
}

function describeEvent(
  event: GuideEvent,
  timezone: string,
  now: Date,
): GuideItem {
  const time = formatEventTime(event, timezone, now);
  return createGuideItem({
    title: event.title,
    text: compact([time, event.venueName]).join(' · '),
    url: event.sourceUrl,
    eventId: event.id,
  });
}

/** Runs on each request: a stored selection would hold past and cancelled events within hours. */
export async function generateEventSection(
  database: Queryable,
  city: GuideCity,
  now: Date,
): Promise<SectionContent> {
  const events = await selectEvents(database, city, now);
  return {
    items: events.map(event => describeEvent(event, city.timezone, now)),
    sources: uniqBy(events, event => event.sourceName).map(event => ({
      title: event.sourceName,
      url: event.sourceUrl,
      license: null,
    })),
  };
}
