import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../constants/theme.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({
  title,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  title: { marginBottom: SPACING.sm },
}));
