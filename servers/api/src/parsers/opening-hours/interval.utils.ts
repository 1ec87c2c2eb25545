import type { Interval } from '../../types/opening-hours.types';

/** Returns the union in ascending order, without empty, overlapping or adjacent intervals. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const sortedIntervals = intervals
    .filter(({ start, end }) => start < end)
    .sort((first, second) => first.start - second.start);
  const mergedIntervals: Interval[] = [];
  for (const { start, end } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedIntervals.push({ start, end });
    }
  }
  return mergedIntervals;
}

function subtractInterval(interval: Interval, removed: Interval): Interval[] {
  return [
    { start: interval.start, end: Math.min(interval.end, removed.start) },
    { start: Math.max(interval.start, removed.end), end: interval.end },
  ].filter(({ start, end }) => start < end);
}

export function subtractIntervals(
  intervals: Interval[],
  removedIntervals: Interval[],
): Interval[] {
  if (intervals.length === 0) {
    return [];
  }
  let remainder = intervals;
  for (const removed of mergeIntervals(removedIntervals)) {
    remainder = remainder.flatMap(interval =>
      subtractInterval(interval, removed),
    );
  }
  return remainder;
}

/** Returns the union of the parts of `intervals` inside `bounds`. */
export function clipIntervals(
  intervals: Interval[],
  bounds: Interval,
): Interval[] {
  return mergeIntervals(
    intervals.map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    })),
  );
}
