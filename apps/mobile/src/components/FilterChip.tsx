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
  /** Shares the free width of a wrapping row with the other chips. */
  isStretched?: boolean;
}

export function FilterChip({
  label,
  onPress,
  onLayout,
  role = 'button',
  isSelected = false,
  icon,
  iconColor = 'textMuted',
  isStretched = false,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.chip,
          isStretched && styles.stretchedChip,
          isSelected && styles.selectedChip,
        ]}
      >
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
  stretchedTarget: { flexGrow: 1 },
  stretchedChip: { paddingHorizontal: SPACING.sm },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
