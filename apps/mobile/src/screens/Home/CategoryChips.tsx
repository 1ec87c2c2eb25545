import type { PlaceCategoryId } from '@cityvane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { SPACING } from '../../constants/theme.constants';
import { listCategoryOptions } from '../../utils/place-category.utils';

interface CategoryChipsProps {
  excludedIds: PlaceCategoryId[];
  onPress(categoryId: PlaceCategoryId | null): void;
}

export function CategoryChips({
  excludedIds,
  onPress,
}: CategoryChipsProps): ReactElement {
  const options = listCategoryOptions().filter(
    ({ value }) => value === null || !excludedIds.includes(value),
  );
  return (
    <View style={styles.chips}>
      {options.map(({ value, ...chipProps }) => (
        <FilterChip
          key={chipProps.label}
          {...chipProps}
          isStretched
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
