import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from './viewport.utils';

interface GestureLayerProps extends PropsWithChildren {
  onPan(offset: Point): void;
  onPinch(factor: number, focalPoint: Point): void;
  onTap(point: Point): void;
}

export function GestureLayer({
  onPan,
  onPinch,
  onTap,
  children,
}: GestureLayerProps): ReactElement {
  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onUpdate: event => onPan({ x: event.changeX, y: event.changeY }),
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: event =>
      onPinch(event.scaleChange, { x: event.focalX, y: event.focalY }),
  });
  const tap = useTapGesture({
    testID: 'map-tap',
    onActivate: ({ x, y }) => onTap({ x, y }),
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    tap,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.target}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Keeps react-native-svg from hit-testing the outlines on every touch.
  target: { pointerEvents: 'box-only' },
});
