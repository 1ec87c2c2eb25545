import type { Dayjs } from 'dayjs';
import type { EventWindow } from '../schemas/event.schema';

/** Returns the start of the window's last local date. A week ends with Sunday, whose index is 0. */
export function getLastWindowDate(
  window: EventWindow,
  localStart: Dayjs,
): Dayjs {
  const remainingDayCounts = {
    today: 0,
    week: (7 - localStart.day()) % 7,
    month: localStart.daysInMonth() - localStart.date(),
  };
  return localStart.startOf('day').add(remainingDayCounts[window], 'day');
}
