import { readFile } from 'node:fs/promises';
import type { EventSourceEntry } from '../../types/city.types';
import type { EventFeed, TimeRange } from '../../types/event.types';
import type { ImportContext } from '../../types/import.types';
import { parseCsvEvents } from './event-csv.parser';
import { parseICalendar, unfoldBytes } from './icalendar.parser';
import { parseJsonLdEvents } from './json-ld.parser';

const EVENT_FORMATS = ['ics', 'jsonld', 'csv'] as const;

/** Feed URLs often lack an extension, so the content decides. */
function detectFormat(text: string): (typeof EVENT_FORMATS)[number] {
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) {
    return 'ics';
  }
  return /^\s*(\{|\[\s*[{\]])/.test(text) ? 'jsonld' : 'csv';
}

/** Reads an event source in any of EVENT_FORMATS, and expands its recurrences over `range`. */
export async function parseEventFeed(
  {
    filePath,
    entry,
    city,
    readText,
    decodeText,
  }: ImportContext<EventSourceEntry>,
  range: TimeRange,
): Promise<EventFeed> {
  const unfoldedText = decodeText(unfoldBytes(await readFile(filePath)));
  if (unfoldedText.trim() === '') {
    throw new Error('the feed is empty');
  }
  if (unfoldedText.trimStart().startsWith('<')) {
    throw new Error('the source is an HTML or XML page, not an event feed');
  }
  switch (entry.format ?? detectFormat(unfoldedText)) {
    case 'ics':
      return parseICalendar(unfoldedText, city.timezone, range);
    case 'jsonld':
      return parseJsonLdEvents(await readText(), city.timezone, range);
    case 'csv':
      return parseCsvEvents(await readText(), city.timezone);
    default:
      throw new Error(`format must be one of: ${EVENT_FORMATS.join(', ')}`);
  }
}
