import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '../constants/theme.constants';
import { useAppTheme } from '../contexts/ThemeContext';
import { Icon, type IconDefinition } from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  tone: Tone;
  size: number;
}

const ICON_TO_TILE_RATIO = 0.43;

export function IconTile({ icon, tone, size }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * ICON_TO_TILE_RATIO)}
        color={tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.image,
  },
});
