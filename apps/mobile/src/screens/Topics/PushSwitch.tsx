import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/SwitchRow';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme.constants';
import { useDependencies } from '../../contexts/DependenciesContext';

interface PushSwitchProps {
  isOn: boolean;
  isDenied: boolean;
  isOnOtherPhone: boolean;
  onChange(isOn: boolean): void;
}

export function PushSwitch({
  isOn,
  isDenied,
  isOnOtherPhone,
  onChange,
}: PushSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { permissions, pushGateway } = useDependencies();

  if (!pushGateway) {
    return (
      <Banner
        icon={faBellSlash}
        tone="accent"
        message={t('topics.weekly.pushUnavailable')}
        style={styles.unavailableBanner}
      />
    );
  }
  return (
    <View>
      <SwitchRow
        label={t('topics.weekly.push')}
        description={
          isOnOtherPhone && !isOn
            ? t('topics.weekly.pushOnOtherPhone')
            : undefined
        }
        isOn={isOn}
        onChange={onChange}
      />
      {isDenied && (
        <>
          <Banner
            icon={faBellSlash}
            tone="warning"
            message={t('topics.weekly.pushDenied')}
          />
          <TextButton
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unavailableBanner: { marginVertical: SPACING.sm },
});
