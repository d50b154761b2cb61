import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import ImagePicker from 'react-native-image-crop-picker';
import type { LooseFile, Pickers } from '../field-kit';
import { looseFileAt, sweepLooseFiles } from './loose-files';

const CANCEL_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  'E_PICKER_CANCELLED',
];

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && CANCEL_CODES.includes(error.code)) {
    return null;
  }
  throw error;
}

async function pickImage(): Promise<LooseFile> {
  // `forceJpg` is for iOS. On Android it is compressing that turns HEIC and WebP into JPEG.
  const image = await ImagePicker.openPicker({
    mediaType: 'photo',
    forceJpg: true,
    compressImageQuality: 0.9,
  });
  const file = await looseFileAt(image.path);
  // The picker makes several copies, and its path can be the user's own picture.
  // The sweep finds every copy and touches only the app's folders.
  return { ...file, discard: sweepLooseFiles };
}

async function pickFile(): Promise<LooseFile> {
  const [{ uri }] = await pick({ type: [types.pdf, types.images] });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('The picked file could not be copied');
  }
  return looseFileAt(copy.localUri);
}

export const pickers: Pickers = {
  pickImage: () => pickImage().catch(nullIfCancelled),
  pickFile: () => pickFile().catch(nullIfCancelled),
};
