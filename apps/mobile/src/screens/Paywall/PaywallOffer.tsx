import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAX_TITLE_SCALE } from '../../components/TabScreen';
import { SPACING } from '../../constants/theme.constants';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PremiumFeature } from '../../contexts/PaywallContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { TierComparison } from './TierComparison';

interface PaywallOfferProps extends PropsWithChildren {
  feature: PremiumFeature;
}

/** The children are the plans. A short screen shows them first, so that they need no scrolling. */
export function PaywallOffer({
  feature,
  children,
}: PaywallOfferProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <View style={styles.introduction}>
        <AppText
          variant={isShortScreen ? 'title' : 'screenTitle'}
          color="premium"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {t(`paywall.features.${feature}.headline`)}
        </AppText>
        <AppText
          variant={isShortScreen ? 'body' : 'paragraph'}
          color="textMuted"
        >
          {t(`paywall.features.${feature}.description`)}
        </AppText>
      </View>
      {isShortScreen && children}
      <TierComparison />
      {!isShortScreen && children}
      {billing && (
        <AppText variant="caption" color="textMuted">
          {t('paywall.terms')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
});
