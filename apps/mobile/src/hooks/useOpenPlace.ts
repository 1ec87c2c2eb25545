import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRequirePremium } from './useRequirePremium';

/** The returned function opens a place's page, through the Paywall for a free user. */
export function useOpenPlace(): (placeId: string) => void {
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  return useCallback(
    placeId =>
      requirePremium('placeDetail', () =>
        navigation.navigate('PlaceDetail', { placeId }),
      ),
    [navigation, requirePremium],
  );
}
