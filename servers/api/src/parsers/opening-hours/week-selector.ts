// The opening_hours library miscounts weeks where the process timezone has daylight saving time
// in January.
import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';

dayjs.extend(isoWeek);

export const WEEK_SELECTOR_PATTERN = /week [\d,/-]+:?/;

/** Returns whether a selector such as `week 01-09/2,52` matches the ISO week of `day`. */
export function matchesWeek(weekSelector: string, day: dayjs.Dayjs): boolean {
  const week = day.isoWeek();
  const weekRanges = weekSelector.matchAll(/(\d+)(?:-(\d+)(?:\/(\d+))?)?/g);
  return [...weekRanges].some(
    ([, first, last = first, step = 1]) =>
      week >= Number(first) &&
      week <= Number(last) &&
      (week - Number(first)) % Number(step) === 0,
  );
}
