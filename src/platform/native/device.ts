import JailMonkey from 'jail-monkey';
import { AppState } from 'react-native';
import { getUniqueId, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { Device, Signal } from '../platform';

export const device: Device = {
  appVersion: getVersion(),
  id: getUniqueId,
  languages: () => getLocales().map(locale => locale.languageTag),
  isRooted() {
    try {
      return JailMonkey.isJailBroken();
    } catch {
      return false;
    }
  },
};

export const foreground: Signal = {
  get: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
