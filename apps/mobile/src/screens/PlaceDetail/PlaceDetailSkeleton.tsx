import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import {
  DETAIL_BANNER_HEIGHT,
  FULL_BLEED_STYLE,
} from '../../components/DetailBanner';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { MIN_HEIGHTS, RADII, SPACING } from '../../constants/theme.constants';

export function PlaceDetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.column}>
      <View style={FULL_BLEED_STYLE}>
        <SkeletonBlock height={DETAIL_BANNER_HEIGHT} borderRadius={0} />
      </View>
      <Card style={styles.column}>
        <SkeletonBlock width="70%" height={20} />
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width="55%" height={16} />
      </Card>
      <SkeletonBlock
        height={MIN_HEIGHTS.touchTarget}
        borderRadius={RADII.button}
      />
      <SkeletonBlock height={280} borderRadius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.gutter },
});
