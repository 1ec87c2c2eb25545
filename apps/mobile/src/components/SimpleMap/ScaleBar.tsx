import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/store.hooks';
import { formatDistance, METRES_PER_MILE } from '../../utils/unit.utils';
import { AppText } from '../AppText';

const MAX_WIDTH = 110;

interface ScaleBarProps {
  metresPerPoint: number;
}

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundScaleLength(length: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(length));
  return (
    magnitude * ([5, 2].find(multiple => multiple * magnitude <= length) ?? 1)
  );
}

export function ScaleBar({ metresPerPoint }: ScaleBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useAppSelector(state => state.settings.units);
  const metresPerUnit = units === 'imperial' ? METRES_PER_MILE : 1000;
  const lengthM =
    roundScaleLength((MAX_WIDTH * metresPerPoint) / metresPerUnit) *
    metresPerUnit;
  const distance = formatDistance(lengthM, units);

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance })}
      style={styles.scale}
    >
      <AppText variant="badge">{distance}</AppText>
      <View style={[styles.bar, { width: lengthM / metresPerPoint }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scale: { pointerEvents: 'none' },
  bar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textMuted,
  },
}));
