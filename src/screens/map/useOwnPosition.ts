import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  selectFix,
  selectLocationBlocker,
  useAppSelector,
  useRuntime,
} from '../../redux';

/** Where the user is, while the screen shows. Null on the desk, which has no GPS. */
export function useOwnPosition() {
  const watch = useRuntime().field?.position;
  const fix = useAppSelector(selectFix);
  const blocker = useAppSelector(selectLocationBlocker);
  const [wanted, setWanted] = useState(false);

  useFocusEffect(
    useCallback(() => {
      setWanted(false);
      return watch?.follow();
    }, [watch]),
  );

  if (!watch) return null;
  const obstacle = blocker ? 'blocked' : 'locating';
  return {
    fix,
    /** Why there is no position, once the user has asked for it. */
    obstacle: wanted && !fix ? obstacle : null,
    ask: () => void watch.askPermission().then(() => setWanted(true)),
    openSettings: watch.openSettings,
  } as const;
}
