import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { MIN_HEIGHTS, SPACING } from '../constants/theme.constants';
import { useAppTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, because the platform's switch is smaller than 48 points. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="rowTitle">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={colors.onScrim}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_HEIGHTS.settingsRow,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
