import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { MAX_ZOOM, MIN_ZOOM } from './viewport.utils';

interface ZoomButtonsProps {
  zoom: number;
  onScale(factor: number): void;
}

export function ZoomButtons({ zoom, onScale }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconButton
        icon={faPlus}
        label={t('map.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onScale(2)}
      />
      <View style={styles.divider} />
      <IconButton
        icon={faMinus}
        label={t('map.zoomOut')}
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onScale(0.5)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: 0, borderRadius: RADII.button },
  divider: { height: 1, backgroundColor: colors.divider },
}));
