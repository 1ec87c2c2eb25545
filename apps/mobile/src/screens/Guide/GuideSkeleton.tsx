import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { MIN_HEIGHTS, RADII, SPACING } from '../../constants/theme.constants';
import { SECTION_ICON_SIZE } from './GuideSectionCard';

const CHIP_WIDTHS = ['26%', '38%', '28%'] as const;
const LAST_LINE_WIDTHS = ['60%', '85%', '40%', '70%'] as const;
const LINE_HEIGHT = 14;

export function GuideSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.column}>
      <View style={styles.row}>
        {CHIP_WIDTHS.map(width => (
          <SkeletonBlock
            key={width}
            width={width}
            height={MIN_HEIGHTS.chip}
            borderRadius={RADII.chip}
          />
        ))}
      </View>
      <Card style={styles.card}>
        <View style={styles.row}>
          <SkeletonBlock
            width={SECTION_ICON_SIZE}
            height={SECTION_ICON_SIZE}
            borderRadius={RADII.image}
          />
          <SkeletonBlock width="45%" height={20} />
        </View>
        {LAST_LINE_WIDTHS.map(width => (
          <View key={width} style={styles.paragraph}>
            <SkeletonBlock height={LINE_HEIGHT} />
            <SkeletonBlock height={LINE_HEIGHT} />
            <SkeletonBlock width={width} height={LINE_HEIGHT} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.gutter },
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  paragraph: { gap: SPACING.sm },
});
