import { listDayHours } from '../../src/utils/weekly-hours.utils';

function getMondayLines(periods, unknownHoursDays = []) {
  const hours = periods.map(([open, close]) => ({ day: 1, open, close }));
  return listDayHours({ hours, firstDay: 1, unknownHoursDays })[0].lines;
}

test('the week starts at firstDay', () => {
  const days = listDayHours({ hours: [], firstDay: 6, unknownHoursDays: [] });

  expect(days.map(day => day.dayName.slice(0, 2)).join(' ')).toBe(
    'Sa Su Mo Tu We Th Fr',
  );
});

test('each period has its own line, also past midnight', () => {
  expect(
    getMondayLines([
      ['11:30', '14:00'],
      ['18:00', '02:00'],
    ]),
  ).toEqual(['11:30–14:00', '18:00–02:00']);
});

test('a whole day reads "Open 24 hours"', () => {
  expect(getMondayLines([['00:00', '24:00']])).toEqual(['Open 24 hours']);
});

test('a known day without a period is closed', () => {
  expect(getMondayLines([])).toEqual(['Closed']);
});

test('an unknown day is not closed', () => {
  expect(getMondayLines([], [1])).toEqual(['Hours not listed']);
});

test('a partly known day says that its other times are not listed', () => {
  expect(getMondayLines([['18:00', '23:00']], [1])).toEqual([
    '18:00–23:00',
    'Other times not listed',
  ]);
});

test('a week of unknown days has no rows', () => {
  expect(
    listDayHours({
      hours: [],
      firstDay: 1,
      unknownHoursDays: [0, 1, 2, 3, 4, 5, 6],
    }),
  ).toEqual([]);
});
