import type { PushPayload } from '@cityvane/shared';
import { compact } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type { MailMessage } from '../../types/dependency.types';
import type {
  CandidateEvent,
  Subscriber,
  UpcomingEvent,
} from '../../types/weekly-selection.types';
import { findStartedEventEnd } from '../../utils/event-time.utils';
import { toLocalTime } from '../../utils/timezone.utils';

/** Keeps five titles in any script within the 4 KB that push services accept. */
const MAX_PUSH_TITLE_LENGTH = 60;

/** Formats the start in the city's timezone, or the end of an event that has started. */
export function formatEventTime(event: UpcomingEvent, now: Date): string {
  const { startsAt, isAllDay, timezone } = event;
  const timeFormat = isAllDay ? '' : ', HH:mm';
  const end = findStartedEventEnd(event, timezone, now);
  if (!end) {
    return toLocalTime(startsAt, timezone).format(`ddd D MMM${timeFormat}`);
  }
  return end.localTime.format(
    `[Until] ddd D MMM${end.isThisYear ? '' : ' YYYY'}${timeFormat}`,
  );
}

function formatHeadline(eventCount: number): string {
  return `${eventCount} ${eventCount === 1 ? 'event' : 'events'} for your week ahead`;
}

export function createPushPayload(events: CandidateEvent[]): PushPayload {
  const lines = events.map(({ title, timeText }) => {
    const shortTitle = truncate(title, {
      length: MAX_PUSH_TITLE_LENGTH,
      omission: '…',
    });
    return `${shortTitle} · ${timeText}`;
  });
  return {
    title: formatHeadline(events.length),
    body: lines.join('\n'),
    eventIds: events.map(event => event.id),
  };
}

function formatMailEntry(event: CandidateEvent): string {
  const details = compact([event.timeText, event.venueName, event.priceText]);
  return compact([event.title, details.join(' · '), event.sourceUrl]).join(
    '\n',
  );
}

export function createMailMessage(
  subscriber: Subscriber,
  events: CandidateEvent[],
  unsubscribeUrl: string,
): MailMessage {
  return {
    to: subscriber.destination,
    subject: formatHeadline(events.length),
    text: [
      `Here's what's on in your topics (${subscriber.areaLabel}):`,
      ...events.map(formatMailEntry),
      `You get this email because you turned on weekly events in Cityvane.\nUnsubscribe: ${unsubscribeUrl}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
