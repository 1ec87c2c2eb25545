import type { Dayjs } from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { RADII } from '../../../constants/theme.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { HOURS_OF_DAY } from '../../../utils/plan-ahead.utils';
import { formatDate } from '../../../utils/time.utils';

const CELL_INSET = 2;

interface HourGridProps {
  label: string;
  selectedTime: Dayjs;
  enabledHours: number[];
  onSelect(time: Dayjs): void;
}

export function HourGrid({
  label,
  selectedTime,
  enabledHours,
  onSelect,
}: HourGridProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {HOURS_OF_DAY.map(hour => {
        const time = selectedTime.hour(hour);
        const timeText = formatDate(time, 'time');
        const isSelected = hour === selectedTime.hour();
        return (
          <Touchable
            key={hour}
            label={timeText}
            role="radio"
            aria-checked={isSelected}
            disabled={!enabledHours.includes(hour)}
            onPress={() => onSelect(time)}
            style={[styles.target, isLargeText && styles.wideTarget]}
          >
            <View style={[styles.cell, isSelected && styles.selectedCell]}>
              <AppText
                variant="caption"
                color={isSelected ? 'onAccent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {timeText}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
  // Six columns make one row each of night, morning, afternoon and evening.
  target: { flexGrow: 1, flexBasis: '16%', padding: CELL_INSET },
  wideTarget: { flexBasis: '33%' },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedCell: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
