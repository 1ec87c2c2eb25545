import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import { RADII } from '../constants/theme.constants';
import { useAppTheme } from '../contexts/ThemeContext';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = RADII.input,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius,
        backgroundColor: colors.divider,
        opacity: 0.6,
      }}
    />
  );
}

/** Groups blocks into one element that a screen reader announces as loading. */
export function Skeleton(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...viewProps}
    />
  );
}
