import {
  getDetailedOpeningStatus,
  getOpeningStatus,
} from '../../src/utils/opening-status.utils';
import { buildPlace } from '../helpers/record-builders';

const CURRENT_TIME = new Date('2027-02-03T23:35:00+01:00');
const PLANNED_TIME = '2027-02-06T19:00:00+01:00';

function getLabel(overrides, referenceTime = undefined) {
  return getOpeningStatus(buildPlace(overrides), CURRENT_TIME, referenceTime)
    .label;
}

test.each([
  [null, 'Open'],
  ['2027-02-04T00:36:00+01:00', 'Open'],
  ['2027-02-04T00:35:00+01:00', 'Closes in 60 min'],
  ['2027-02-04T00:00:00+01:00', 'Closes in 25 min'],
  ['2027-02-03T23:35:01+01:00', 'Closes in 1 min'],
  ['2027-02-03T23:35:00+01:00', 'Closed'],
])(
  'at 23:35, an open place with closesAt %s reads "%s"',
  (closesAt, expected) => {
    expect(getLabel({ openNow: true, closesAt })).toBe(expected);
  },
);

test.each([
  [null, 'Closed'],
  ['2027-02-04T11:36:00+01:00', 'Closed'],
  ['2027-02-04T11:35:00+01:00', 'Opens 11:35'],
  ['2027-02-04T07:00:00+01:00', 'Opens 07:00'],
  ['2027-02-03T23:35:00+01:00', 'Open'],
])(
  'at 23:35, a closed place with opensAt %s reads "%s"',
  (opensAt, expected) => {
    expect(getLabel({ openNow: false, opensAt })).toBe(expected);
  },
);

test('unknown hours do not read as closed', () => {
  expect(getLabel({ openNow: null })).toBe('Hours not listed');
});

test("the opening time is in the place's timezone", () => {
  expect(
    getLabel({
      openNow: false,
      opensAt: '2027-02-04T10:00:00+05:45',
      utcOffsetMinutes: 345,
    }),
  ).toBe('Opens 10:00');
});

test.each([
  ['Open then', { openNow: true, closesAt: '2027-02-07T02:00:00+01:00' }],
  ['Closes 19:30', { openNow: true, closesAt: '2027-02-06T19:30:00+01:00' }],
  ['Opens 21:00', { openNow: false, opensAt: '2027-02-06T21:00:00+01:00' }],
  ['Closed then', { openNow: false, opensAt: '2027-02-08T09:00:00+01:00' }],
])('a planned time gives "%s"', (expected, place) => {
  expect(getLabel(place, PLANNED_TIME)).toBe(expected);
});

test.each([
  [{ closesAt: '2027-02-04T02:00:00+01:00' }, 'Open until 02:00'],
  [{ closesAt: '2027-02-06T22:00:00+01:00' }, 'Open until Sat 22:00'],
  [{ closesAt: '2027-02-04T00:00:00+01:00' }, 'Closes in 25 min'],
  [{ closesAt: '2027-02-03T23:00:00+01:00' }, 'Closed'],
  [{ closesAt: null }, 'Open'],
  [
    { openNow: false, opensAt: '2027-02-04T17:00:00+01:00' },
    'Closed until 17:00',
  ],
  [
    { openNow: false, opensAt: '2027-02-08T09:00:00+01:00' },
    'Closed until Mon 09:00',
  ],
  [{ openNow: false, opensAt: '2027-02-10T09:00:00+01:00' }, 'Closed'],
])(
  'at 23:35 on a Wednesday, the detailed status of %j is "%s"',
  (place, expected) => {
    expect(
      getDetailedOpeningStatus(buildPlace(place), CURRENT_TIME).label,
    ).toBe(expected);
  },
);
