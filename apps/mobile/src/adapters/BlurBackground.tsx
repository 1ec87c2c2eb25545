import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../contexts/ThemeContext';

export function BlurBackground(): ReactElement {
  const { colorScheme, colors } = useAppTheme();
  return (
    <BlurView
      style={StyleSheet.absoluteFill}
      blurType={colorScheme === 'dark' ? 'dark' : 'xlight'}
      reducedTransparencyFallbackColor={colors.background}
    />
  );
}
