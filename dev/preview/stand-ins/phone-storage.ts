import { MB } from '@doorproof/domain';
import * as idb from 'idb-keyval';
import type { EncryptedStore, EvidenceFolder } from '../../../src/platform';
import { controls, PHONE_ID } from '../controls';

const files = idb.createStore(`${PHONE_ID}/files`, 'files');
const records = idb.createStore(`${PHONE_ID}/store`, 'records');

function requireSpace(): void {
  if (controls().storageFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}

export const readRange = async (blob: Blob, position: number, length: number) =>
  new Uint8Array(await blob.slice(position, position + length).arrayBuffer());

export const folder: EvidenceFolder = {
  async append(name, bytes) {
    requireSpace();
    await idb.update<Blob>(
      name,
      held => new Blob([held ?? '', bytes.slice()]),
      files,
    );
  },
  async read(name, position, length) {
    const file = await idb.get<Blob>(name, files);
    if (!file) {
      throw new Error('ENOENT: no such file');
    }
    return readRange(file, position, length);
  },
  remove: name => idb.del(name, files),
  list: () => idb.keys<string>(files),
  freeBytes: async () => (controls().storageFull ? 0 : 8192 * MB),
  // The stand-in camera and pickers keep their files in memory.
  sweepLooseFiles: async () => {},
};

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

export const store: EncryptedStore = {
  exists: async () => (await idb.keys(records)).length > 0,
  erase: () => idb.clear(records),
  async open(secret) {
    const { subtle } = crypto;
    const name = 'AES-GCM';
    const utf8 = new TextEncoder();
    const key = await subtle.importKey(
      'raw',
      utf8.encode(secret),
      name,
      false,
      ['encrypt', 'decrypt'],
    );
    return {
      keys: () => idb.keys<string>(records),
      removeItem: item => idb.del(item, records),
      async getItem(item) {
        const sealed = await idb.get<Sealed>(item, records);
        return sealed
          ? new TextDecoder().decode(
              await subtle.decrypt({ name, iv: sealed.iv }, key, sealed.data),
            )
          : null;
      },
      async setItem(item, value) {
        requireSpace();
        const iv = crypto.getRandomValues(new Uint8Array(12));
        const data = await subtle.encrypt(
          { name, iv },
          key,
          utf8.encode(value),
        );
        await idb.set(item, { iv, data } satisfies Sealed, records);
      },
    };
  },
};

export async function uninstall(): Promise<void> {
  await Promise.all([idb.clear(files), idb.clear(records)]);
  Object.keys(localStorage)
    .filter(key => key.startsWith(`${PHONE_ID}/`))
    .forEach(key => localStorage.removeItem(key));
}
