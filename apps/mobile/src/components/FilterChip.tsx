import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  MIN_HEIGHTS,
  RADII,
  SPACING,
  type ColorName,
} from '../constants/theme.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress(): void;
  /** "radio" is one of a group, "checkbox" toggles, and "button" has no state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconDefinition;
  iconColor?: ColorName;
}

export function FilterChip({
  label,
  onPress,
  onLayout,
  role = 'button',
  isSelected = false,
  icon,
  iconColor = 'textMuted',
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && (
          <Icon
            icon={icon}
            size={14}
            color={isSelected ? 'onAccent' : iconColor}
          />
        )}
        <AppText
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_HEIGHTS.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
