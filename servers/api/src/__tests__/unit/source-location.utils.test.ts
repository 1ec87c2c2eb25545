import { describe, expect, test } from 'vitest';
import {
  getSourceLabel,
  resolveLocation,
} from '../../utils/source-location.utils';

describe('getSourceLabel', () => {
  test.each([
    ['https://feeds.test/events.ics', 'https://feeds.test/events.ics'],
    [
      'https://user:secret@feeds.test/events.ics',
      'https://feeds.test/events.ics',
    ],
    [
      'https://feeds.test/events.ics?key=secret',
      'https://feeds.test/events.ics?…',
    ],
    [
      'https://feeds.test/private-secret/basic.ics',
      'https://feeds.test/…/basic.ics',
    ],
    ['https://feeds.test/0123456789abcdef0123.ics', 'https://feeds.test/….ics'],
  ])('shows %s as %s', (location, expected) => {
    expect(getSourceLabel({ location, entry: { source: location } })).toBe(
      expected,
    );
  });
});

describe('resolveLocation in a downloaded file', () => {
  test.each([
    ['a.jpg', 'https://feeds.test/data/a.jpg'],
    ['/srv/a.jpg', 'https://feeds.test/srv/a.jpg'],
    ['file:///srv/a.jpg', null],
  ])('resolves %s to %s', (reference, expected) => {
    expect(
      resolveLocation(reference, 'https://feeds.test/data/details.csv'),
    ).toBe(expected);
  });
});
