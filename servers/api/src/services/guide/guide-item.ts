import type { GuideItem } from '@cityvane/shared';

export const MAX_SECTION_ITEM_COUNT = 6;

export function createGuideItem(
  fields: Partial<GuideItem> & { text: string },
): GuideItem {
  return { title: null, url: null, eventId: null, ...fields };
}
