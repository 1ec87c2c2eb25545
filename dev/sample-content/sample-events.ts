import type { Dayjs } from 'dayjs';
import {
  createSampleUrl,
  readFixtureTable,
  type SampleCity,
} from './sample-city';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

interface EventRow {
  title: string;
  category: string;
  /** Days from today. In the `ics` feed, the code of the weekday on which the event repeats. */
  day: string;
  /** Empty for an all-day event. */
  startTime: string;
  durationHours: string;
  /** The importer locates the event if this is the name of a place. */
  venue: string;
  price: string;
  feed: 'jsonld' | 'ics' | 'csv';
  description: string;
}

export interface SampleEvent extends EventRow {
  /** Local ISO 8601 times. An all-day event has its first and last date. */
  startsAt: string;
  endsAt: string | undefined;
  currency: string;
  priceText: string;
  url: string;
}

function getStartDate({ day }: EventRow, today: Dayjs): Dayjs {
  const weekday = WEEKDAY_CODES.indexOf(day);
  return weekday === -1
    ? today.add(Number(day), 'day')
    : today.subtract(1, 'week').day(weekday);
}

function getEventTimes(
  row: EventRow,
  today: Dayjs,
): Pick<SampleEvent, 'startsAt' | 'endsAt'> {
  const [hour = 0, minute = 0] = row.startTime.split(':').map(Number);
  const start = getStartDate(row, today).hour(hour).minute(minute);
  const end = start.add(Number(row.durationHours), 'hour');
  if (!row.startTime) {
    return {
      startsAt: start.format('YYYY-MM-DD'),
      endsAt: end.subtract(1, 'day').format('YYYY-MM-DD'),
    };
  }
  return {
    startsAt: start.format('YYYY-MM-DDTHH:mm:ss'),
    endsAt: row.durationHours ? end.format('YYYY-MM-DDTHH:mm:ss') : undefined,
  };
}

export function listSampleEvents(
  city: SampleCity,
  feed: EventRow['feed'],
  today: Dayjs,
): SampleEvent[] {
  const { currency } = city;
  const priceFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    maximumFractionDigits: 0,
  });
  return readFixtureTable<EventRow>(city, 'events.csv')
    .filter(row => row.feed === feed)
    .map(row => ({
      ...row,
      ...getEventTimes(row, today),
      currency,
      priceText: row.price && priceFormat.format(Number(row.price)),
      url: createSampleUrl(city, row.title),
    }));
}
