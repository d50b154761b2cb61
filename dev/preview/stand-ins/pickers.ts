import { askForFile } from '../../../desk/platform/ask-for-file';
import type { LooseFile, Pickers } from '../../../src/platform';
import { readRange } from './phone-storage';

export const looseFile = (blob: Blob): LooseFile => ({
  sizeBytes: blob.size,
  read: (position, length) => readRange(blob, position, length),
  discard: async () => {},
});

async function pick(...accept: string[]): Promise<LooseFile | null> {
  const file = await askForFile(accept);
  return file && looseFile(file);
}

export const pickers: Pickers = {
  pickImage: () => pick('image/*'),
  pickFile: () => pick('application/pdf', 'image/*'),
};
