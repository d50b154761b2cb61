import { fromByteArray, toByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import * as z from 'zod';
import type { FieldKit, Platform } from '../../platform';

const KEYS = 'storage-keys';
const FINGERPRINT = 'storage-keys-fingerprint';

const keysSchema = z.object({
  format: z.literal(1),
  store: z.string().length(32),
  files: z.base64().length(44),
});

/** Opens the encrypted store. Rejects, and changes nothing, when its keys are missing or wrong. */
export async function unlockVault(
  { keystore, preferences }: Platform,
  { crypto, store }: FieldKit,
) {
  async function createKeys(): Promise<string> {
    const created = JSON.stringify({
      format: 1,
      store: fromByteArray(crypto.randomBytes(24)),
      files: fromByteArray(crypto.randomBytes(32)),
    });
    await keystore.setItem(KEYS, created);
    return created;
  }

  const [stored, expected, holdsData] = await Promise.all([
    keystore.getItem(KEYS),
    preferences.getItem(FINGERPRINT),
    store.exists(),
  ]);
  if (holdsData && !stored) {
    throw new Error('The keystore has no key for the stored data');
  }
  const text = stored ?? (await createKeys());
  const keys = keysSchema.parse(JSON.parse(text));

  // Opened with a wrong key, the store would look empty and be written over.
  const hash = crypto.createSha256();
  hash.update(strToU8(text));
  const fingerprint = hash.hex();
  if (fingerprint !== expected) {
    if (holdsData && expected) {
      throw new Error('The keystore has the wrong key for the stored data');
    }
    await preferences.setItem(FINGERPRINT, fingerprint);
  }
  return {
    store: await store.open(keys.store),
    fileKey: toByteArray(keys.files),
  };
}

export type Vault = Awaited<ReturnType<typeof unlockVault>>;

export async function eraseVault(
  { keystore }: Platform,
  { store, folder }: FieldKit,
): Promise<void> {
  await store.erase();
  await Promise.all((await folder.list()).map(name => folder.remove(name)));
  await keystore.removeItem(KEYS);
}
