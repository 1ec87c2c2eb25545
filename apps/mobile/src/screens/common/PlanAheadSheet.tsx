import type { LocationInfo } from '@cityvane/shared';
import dayjs, { type Dayjs } from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ChipSelector } from '../../components/ChipSelector';
import { SPACING } from '../../constants/theme.constants';
import { useCurrentTime } from '../../contexts/CurrentTimeContext';
import { useReferenceTime } from '../../hooks/useReferenceTime';
import { updateSearch } from '../../store/search.slice';
import { useAppDispatch } from '../../store/store.hooks';
import {
  createPlannedTime,
  findPlannableTime,
  formatRelativeDay,
  listPlannableDays,
  listPlannableHours,
} from '../../utils/plan-ahead.utils';
import { formatDate, toLocationTime } from '../../utils/time.utils';
import { HourGrid } from './PlanAhead/HourGrid';

interface PlanAheadSheetProps {
  location: LocationInfo;
  /** Called after the closing animation. The sheet opens when it is mounted. */
  onHidden(): void;
}

export function PlanAheadSheet({
  location,
  onHidden,
}: PlanAheadSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTime = useCurrentTime();
  const referenceTime = useReferenceTime();
  const [isVisible, setVisible] = useState(true);
  const [draftTime, setDraftTime] = useState<Dayjs | null>(null);

  const localCurrentTime = toLocationTime(currentTime, location);
  const days = listPlannableDays(location, currentTime);
  const selectedTime = findPlannableTime(
    draftTime ?? toLocationTime(referenceTime ?? currentTime, location),
    location,
    currentTime,
  );
  const hoursLabel = location.cityName
    ? t('planAhead.cityTime', { city: location.cityName })
    : t('planAhead.localTime');

  function confirmTime(): void {
    dispatch(updateSearch(createPlannedTime(selectedTime, location)));
    setVisible(false);
  }

  return (
    <BottomSheet
      title={t('planAhead.title')}
      isVisible={isVisible}
      onClose={() => setVisible(false)}
      onHidden={onHidden}
      footer={
        <AppButton
          label={t('planAhead.confirm', {
            time: formatDate(selectedTime, 'weekdayDateTime'),
          })}
          onPress={confirmTime}
        />
      }
    >
      <AppText color="textMuted">{t('planAhead.description')}</AppText>
      <View style={styles.days}>
        <ChipSelector
          options={days.map(day => ({
            value: day.valueOf(),
            label: formatRelativeDay(day, localCurrentTime),
          }))}
          selectedValue={selectedTime.startOf('day').valueOf()}
          onSelect={dayMs =>
            setDraftTime(dayjs.utc(dayMs).hour(selectedTime.hour()))
          }
        />
      </View>
      <View style={styles.hours}>
        <AppText variant="label" role="heading">
          {hoursLabel}
        </AppText>
        <HourGrid
          label={hoursLabel}
          selectedTime={selectedTime}
          enabledHours={listPlannableHours(selectedTime, location, currentTime)}
          onSelect={setDraftTime}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -SPACING.gutter, marginVertical: -SPACING.xs },
  hours: { gap: SPACING.sm },
});
