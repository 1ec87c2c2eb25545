import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Tone } from '../constants/theme.constants';
import { useAppTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconDefinition;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={11} color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.input,
  },
  label: { flexShrink: 1 },
});
