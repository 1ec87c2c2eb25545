import { expect, test } from 'vitest';
import {
  fromLocalTime,
  getUtcOffsetMinutes,
  toLocalTime,
} from '../../utils/timezone.utils';

test.each([
  ['UTC', 0],
  ['Asia/Kathmandu', 345],
  ['America/St_Johns', -210],
])('the January offset of %s is %i minutes', (timezone, expected) => {
  expect(getUtcOffsetMinutes(new Date('2027-01-15T12:00:00Z'), timezone)).toBe(
    expected,
  );
});

test('toLocalTime has the local date and time as its fields', () => {
  const localTime = toLocalTime(
    new Date('2027-07-01T23:30:00Z'),
    'Europe/Vienna',
  );

  expect(localTime.format('YYYY-MM-DD HH:mm')).toBe('2027-07-02 01:30');
});

test('a repeated local time is its first occurrence', () => {
  expect(fromLocalTime('2027-10-31T02:30', 'Europe/Vienna')).toEqual(
    new Date('2027-10-31T00:30:00Z'),
  );
});

test('a skipped local time uses the offset before the gap', () => {
  expect(fromLocalTime('2027-03-28T02:30', 'Europe/Vienna')).toEqual(
    new Date('2027-03-28T01:30:00Z'),
  );
});

test('a local time after the gap uses the new offset', () => {
  expect(fromLocalTime('2027-03-28T03:00', 'Europe/Vienna')).toEqual(
    new Date('2027-03-28T01:00:00Z'),
  );
});
