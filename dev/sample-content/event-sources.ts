import { stringify } from 'csv-stringify/sync';
import ICAL from 'ical.js';
import type { SampleEvent } from './sample-events';

const CSV_COLUMNS = [
  'title',
  'startsAt',
  'endsAt',
  'venue',
  'price',
  'category',
  'url',
  'description',
];

export function createEventsCsv(events: SampleEvent[]): string {
  return stringify(
    events.map(event => ({ ...event, price: event.priceText })),
    { header: true, columns: CSV_COLUMNS },
  );
}

export function createEventsJsonLd(events: SampleEvent[]): string {
  const graph = events.map(event => ({
    '@type': 'Event',
    name: event.title,
    description: event.description,
    keywords: event.category,
    startDate: event.startsAt,
    endDate: event.endsAt,
    url: event.url,
    location: { '@type': 'Place', name: event.venue },
    offers: event.price
      ? { '@type': 'Offer', price: event.price, priceCurrency: event.currency }
      : undefined,
  }));
  return JSON.stringify({ '@context': 'https://schema.org', '@graph': graph });
}

function createWeeklyComponent(event: SampleEvent): unknown[] {
  const properties = [
    ['uid', {}, 'text', event.url],
    ['dtstamp', {}, 'date-time', `${event.startsAt}Z`],
    ['dtstart', {}, 'date-time', event.startsAt],
    ['dtend', {}, 'date-time', event.endsAt],
    ['rrule', {}, 'recur', { freq: 'WEEKLY', byday: event.day }],
    ['summary', {}, 'text', event.title],
    ['description', {}, 'text', event.description],
    ['location', {}, 'text', event.venue],
    ['categories', {}, 'text', event.category],
    ['url', {}, 'uri', event.url],
    ['x-cost', {}, 'unknown', event.priceText],
  ];
  return ['vevent', properties.filter(property => property.at(-1)), []];
}

/** Builds the calendar as jCal (RFC 7265), where a property is [name, parameters, type, value]. */
export function createWeeklyCalendar(events: SampleEvent[]): string {
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Cityvane//Sample content//EN'],
  ];
  return ICAL.stringify([
    'vcalendar',
    properties,
    events.map(createWeeklyComponent),
  ]);
}
