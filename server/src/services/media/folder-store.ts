import { mkdir, open, readFile, rm, type FileHandle } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { MB } from '@doorproof/domain';
import { codeOf } from '../../db/failures';
import type { MediaStore } from './media-store';

// Each write is a trip to the thread pool, so a photo goes in one.
const WRITE_BYTES = MB / 2;

/** A new file survives a power cut only once its folder has been synced too. */
async function syncFolder(path: string): Promise<void> {
  // Windows can't sync a folder, and NTFS journals its entries instead.
  if (process.platform !== 'win32') {
    const folder = await open(path, 'r');
    await folder.sync().finally(() => folder.close());
  }
}

async function writeAll(file: FileHandle, content: AsyncIterable<Uint8Array>) {
  const batch: Uint8Array[] = [];
  let batchBytes = 0;
  const flush = async () => {
    const { bytesWritten } = await file.writev(batch.splice(0));
    if (bytesWritten < batchBytes) {
      throw new Error('The disk took only part of a write');
    }
    batchBytes = 0;
  };
  for await (const chunk of content) {
    batch.push(chunk);
    batchBytes += chunk.length;
    if (batchBytes >= WRITE_BYTES) {
      await flush();
    }
  }
  await flush();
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
    async put(key, content) {
      const path = resolve(root, key);
      const file = await create(path).catch(async () => {
        await makeFolder(dirname(path));
        return create(path);
      });
      await writeAll(file, content).finally(() => file.close());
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
