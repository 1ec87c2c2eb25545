import { EVENT_CATEGORY_IDS, type EventCategoryId } from '@cityvane/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipSelector } from '../../components/ChipSelector';
import { EVENT_CATEGORY_STYLES } from '../../constants/event-category.constants';

interface EventCategoryChipsProps {
  /** Null selects every category. */
  category: EventCategoryId | null;
  onSelect(category: EventCategoryId | null): void;
}

export function EventCategoryChips({
  category,
  onSelect,
}: EventCategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipSelector
      options={[
        { value: null, label: t('events.allCategories') },
        ...EVENT_CATEGORY_IDS.map(id => ({
          value: id,
          label: t(`events.categories.${id}`),
          icon: EVENT_CATEGORY_STYLES[id].icon,
          iconColor: EVENT_CATEGORY_STYLES[id].tone,
        })),
      ]}
      selectedValue={category}
      onSelect={onSelect}
    />
  );
}
