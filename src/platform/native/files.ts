import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

export const toBase64 = (bytes: Uint8Array): string => fromByteArray(bytes);

export async function readRange(
  path: string,
  position: number,
  length: number,
): Promise<Uint8Array> {
  // The library reads a length of zero as "to the end".
  return length === 0
    ? new Uint8Array()
    : toByteArray(await fs.read(path, length, position, 'base64'));
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** A folder of the app's own that stays out of backups. Its path can change when the app is updated. */
export async function privateFolder(name: string): Promise<string> {
  const path = `${fs.DocumentDirectoryPath}/${name}`;
  await fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}
