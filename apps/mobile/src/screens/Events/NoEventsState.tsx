import type { EventCategoryId, EventWindow } from '@cityvane/shared';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import {
  findLongerWindow,
  formatWindowName,
  type WindowTimes,
} from '../../utils/event-list.utils';

interface NoEventsStateProps {
  cityName: string;
  window: EventWindow;
  category: EventCategoryId | null;
  times: WindowTimes;
  onSelectWindow(window: EventWindow): void;
  onClearCategory(): void;
}

export function NoEventsState({
  cityName,
  window,
  category,
  times,
  onSelectWindow,
  onClearCategory,
}: NoEventsStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const longerWindow = findLongerWindow(window, times.windowStart);
  const message = category
    ? t('events.empty.categoryMessage', {
        city: cityName,
        category: t(`events.categories.${category}`),
      })
    : t('events.empty.message', { city: cityName });

  return (
    <EmptyState
      icon={faCalendarDays}
      title={t('events.empty.title', {
        window: formatWindowName(window, times).toLowerCase(),
      })}
      message={message}
    >
      {longerWindow && (
        <AppButton
          label={t('events.empty.showWindow', {
            window: formatWindowName(longerWindow, times).toLowerCase(),
          })}
          onPress={() => onSelectWindow(longerWindow)}
        />
      )}
      {category && (
        <AppButton
          label={t('events.empty.showAllCategories')}
          variant={longerWindow ? 'tinted' : 'filled'}
          onPress={onClearCategory}
        />
      )}
      {!longerWindow && !category && (
        <AppButton
          label={t('events.empty.openTopics')}
          onPress={() => navigation.navigate('Topics')}
        />
      )}
    </EmptyState>
  );
}
