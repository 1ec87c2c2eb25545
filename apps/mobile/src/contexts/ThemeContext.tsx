import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import {
  COLOR_SCHEMES,
  type ColorScheme,
  type ThemeColors,
} from '../constants/theme.constants';
import { useAppSelector } from '../store/store.hooks';

const ThemeContext = createContext<ColorScheme>('light');

export function AppThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ThemeContext>
  );
}

export function useAppTheme(): {
  colorScheme: ColorScheme;
  colors: ThemeColors;
} {
  const colorScheme = useContext(ThemeContext);
  return { colorScheme, colors: COLOR_SCHEMES[colorScheme] };
}

/** Builds the styles once per colour scheme, and returns a hook that selects the current ones. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: ThemeColors) => Styles): () => Styles {
  const styles = {
    light: StyleSheet.create(createStyles(COLOR_SCHEMES.light)),
    dark: StyleSheet.create(createStyles(COLOR_SCHEMES.dark)),
  };
  return function useStyles() {
    return styles[useContext(ThemeContext)];
  };
}
