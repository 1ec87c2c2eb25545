import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { MIN_HEIGHTS, RADII, SPACING } from '../../constants/theme.constants';

export function HomeSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.column}>
      <SkeletonBlock height={96} borderRadius={RADII.card} />
      <SkeletonBlock width="40%" height={20} />
      <View style={styles.row}>
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBlock
            key={index}
            width="23%"
            height={56}
            borderRadius={RADII.chip}
          />
        ))}
      </View>
      <SkeletonBlock
        height={MIN_HEIGHTS.settingsRow}
        borderRadius={RADII.chip}
      />
      <View style={styles.row}>
        {Array.from({ length: 16 }, (_, index) => (
          <SkeletonBlock
            key={index}
            width="23%"
            height={MIN_HEIGHTS.chip}
            borderRadius={RADII.chip}
          />
        ))}
      </View>
      <SkeletonBlock height={320} borderRadius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
});
