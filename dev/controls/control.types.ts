import type { CoveredCity, PushPayload } from '@cityvane/shared';
import type { Controls } from './control.schema';

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

/** A request from the app to the phone's system, which a browser cannot carry out. */
export interface SystemAction {
  name: 'openUrl' | 'shareText' | 'addCalendarEntry' | 'openSettings';
  detail: string;
}

/** What the stand-ins were set to and what they recorded. Lists are oldest first. */
export interface StandInState {
  controls: Controls;
  mails: SentMail[];
  notifications: PushPayload[];
  /** Notifications that the user opened and that the app has not yet received. */
  openedNotifications: PushPayload[];
  systemActions: SystemAction[];
}

export interface DevStatus extends StandInState {
  /** The dev clock's time minus the real time. */
  clockOffsetMs: number;
  cities: (CoveredCity & { timezone: string })[];
}
