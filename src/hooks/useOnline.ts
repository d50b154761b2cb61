import { useSyncExternalStore } from 'react';
import { usePlatform } from './usePlatform';

export function useOnline(): boolean {
  const { online } = usePlatform();
  return useSyncExternalStore(online.subscribe, online.get);
}
