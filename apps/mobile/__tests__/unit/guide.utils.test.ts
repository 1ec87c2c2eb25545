import { omitEndedEvents } from '../../src/utils/guide.utils';

function buildEventItem(date) {
  return {
    eventTimes: { startsAt: `${date}T18:00:00Z`, endsAt: `${date}T20:00:00Z` },
  };
}

const FOOD_SECTION = { key: 'food', items: [{ text: 'Goulash.' }] };
const LATER_EVENT = buildEventItem('2027-02-20');
const SECTIONS = [
  FOOD_SECTION,
  { key: 'events', items: [buildEventItem('2027-02-05'), LATER_EVENT] },
];

test('an event that has ended is omitted', () => {
  expect(omitEndedEvents(SECTIONS, new Date('2027-02-05T20:00:00Z'))).toEqual([
    FOOD_SECTION,
    { key: 'events', items: [LATER_EVENT] },
  ]);
});

test('the events section is omitted once all of its events have ended', () => {
  expect(omitEndedEvents(SECTIONS, new Date('2027-03-01T00:00:00Z'))).toEqual([
    FOOD_SECTION,
  ]);
});
