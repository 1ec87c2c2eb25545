import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../contexts/ThemeContext';

/** In a 100 by 100 view box, with the tip at the bottom centre. */
export const PIN_PATH =
  'M50 2C28.5 2 12 18.7 12 39.5C12 61.8 33.3 82.7 46.6 96.5A4.7 4.7 0 0 0 53.4 96.5C66.7 82.7 88 61.8 88 39.5C88 18.7 71.5 2 50 2Z';
const VANE_PATH =
  'M77.4 25.8L57.1 23.3L62.2 29.7L54.4 33.2A6.5 6.5 0 0 0 43.5 38.1L38.4 40.3L31 37.1L20 42L29 47.4L27 57.6L37.9 52.7L40.6 45.1L45.6 42.8A6.5 6.5 0 0 0 47.4 44L47.4 72A2.6 2.6 0 0 0 52.6 72L52.6 44A6.5 6.5 0 0 0 56.5 37.9L64.3 34.5L65.7 42.5Z';
const PIVOT_PATH = 'M47.6 38A2.4 2.4 0 0 0 52.4 38A2.4 2.4 0 0 0 47.6 38Z';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={PIN_PATH + VANE_PATH + PIVOT_PATH}
        fill={colors.accent}
        fillRule="evenodd"
      />
    </Svg>
  );
}
