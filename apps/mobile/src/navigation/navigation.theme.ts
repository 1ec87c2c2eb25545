import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import {
  COLOR_SCHEMES,
  FONTS,
  TYPOGRAPHY,
  type ColorScheme,
} from '../constants/theme.constants';

// Each weight is its own font family. Another fontWeight makes Android use the system font.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
};

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const colors = COLOR_SCHEMES[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: TYPOGRAPHY.heading.fontSize },
};
