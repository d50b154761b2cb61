import * as fs from '@dr.pogodin/react-native-fs';
import { getBundleId } from 'react-native-device-info';
import { randomUUID } from 'react-native-quick-crypto';
import type { LooseFile } from '../field-kit';
import { readRange, removeIfPresent, toBase64 } from './files';

/** Where the camera, the pickers and sharing leave plaintext. The last two exist on Android alone. */
const scratchFolders = () =>
  [
    fs.CachesDirectoryPath,
    fs.TemporaryDirectoryPath,
    fs.ExternalCachesDirectoryPath,
    fs.ExternalDirectoryPath,
  ].filter(Boolean);

export async function sweepLooseFiles(): Promise<void> {
  // The web view and the network stack hold these open, and keep no customer data in them.
  const inUse = ['WebView', getBundleId()];
  const sweep = async (folder: string) => {
    const entries = await fs.readDir(folder);
    const loose = entries.filter(entry => !inUse.includes(entry.name));
    await Promise.allSettled(loose.map(entry => fs.unlink(entry.path)));
  };
  await Promise.allSettled(scratchFolders().map(sweep));
}

export async function looseFileAt(pathOrUri: string): Promise<LooseFile> {
  const path = pathOrUri.replace(/^file:\/\//, '');
  const sizeBytes = (await fs.stat(path)).size;
  return {
    sizeBytes,
    // Android rejects a read that starts at the end of the file.
    read: (position, length) =>
      readRange(path, position, Math.min(length, sizeBytes - position)),
    discard: () => removeIfPresent(path),
  };
}

/** Writes plaintext for another library to read. The next sweep removes it, if nothing does sooner. */
export async function writeLooseFile(
  name: string,
  bytes: Uint8Array,
): Promise<string> {
  const folder = `${fs.CachesDirectoryPath}/${randomUUID()}`;
  const path = `${folder}/${name.replace(/[^\w.-]/g, '_')}`;
  await fs.mkdir(folder);
  await fs.writeFile(path, toBase64(bytes), 'base64');
  return path;
}
