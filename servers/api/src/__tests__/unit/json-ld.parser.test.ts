import { expect, test } from 'vitest';
import { parseJsonLdEvents } from '../../parsers/events/json-ld.parser';

const EVENT = { '@type': 'Event', name: 'Gala', startDate: '2027-03-05T19:00' };

function parseDocument(document) {
  return parseJsonLdEvents(JSON.stringify(document), 'Europe/Vienna');
}

function parseEvent(properties) {
  return parseDocument({ ...EVENT, ...properties }).events[0];
}

test.each([
  ['an object', EVENT],
  ['an array', [EVENT, null]],
  ['a graph', { '@graph': [{ '@type': 'WebSite', name: 'Site' }, EVENT] }],
  [
    'an ItemList',
    {
      '@type': 'ItemList',
      itemListElement: [{ '@type': 'ListItem', item: EVENT }],
    },
  ],
  [
    'a subtype',
    { ...EVENT, '@type': ['Thing', 'https://schema.org/Festival'] },
  ],
])('the event in %s is read', (_, document) => {
  expect(parseDocument(document).events).toMatchObject([{ title: 'Gala' }]);
});

test('the subtype and keywords are the categories', () => {
  expect(
    parseEvent({ '@type': 'MusicEvent', keywords: 'Jazz,Live' }).categoryNames,
  ).toEqual(['Music', 'Jazz', 'Live']);
});

test.each([
  ['2027-03-05T19:00', '2027-03-05T18:00Z'],
  ['2027-03-05T19:00:00.000Z', '2027-03-05T19:00Z'],
  ['2027-03-05T19:00:00-05:00', '2027-03-06T00:00Z'],
  ['2027-03-05T19:00:00+0530', '2027-03-05T13:30Z'],
])('startDate %s is %s', (startDate, expected) => {
  expect(parseEvent({ startDate }).startsAt).toEqual(new Date(expected));
});

test('an endDate without a time includes its day', () => {
  expect(
    parseEvent({ startDate: '2027-03-05', endDate: '2027-03-07' }),
  ).toMatchObject({
    isAllDay: true,
    endsAt: new Date('2027-03-07T23:00Z'),
  });
});

test('an endDate that repeats the date of a timed start is no end', () => {
  expect(parseEvent({ endDate: '2027-03-05' }).endsAt).toBeNull();
});

test('a Place gives the venue, address and coordinates', () => {
  const location = {
    name: 'Town Hall',
    address: { streetAddress: 'Graben 1', addressLocality: 'Wien' },
    geo: { latitude: '48.2', longitude: 16.37 },
  };

  expect(parseEvent({ location })).toMatchObject({
    venueName: 'Town Hall',
    address: 'Graben 1, Wien',
    coordinates: { lat: 48.2, lng: 16.37 },
  });
});

test('a location given by @id is resolved', () => {
  const graph = [
    { ...EVENT, location: { '@id': '#hall' } },
    { '@id': '#hall', name: 'Town Hall' },
  ];

  expect(parseDocument({ '@graph': graph }).events[0].venueName).toBe(
    'Town Hall',
  );
});

test('a hybrid event takes its physical location', () => {
  const location = [
    { '@type': 'VirtualLocation', name: 'Stream' },
    { name: 'Town Hall' },
  ];

  expect(parseEvent({ location }).venueName).toBe('Town Hall');
});

test.each([
  [{ offers: { price: '15.00', priceCurrency: 'CAD' } }, '$15'],
  [
    {
      offers: [
        { price: 40, priceCurrency: 'EUR' },
        { price: '12,5', priceCurrency: 'EUR' },
      ],
    },
    '€12.50–€40',
  ],
  [{ offers: { lowPrice: 10, priceCurrency: 'GBP' } }, 'From £10'],
  [{ offers: { price: 'Donation' } }, 'Donation'],
  [{ offers: { price: 0 } }, 'Free'],
  [{ isAccessibleForFree: true }, 'Free'],
  [{ isAccessibleForFree: false, offers: { price: 0 } }, null],
  [{ offers: { price: '', url: 'https://tickets.example' } }, null],
])('%j has the price %s', (properties, expected) => {
  expect(parseEvent(properties).priceText).toBe(expected);
});

test.each([
  [
    { eventStatus: 'https://schema.org/EventCancelled' },
    'cancelled or postponed',
  ],
  [{ eventStatus: 'EventPostponed' }, 'cancelled or postponed'],
  [{ eventAttendanceMode: 'OnlineEventAttendanceMode' }, 'online only'],
  [{ location: { '@type': 'VirtualLocation' } }, 'online only'],
  [{ startDate: null }, 'no startDate'],
])('%j is skipped as "%s"', (properties, reason) => {
  expect(parseDocument({ ...EVENT, ...properties }).skippedRecords).toEqual([
    { reason, label: 'Gala' },
  ]);
});

test('an empty list is a feed without events', () => {
  expect(parseDocument([])).toEqual({ events: [], skippedRecords: [] });
});

test.each([
  ['truncated or not JSON', '[{"@type":"Event","name":"Ga'],
  ['no object whose @type is a schema.org Event', '{"error":"rate limited"}'],
  ['nested deeper than 50 levels', '['.repeat(100) + ']'.repeat(100)],
])('a document is refused with "%s"', (message, text) => {
  expect(() => parseJsonLdEvents(text, 'UTC')).toThrow(message);
});
