import { Appearance, Linking, Share } from 'react-native';
import type { CalendarEntry, SystemActions } from '../types/dependency.types';
import NativeCalendarEditor, {
  type EventDraft,
} from './specs/NativeCalendarEditor';

const NOON_HOUR = 12;

/** Returns noon in the phone's timezone, `dayOffset` days after the UTC date of `date`. */
function getLocalNoonMs(date: Date, dayOffset: number): number {
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate() + dayOffset,
    NOON_HOUR,
  ).getTime();
}

/** The editors read all-day dates in the phone's timezone, and include the end date. */
function toEventDraft({
  startsAt,
  endsAt,
  ...entry
}: CalendarEntry): EventDraft {
  return {
    ...entry,
    startsAtMs: entry.isAllDay
      ? getLocalNoonMs(startsAt, 0)
      : startsAt.getTime(),
    endsAtMs: entry.isAllDay ? getLocalNoonMs(endsAt, -1) : endsAt.getTime(),
  };
}

export const systemActions: SystemActions = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  async shareText({ title, message }) {
    // iOS ignores `title`, and takes a mail's subject from the options.
    await Share.share({ title, message }, { subject: title });
  },

  async addCalendarEntry(entry) {
    await NativeCalendarEditor.openEditor(toEventDraft(entry));
  },

  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },
};
