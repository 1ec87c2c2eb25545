import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenEvent(): (eventId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    eventId => navigation.navigate('EventDetail', { eventId }),
    [navigation],
  );
}
