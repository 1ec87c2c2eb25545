import type { Clock } from '@cityvane/shared';

export interface SettableClock extends Clock {
  /** The clock keeps running from `time`. */
  setCurrentTime(time: Date): void;
}

export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
