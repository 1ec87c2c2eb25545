import {
  createPlannedTime,
  findPlannableTime,
  isPlannableTime,
  listPlannableDays,
  listPlannableHours,
} from '../../src/utils/plan-ahead.utils';
import { toLocalTime } from '../../src/utils/time.utils';
import { buildLocationInfo, TEST_TIME } from '../helpers/record-builders';

const CURRENT_TIME = new Date(TEST_TIME);
const BEFORE_SPRING_CHANGE = new Date('2027-03-20T12:00:00Z');
const WINTER = buildLocationInfo();
const SPRING = buildLocationInfo({
  nextOffsetChange: { startsAt: '2027-03-28T01:00:00Z', utcOffsetMinutes: 120 },
});
const AUTUMN = buildLocationInfo({
  utcOffsetMinutes: 120,
  nextOffsetChange: { startsAt: '2027-10-31T01:00:00Z', utcOffsetMinutes: 60 },
});

function parseLocalTime(text) {
  return toLocalTime(text, 0);
}

function listDates(location, time) {
  return listPlannableDays(location, new Date(time)).map(day =>
    day.format('MM-DD'),
  );
}

test.each([
  [
    'before the clocks go forward',
    SPRING,
    '2027-03-28T01:00',
    '2027-03-28T01:00+01:00',
  ],
  [
    'after the clocks go forward',
    SPRING,
    '2027-03-28T19:00',
    '2027-03-28T19:00+02:00',
  ],
  [
    'that the change repeats',
    AUTUMN,
    '2027-10-31T02:00',
    '2027-10-31T02:00+02:00',
  ],
  [
    'after the clocks go back',
    AUTUMN,
    '2027-10-31T03:00',
    '2027-10-31T03:00+01:00',
  ],
  [
    'at an offset of 5:45',
    buildLocationInfo({ utcOffsetMinutes: 345 }),
    '2027-02-06T19:00',
    '2027-02-06T19:00+05:45',
  ],
])(
  'a local time %s converts to its instant',
  (_, location, localTime, expected) => {
    const { referenceTime } = createPlannedTime(
      parseLocalTime(localTime),
      location,
    );

    expect(referenceTime).toBe(new Date(expected).toISOString());
  },
);

test('an hour that daylight saving time skips is not plannable', () => {
  const hours = listPlannableHours(
    parseLocalTime('2027-03-28'),
    SPRING,
    BEFORE_SPRING_CHANGE,
  );

  expect(hours.slice(0, 4)).toEqual([0, 1, 3, 4]);
});

test("today's plannable hours start after the current hour", () => {
  expect(
    listPlannableHours(parseLocalTime('2027-02-03'), WINTER, CURRENT_TIME)[0],
  ).toBe(13);
});

test('the last plannable day is 14 days ahead', () => {
  expect(listDates(WINTER, TEST_TIME).at(-1)).toBe('02-17');
});

test("the first plannable day is the destination's today", () => {
  const melbourne = buildLocationInfo({ utcOffsetMinutes: 660 });

  expect(listDates(melbourne, '2027-02-03T18:00:00Z')[0]).toBe('02-04');
});

test('after 23:00 the first plannable day is tomorrow', () => {
  expect(listDates(WINTER, '2027-02-03T23:10:00+01:00')[0]).toBe('02-04');
});

test('a selected hour that has passed moves to the next full hour', () => {
  const time = findPlannableTime(
    parseLocalTime('2027-02-03T09:00'),
    WINTER,
    CURRENT_TIME,
  );

  expect(time.format('MM-DD HH:mm')).toBe('02-03 13:00');
});

test('a selected hour that daylight saving time skips moves to the following hour', () => {
  const time = findPlannableTime(
    parseLocalTime('2027-03-28T02:00'),
    SPRING,
    BEFORE_SPRING_CHANGE,
  );

  expect(time.format('MM-DD HH:mm')).toBe('03-28 03:00');
});

test.each([
  ['2027-02-17T23:00', true],
  ['2027-02-18T00:00', false],
])('on 3 February, whether %s is plannable is %s', (localTime, expected) => {
  expect(isPlannableTime(parseLocalTime(localTime), WINTER, CURRENT_TIME)).toBe(
    expected,
  );
});
