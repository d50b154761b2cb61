import { randomUUID } from 'node:crypto';
import type { Container } from '../../container';
import { decrypt, startEncrypting } from '../keys/encryption';
import { storedKey } from '../keys/stored-key';
import { MediaStoreError } from './media-store';
import { releaseBytes } from './release-bytes';

export type MediaAccess = Pick<Container, 'db' | 'secrets' | 'mediaStore'>;

/** A stored object is missing, or is not what was written. */
export class DamagedObjectError extends Error {}

const objectsKey = storedKey('media-objects');

function storeFailed(cause: unknown): never {
  throw new MediaStoreError(cause);
}

/** Encrypts a new object's content as it comes. `store` makes it durable, and gives back its key. */
export async function startObject(container: Container) {
  const name = randomUUID();
  // Folders by day keep incremental backups cheap, and sixteen a day keep each one small.
  const day = container.clock.now().toISOString().slice(0, 10);
  const key = `${day}/${name[0]}/${name}`;
  const { add, finish } = startEncrypting(await objectsKey(container), key);
  async function store(): Promise<string> {
    const parts = finish();
    await container.mediaStore.put(key, parts).catch(async (cause: unknown) => {
      await discardObjects(container, [key]);
      storeFailed(cause);
    });
    releaseBytes(parts);
    return key;
  }
  return { add, store };
}

export async function readObject(
  access: MediaAccess,
  key: string,
): Promise<Buffer> {
  const stored = await access.mediaStore.get(key).catch(storeFailed);
  const content = stored && decrypt(await objectsKey(access), key, stored);
  if (!stored || !content) {
    throw new DamagedObjectError(
      `The object ${key} is ${stored ? 'damaged' : 'missing'}`,
    );
  }
  releaseBytes([stored]);
  return content;
}

/** For objects that no row names. One that stays behind only wastes space, so this never fails. */
export async function discardObjects(
  { mediaStore }: MediaAccess,
  keys: readonly string[],
): Promise<void> {
  await Promise.allSettled(keys.map(key => mediaStore.delete(key)));
}
