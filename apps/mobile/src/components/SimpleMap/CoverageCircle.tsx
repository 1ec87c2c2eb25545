import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { ProjectedCity } from './city-layout.utils';

export function CoverageCircle({
  center,
  radius,
}: ProjectedCity): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Circle
        cx={center.x}
        cy={center.y}
        r={radius}
        fill={colors.success}
        fillOpacity={0.12}
        stroke={colors.success}
        strokeOpacity={0.6}
      />
      <Circle
        cx={center.x}
        cy={center.y}
        r={5}
        fill={colors.success}
        stroke={colors.card}
        strokeWidth={2}
      />
    </>
  );
}
