import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';

export function AllEventsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      label={t('events.detail.seeEvents')}
      onPress={() =>
        navigation.navigate('Main', { screen: 'Events' }, { pop: true })
      }
    />
  );
}
