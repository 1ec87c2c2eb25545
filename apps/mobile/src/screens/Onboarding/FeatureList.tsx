import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../constants/theme.constants';

const FEATURES = [
  { key: 'open', icon: faClock },
  { key: 'weather', icon: faCloudSun },
  { key: 'ranking', icon: faScaleBalanced },
] as const;

export function FeatureList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <Icon icon={icon} size={26} color="accent" />
          <View style={styles.texts}>
            <AppText variant="rowTitle">
              {t(`onboarding.features.${key}.title`)}
            </AppText>
            <AppText color="textMuted">
              {t(`onboarding.features.${key}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  texts: { flexShrink: 1 },
});
