import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADII, SPACING, type Tone } from '../constants/theme.constants';
import { useAppTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface AppButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconDefinition;
  /** A badge after the label. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  accessory,
  isDisabled = false,
  isBusy = false,
  style,
}: AppButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColors = {
    filled: colors[tone],
    tinted: colors[`${tone}Tint`],
    plain: undefined,
  };
  const contentColor = variant === 'filled' ? 'onAccent' : tone;
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: backgroundColors[variant] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={contentColor} />}
      <AppText variant="rowTitle" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
