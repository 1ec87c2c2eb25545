import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';

/** For platforms without a blur view: unblurred text shows through any translucency. */
export function OpaqueBackground(): ReactElement {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

const useStyles = createThemedStyles(colors => ({
  background: { backgroundColor: colors.background },
}));
