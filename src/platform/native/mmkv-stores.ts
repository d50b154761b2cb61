import {
  createMMKV,
  deleteMMKV,
  existsMMKV,
  type MMKV,
} from 'react-native-mmkv';
import type { EncryptedStore, OpenStore } from '../field-kit';
import { privateFolder } from './files';

const STORE_ID = 'visits';
const KEY_LENGTH = 32;

const asStore = (mmkv: MMKV): OpenStore => ({
  getItem: async key => mmkv.getString(key) ?? null,
  setItem: async (key, value) => mmkv.set(key, value),
  removeItem: async key => void mmkv.remove(key),
  keys: async () => mmkv.getAllKeys(),
});

// Without this, MMKV discards a whole store when it finds it damaged.
const recoveryStrategy = 'recover-on-error';

export const openPreferences = (): OpenStore =>
  asStore(createMMKV({ id: 'preferences', recoveryStrategy }));

export const encryptedStore: EncryptedStore = {
  exists: async () => existsMMKV(STORE_ID),
  erase: async () => void deleteMMKV(STORE_ID),

  async open(encryptionKey) {
    // MMKV takes an empty key to mean no encryption.
    if (encryptionKey.length !== KEY_LENGTH) {
      throw new Error(`The store's key must have ${KEY_LENGTH} characters`);
    }
    await privateFolder('mmkv');
    const mmkv = createMMKV({
      id: STORE_ID,
      encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy,
    });
    if (!mmkv.isEncrypted) {
      throw new Error('The store opened without encryption');
    }
    return asStore(mmkv);
  },
};
