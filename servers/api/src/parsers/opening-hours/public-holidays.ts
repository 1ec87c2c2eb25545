import Holidays from 'date-holidays';
import type { Dayjs } from 'dayjs';
import { memoize } from 'es-toolkit';
import type { HolidayRegion } from '../../types/opening-hours.types';
import { findCalendarCodes } from './holiday-region';

/** `day` is a local midnight, in the form that `toLocalTime` returns. */
type DayPredicate = (day: Dayjs) => boolean;

/** Returns null for a country without a calendar. An afternoon off does not count as a holiday. */
export function createPublicHolidayPredicate(
  holidayRegion: HolidayRegion,
): DayPredicate | null {
  const { regionCode, localCode } = findCalendarCodes(holidayRegion);
  const holidays = new Holidays(
    {
      country: holidayRegion.countryCode,
      state: regionCode,
      region: localCode,
    },
    // In UTC, each holiday's start and end are local times like `day`.
    { types: ['public'], timezone: 'UTC' },
  );
  if (holidays.getRules().length === 0) {
    return null;
  }
  const listHolidays = memoize((year: number) => holidays.getHolidays(year));
  return day => {
    const noon = day.hour(12).toDate();
    return listHolidays(day.year()).some(
      ({ start, end }) => start < noon && noon < end,
    );
  };
}
