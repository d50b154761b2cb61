import * as Keychain from 'react-native-keychain';
import type { KeyValueStore } from '../basics';

// iOS saves by deleting and then inserting, so each secret has a service of its own:
// rewriting the tokens never puts the storage key at risk.
const entry = (key: string) => ({ service: `com.doorproof.app.${key}` });

export const keystore: KeyValueStore = {
  async getItem(key) {
    const stored = await Keychain.getGenericPassword(entry(key));
    return stored ? stored.password : null;
  },

  async setItem(key, value) {
    const saved = await Keychain.setGenericPassword(key, value, {
      ...entry(key),
      // Readable while the phone is locked, so that visits sync from a pocket.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keystore did not store the value');
    }
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword(entry(key));
  },
};
