import {
  formatDate,
  getUtcOffsetMinutes,
  toLocalTime,
} from '../../src/utils/time.utils';
import { buildLocationInfo } from '../helpers/record-builders';

test('a local time is formatted at its own offset', () => {
  expect(
    formatDate(toLocalTime('2027-02-03T20:00:00Z', 540), 'weekdayDateTime'),
  ).toBe('Thu 4 Feb, 05:00');
});

test.each([
  ['2027-03-28T00:59:00Z', 60],
  ['2027-03-28T01:00:00Z', 120],
])(
  'around a daylight saving change, the offset at %s is %i',
  (instant, expected) => {
    const location = buildLocationInfo({
      nextOffsetChange: {
        startsAt: '2027-03-28T01:00:00Z',
        utcOffsetMinutes: 120,
      },
    });

    expect(getUtcOffsetMinutes(location, instant)).toBe(expected);
  },
);
