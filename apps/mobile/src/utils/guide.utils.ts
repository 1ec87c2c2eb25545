import type { GuideSection } from '@cityvane/shared';
import { hasEventEnded } from './event-time.utils';

/** A cached guide can be weeks old. A section without remaining items is omitted too. */
export function omitEndedEvents(
  sections: GuideSection[],
  time: Date,
): GuideSection[] {
  return sections
    .map(section =>
      section.key === 'events'
        ? {
            ...section,
            items: section.items.filter(
              ({ eventTimes }) =>
                !eventTimes || !hasEventEnded(eventTimes, time),
            ),
          }
        : section,
    )
    .filter(section => section.items.length > 0);
}
