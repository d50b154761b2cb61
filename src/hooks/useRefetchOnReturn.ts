import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab stays mounted when it is left, so coming back would not ask the server by itself. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
}
