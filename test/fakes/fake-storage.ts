import { MB } from '@doorproof/domain';
import type {
  EncryptedStore,
  EvidenceFolder,
  LooseFile,
  OpenStore,
} from '../../src/platform';
import type { Life } from './app-life';

type Part = 'keystore' | 'preferences' | 'store' | 'folder';

/** What a phone keeps between runs of the app, and the ways in which that fails. */
export function createFakeStorage() {
  const storage = {
    keystore: new Map<string, string>(),
    preferences: new Map<string, string>(),
    /** The device encrypts these itself, with `storeKey`. */
    store: new Map<string, string>(),
    storeKey: null as string | null,
    folder: new Map<string, Buffer>(),
    /** Plaintext from the camera and the pickers. */
    loose: new Set<Uint8Array>(),

    freeBytes: 8_000 * MB,
    full: false,
    /** How many of the coming reads of each part fail. */
    failReads: { keystore: 0, preferences: 0, store: 0, folder: 0 },
    /** Runs before each write or removal. It may throw, or kill the app. */
    beforeWrite: (_part: Part, _bytes: number) => {},
    largestRead: 0,
  };

  function looseFile(bytes: Uint8Array): LooseFile {
    storage.loose.add(bytes);
    return {
      sizeBytes: bytes.length,
      read: async (from, length) => bytes.subarray(from, from + length),
      discard: async () => void storage.loose.delete(bytes),
    };
  }

  function mount(life: Life) {
    const read = <Value>(part: Part, work: () => Value) =>
      life.ask(() => {
        if (storage.failReads[part] > 0) {
          storage.failReads[part] -= 1;
          throw new Error(`The ${part} can't be read`);
        }
        return work();
      });

    const write = (part: Part, bytes: number, work: () => unknown) =>
      life.ask(async () => {
        if (storage.full && bytes > 0) {
          throw new Error('No space left on device');
        }
        storage.beforeWrite(part, bytes);
        await life.ask(work);
      });

    const keyValues = (part: Exclude<Part, 'folder'>): OpenStore => ({
      keys: () => read(part, () => [...storage[part].keys()]),
      getItem: key => read(part, () => storage[part].get(key) ?? null),
      setItem: (key, text) =>
        write(part, text.length, () => storage[part].set(key, text)),
      removeItem: key => write(part, 0, () => storage[part].delete(key)),
    });

    const store: EncryptedStore = {
      exists: () => life.ask(() => storage.storeKey !== null),
      open: key =>
        life.ask(() => {
          // As on a phone, a wrong key finds nothing and ruins what was there.
          if (key !== storage.storeKey) {
            storage.store.clear();
            storage.storeKey = key;
          }
          return keyValues('store');
        }),
      erase: () =>
        write('store', 0, () => {
          storage.store.clear();
          storage.storeKey = null;
        }),
    };

    const folder: EvidenceFolder = {
      append: (name, bytes) =>
        write('folder', bytes.length, () => {
          const before = storage.folder.get(name) ?? Buffer.alloc(0);
          storage.folder.set(name, Buffer.concat([before, bytes]));
        }),
      read: (name, from, length) =>
        read('folder', () => {
          storage.largestRead = Math.max(storage.largestRead, length);
          return storage.folder.get(name)!.subarray(from, from + length);
        }),
      remove: name => write('folder', 0, () => storage.folder.delete(name)),
      list: () => read('folder', () => [...storage.folder.keys()]),
      freeBytes: () => life.ask(() => (storage.full ? 0 : storage.freeBytes)),
      sweepLooseFiles: () => life.ask(() => storage.loose.clear()),
    };

    return {
      keystore: keyValues('keystore'),
      preferences: keyValues('preferences'),
      store,
      folder,
    };
  }

  return Object.assign(storage, { looseFile, mount });
}
