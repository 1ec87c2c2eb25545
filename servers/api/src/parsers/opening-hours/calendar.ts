import type { Dayjs } from 'dayjs';
import { compact, memoize, range } from 'es-toolkit';
import type { HolidayRegion } from '../../types/opening-hours.types';
import { fromLocalTime } from '../../utils/timezone.utils';
import { matchDates } from './opening-hours-library';
import { matchesWeek, WEEK_SELECTOR_PATTERN } from './week-selector';

const MINUTES_PER_DAY = 24 * 60;
const PLAIN_LIST_PATTERN = /^[A-Za-z,-]+$/;

/** Consecutive local days. It caches its answers, so many values should share one calendar. */
export interface Calendar {
  dayCount: number;
  /** Converts a local time, in minutes from the day's midnight, to epoch milliseconds. */
  getInstant(dayIndex: number, minutes: number): number;
  /** Returns whether `dateSelector` matches each day, or null if it cannot be evaluated. */
  matchDays(dateSelector: string): boolean[] | null;
}

/** Turns `Sa,Su,PH` into `Sa,Su`. A holiday outside a list stays. */
function removeListedHoliday(dateSelector: string, holiday: string): string {
  const listItem = String.raw`${holiday}(?: [+-]\d+ days?)?`;
  return dateSelector.replace(new RegExp(`,${listItem}|${listItem},`, 'g'), '');
}

function createDayMatcher(
  holidayRegion: HolidayRegion,
  days: Dayjs[],
): Calendar['matchDays'] {
  const dates = days.map(day => day.format('YYYY-MM-DD'));
  const missingHolidays = ['PH', 'SH'].filter(
    holiday => matchDates(holiday, holidayRegion, dates) === null,
  );
  return dateSelector => {
    const weekSelector = WEEK_SELECTOR_PATTERN.exec(dateSelector)?.[0];
    const otherSelectors = missingHolidays
      .reduce(removeListedHoliday, dateSelector)
      .replace(WEEK_SELECTOR_PATTERN, '');
    const matches = matchDates(otherSelectors, holidayRegion, dates);
    if (!matches || !weekSelector) {
      return matches;
    }
    return days.map(
      (day, index) => matches[index] === true && matchesWeek(weekSelector, day),
    );
  };
}

/** `firstDay` is a local midnight, in the form that `toLocalTime` returns. */
export function createCalendar(
  holidayRegion: HolidayRegion,
  timezone: string,
  firstDay: Dayjs,
  dayCount: number,
): Calendar {
  const days = range(dayCount).map(dayIndex => firstDay.add(dayIndex, 'day'));
  const toInstant = memoize((minutes: number) =>
    fromLocalTime(firstDay.add(minutes, 'minute'), timezone).getTime(),
  );
  const matchSelector = memoize(createDayMatcher(holidayRegion, days));
  // Holidays are slow to evaluate, so the many lists such as `Sa,Su,PH` share their items' results.
  const matchList = memoize((list: string) => {
    const itemMatches = compact(
      list.split(',').map(item => matchSelector(item)),
    );
    return itemMatches.length === 0
      ? null
      : days.map((_, index) => itemMatches.some(matches => matches[index]));
  });
  return {
    dayCount,
    getInstant: (dayIndex, minutes) =>
      toInstant(dayIndex * MINUTES_PER_DAY + minutes),
    matchDays: dateSelector =>
      PLAIN_LIST_PATTERN.test(dateSelector)
        ? matchList(dateSelector)
        : matchSelector(dateSelector),
  };
}
