import type { PlaceCategoryId } from '@cityvane/shared';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { SPACING } from '../../constants/theme.constants';
import { listCategoryOptions } from '../../utils/place-category.utils';

interface CategoryChipsProps {
  excludedIds: PlaceCategoryId[];
  onPress(categoryId: PlaceCategoryId | null): void;
}

/** Two scrolling rows: wrapped, the chips take five and push the nearest places off the screen. */
export function CategoryChips({
  excludedIds,
  onPress,
}: CategoryChipsProps): ReactElement {
  const chips = listCategoryOptions()
    .filter(({ value }) => value === null || !excludedIds.includes(value))
    .map(({ value, ...chipProps }) => (
      <FilterChip
        key={chipProps.label}
        {...chipProps}
        onPress={() => onPress(value)}
      />
    ));
  const firstRowLength = Math.ceil(chips.length / 2);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View style={styles.rows}>
        <View style={styles.row}>{chips.slice(0, firstRowLength)}</View>
        <View style={styles.row}>{chips.slice(firstRowLength)}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -SPACING.xs,
  },
  rows: { paddingHorizontal: SPACING.gutter },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
