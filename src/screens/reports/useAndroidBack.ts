import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back a step to take within a tab, which it would otherwise leave. */
export function useAndroidBack(stepBack: (() => void) | undefined): void {
  // A browser has its history instead, and react-native-web logs an error for a listener.
  const listening =
    useIsFocused() && stepBack !== undefined && Platform.OS !== 'web';
  const onPress = useEffectEvent(() => {
    stepBack?.();
    return true;
  });

  useEffect(() => {
    if (!listening) {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () =>
      onPress(),
    );
    return () => listener.remove();
  }, [listening]);
}
