import { randomUUID } from 'node:crypto';
import { VIENNA_CENTER } from './row-builders';
import { insertRow } from './test-database';

/** Inserts a listed event. `columns` must have `starts_at`. */
export function insertEvent(database, columns) {
  return insertRow(database, 'events', {
    id: randomUUID(),
    city_key: 'vienna',
    title: 'Harbour Ball',
    category_id: 'music',
    venue_name: 'Quay Hall',
    ...VIENNA_CENTER,
    is_location_exact: true,
    is_all_day: false,
    source_name: 'City Calendar',
    source_url: 'https://calendar.example',
    ...columns,
  });
}
