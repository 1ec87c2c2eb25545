import { MINUTE_MS, SECOND_MS } from '@cityvane/shared';

export const STALE_TIMES = {
  /** Open states and the subscription. */
  short: 30 * SECOND_MS,
  /** Weather and events. */
  medium: 5 * MINUTE_MS,
  /** Cities and their timezones. */
  long: 30 * MINUTE_MS,
};
