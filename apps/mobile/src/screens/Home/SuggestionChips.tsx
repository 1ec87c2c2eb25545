import type { PlaceCategoryId } from '@cityvane/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { PLACE_CATEGORY_STYLES } from '../../constants/place-category.constants';
import { RADII, SPACING } from '../../constants/theme.constants';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface SuggestionChipsProps {
  categoryIds: PlaceCategoryId[];
  onPress(categoryId: PlaceCategoryId): void;
}

export function SuggestionChips({
  categoryIds,
  onPress,
}: SuggestionChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {categoryIds.map(id => {
        const { icon, tone } = PLACE_CATEGORY_STYLES[id];
        const label = t(`places.categories.${id}`);
        return (
          <Touchable
            key={id}
            testID="suggestion"
            label={label}
            onPress={() => onPress(id)}
            style={[styles.chip, isLargeText && styles.wideChip]}
          >
            <View
              style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
            >
              <Icon icon={icon} size={26} color={tone} />
            </View>
            <View style={styles.labelBox}>
              <AppText
                variant="badge"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  chip: { width: '25%', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  wideChip: { width: '50%' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 64,
    borderRadius: RADII.chip,
  },
  // On a 320-point screen, "Entertainment" is wider than its tile.
  labelBox: { marginHorizontal: -SPACING.md },
  label: { textAlign: 'center' },
});
