import type { PlaceCategoryId } from '@cityvane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { listCategoryOptions } from '../../utils/place-category.utils';

interface CategoryChipsProps {
  onPress(categoryId: PlaceCategoryId | null): void;
}

/** The chips have no icons, which would add a row above the nearest places. */
export function CategoryChips({ onPress }: CategoryChipsProps): ReactElement {
  return (
    <View testID="categories" style={styles.chips}>
      {listCategoryOptions().map(({ value, label }) => (
        <FilterChip
          key={label}
          isCompact
          label={label}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the part of a touch target that lies outside its chip.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -6,
  },
});
