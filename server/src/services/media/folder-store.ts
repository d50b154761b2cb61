import { mkdir, open, readFile, rm, type FileHandle } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { codeOf } from '../../db/failures';
import type { MediaStore } from './media-store';

/** A new file survives a power cut only once its folder has been synced too. */
async function syncFolder(path: string): Promise<void> {
  // Windows can't sync a folder, and NTFS journals its entries instead.
  if (process.platform !== 'win32') {
    const folder = await open(path, 'r');
    await folder.sync().finally(() => folder.close());
  }
}

async function writeAll(file: FileHandle, parts: readonly Uint8Array[]) {
  const { bytesWritten } = await file.writev(parts);
  if (bytesWritten < parts.reduce((sum, part) => sum + part.length, 0)) {
    throw new Error('The disk took only part of a write');
  }
  await file.datasync();
}

/** Keeps each object as a file under `root`, at the path that its key spells. */
export function folderStore(root: string): MediaStore {
  async function makeFolder(path: string): Promise<void> {
    const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
    for (
      let made = path;
      firstMade && made.length >= firstMade.length;
      made = dirname(made)
    ) {
      await syncFolder(dirname(made));
    }
  }

  const create = (path: string) => open(path, 'wx', 0o600);

  return {
    async put(key, parts) {
      const path = resolve(root, key);
      const file = await create(path).catch(async () => {
        await makeFolder(dirname(path));
        return create(path);
      });
      await writeAll(file, parts).finally(() => file.close());
      await syncFolder(dirname(path));
    },
    get: key =>
      readFile(resolve(root, key)).catch((error: unknown) => {
        if (codeOf(error) === 'ENOENT') {
          return null;
        }
        throw error;
      }),
    delete: key => rm(resolve(root, key), { force: true }),
  };
}
