import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';

export function TranslucentBackground(): ReactElement {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

const useStyles = createThemedStyles(colors => ({
  // Nearly opaque, because unblurred text underneath would compete with the labels.
  background: { backgroundColor: colors.background, opacity: 0.96 },
}));
