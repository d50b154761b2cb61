import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
} from 'react-native-quick-crypto';
import type { Cryptography } from '../field-kit';

const CIPHER = 'aes-256-gcm';
const TAG_BYTES = 16;

// A copy, so that native code never sees the rest of a view's backing buffer.
const own = (bytes: Uint8Array) => Buffer.from(bytes);

export const cryptography: Cryptography = {
  randomBytes: length => randomBytes(length),

  createSha256() {
    const hash = createHash('sha256');
    return {
      update: bytes => void hash.update(own(bytes)),
      hex: () => hash.digest('hex'),
    };
  },

  encrypt({ key, nonce, associatedData, data }) {
    const cipher = createCipheriv(CIPHER, own(key), own(nonce));
    cipher.setAAD(own(associatedData));
    return Buffer.concat([
      cipher.update(own(data)),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  decrypt({ key, nonce, associatedData, data }) {
    const decipher = createDecipheriv(CIPHER, own(key), own(nonce));
    decipher.setAAD(own(associatedData));
    decipher.setAuthTag(own(data.subarray(-TAG_BYTES)));
    return Buffer.concat([
      decipher.update(own(data.subarray(0, -TAG_BYTES))),
      decipher.final(),
    ]);
  },
};
