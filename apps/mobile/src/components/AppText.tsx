import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '../constants/theme.constants';
import { useAppTheme } from '../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
