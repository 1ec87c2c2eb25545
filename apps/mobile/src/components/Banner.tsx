import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Tone } from '../constants/theme.constants';
import { useAppTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface BannerProps {
  icon: IconDefinition;
  tone: Tone;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  tone,
  message,
  style,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon icon={icon} size={14} color={tone} />
      <AppText color={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  message: { flex: 1 },
});
