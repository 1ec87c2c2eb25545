import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useRadiusText } from '../../hooks/useRadiusText';
import { useSearchPoint } from '../../hooks/useSearchPoint';
import { useAppSelector } from '../../store/store.hooks';

/** The native header does not limit a custom title's width. */
const BACK_BUTTON_WIDTH = 64;

/** The native header has a fixed height. */
const TEXT_PROPS = { numberOfLines: 1, allowFontScaling: false };

export function PlaceListTitle(): ReactElement {
  const { t } = useTranslation();
  const maxWidth = useWindowDimensions().width - 2 * BACK_BUTTON_WIDTH;
  const category = useAppSelector(state => state.search.category);
  const name = useSearchPoint()?.label;
  const radius = useRadiusText();
  return (
    <View accessible role="heading" style={[styles.title, { maxWidth }]}>
      <AppText variant="heading" {...TEXT_PROPS}>
        {t(`places.categories.${category ?? 'all'}`)}
      </AppText>
      <AppText variant="caption" color="textMuted" {...TEXT_PROPS}>
        {name
          ? t('places.list.aroundPoint', { radius, name })
          : t('places.list.aroundDevice', { radius })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ title: { alignItems: 'center' } });
