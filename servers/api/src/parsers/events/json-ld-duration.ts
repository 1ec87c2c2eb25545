import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration.js';
import { createOffsetConverter, type ZonedTime } from './event-time';

dayjs.extend(durationPlugin);

/**
 * Returns the end of an event that lasts for the ISO 8601 duration `text`; for a `start` without a
 * time, that is the last day. Returns null if `text` is not a positive duration.
 */
export function findDurationEnd(
  text: string,
  start: ZonedTime,
): ZonedTime | null {
  // dayjs has no getter for the parsed weeks, so they become days.
  const duration = dayjs.duration(
    text.replace(/^P(\d+)W$/, (_, weeks: string) => `P${Number(weeks) * 7}D`),
  );
  const isPositive = text.startsWith('P') && duration.asMilliseconds() > 0;
  if (!isPositive) {
    return null;
  }
  // Days and longer units follow the local calendar. Shorter units are elapsed time.
  const localTime = start.localTime
    .add(duration.years(), 'year')
    .add(duration.months(), 'month')
    .add(duration.days(), 'day');
  if (start.isDate) {
    return localTime.isAfter(start.localTime)
      ? { ...start, localTime: localTime.subtract(1, 'day') }
      : null;
  }
  return {
    localTime: dayjs
      .utc(start.convertToInstant(localTime))
      .add(duration.hours(), 'hour')
      .add(duration.minutes(), 'minute')
      .add(duration.seconds(), 'second'),
    isDate: false,
    convertToInstant: createOffsetConverter(0),
  };
}
