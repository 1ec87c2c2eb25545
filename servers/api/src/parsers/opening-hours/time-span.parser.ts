import type {
  SunEvent,
  TimeOfDay,
  TimeSpan,
} from '../../types/opening-hours.types';

const SUN_EVENTS: SunEvent[] = ['dawn', 'sunrise', 'sunset', 'dusk'];
const SUN_EVENT = `(?:${SUN_EVENTS.join('|')})`;
const TIME = String.raw`(\d\d:\d\d|${SUN_EVENT}|\(${SUN_EVENT}[+-]\d\d:\d\d\))`;

/** Matches a span in standard spelling: `09:00-17:00`, `18:00+`, `08:00-(sunset-01:00)`. */
export const TIME_SPAN_PATTERN = new RegExp(
  String.raw`${TIME}(?:-${TIME}\+?|\+)`,
  'g',
);

// Whether a span passes midnight must not depend on the season: `19:00-sunset` is empty in
// winter, not 21 hours long. These fixed hours decide it in place of the real sun times.
const NOMINAL_START_HOURS = { dawn: 5, sunrise: 5, sunset: 17, dusk: 17 };
const NOMINAL_END_HOURS = { dawn: 10, sunrise: 10, sunset: 24, dusk: 24 };

function parseTimeOfDay(text: string): TimeOfDay {
  const [, sign, hours = 0, minutes = 0] = /(-?)(\d\d):(\d\d)/.exec(text) ?? [];
  return {
    sunEvent: SUN_EVENTS.find(sunEvent => text.includes(sunEvent)) ?? null,
    minutes: (sign ? -1 : 1) * (Number(hours) * 60 + Number(minutes)),
  };
}

function getNominalMinutes(
  { sunEvent, minutes }: TimeOfDay,
  nominalHours: Record<SunEvent, number>,
): number {
  return sunEvent ? nominalHours[sunEvent] * 60 + minutes : minutes;
}

/** Returns every time span in the text of a rule. */
export function parseTimeSpans(ruleText: string): TimeSpan[] {
  return [...ruleText.matchAll(TIME_SPAN_PATTERN)].map(
    ([spanText, startText = '', endText]) => {
      const start = parseTimeOfDay(startText);
      if (endText === undefined) {
        return { start, end: start, endsNextDay: false, hasOpenEnd: true };
      }
      const end = parseTimeOfDay(endText);
      return {
        start,
        end,
        endsNextDay:
          getNominalMinutes(end, NOMINAL_END_HOURS) <=
          getNominalMinutes(start, NOMINAL_START_HOURS),
        hasOpenEnd: spanText.endsWith('+'),
      };
    },
  );
}
