import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/AppButton';

export function ChooseOnMapButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      label={t('home.location.chooseOnMap')}
      icon={faMapLocationDot}
      variant="tinted"
      onPress={() => navigation.navigate('MapPicker')}
    />
  );
}
