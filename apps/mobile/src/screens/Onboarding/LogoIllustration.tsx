import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { PLACE_CATEGORY_STYLES } from '../../constants/place-category.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';

/** The height that the screen's texts, footer and system bars need. The illustration gets the rest. */
const RESERVED_HEIGHT = 500;
const MIN_SIZE = 104;
const MAX_SIZE = 260;

const TILES = [
  { id: 'cafe', position: { top: '8%', left: '-2%' }, rotate: '-10deg' },
  { id: 'park', position: { top: '0%', right: '4%' }, rotate: '8deg' },
  { id: 'museum', position: { bottom: '0%', left: '4%' }, rotate: '7deg' },
  {
    id: 'restaurant',
    position: { bottom: '8%', right: '-2%' },
    rotate: '-8deg',
  },
] as const;

export function LogoIllustration(): ReactElement {
  const styles = useStyles();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const size = Math.min(MAX_SIZE, Math.max(MIN_SIZE, freeHeight));
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.disc}>
        <Logo size={size * 0.42} />
      </View>
      {TILES.map(({ id, position, rotate }) => (
        <View
          key={id}
          style={[styles.tile, position, { transform: [{ rotate }] }]}
        >
          <IconTile {...PLACE_CATEGORY_STYLES[id]} size={size * 0.26} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAX_SIZE,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '64%',
    height: '64%',
    borderRadius: MAX_SIZE,
    backgroundColor: colors.accentTint,
  },
  tile: { position: 'absolute' },
}));
