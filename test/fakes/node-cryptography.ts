import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
} from 'node:crypto';
import type { Cryptography } from '../../src/platform';

const TAG_BYTES = 16;

export const nodeCryptography: Cryptography = {
  randomBytes: length => randomBytes(length),

  createSha256() {
    const hash = createHash('sha256');
    return {
      update: bytes => void hash.update(bytes),
      hex: () => hash.digest('hex'),
    };
  },

  encrypt({ key, nonce, associatedData, data }) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(
      associatedData,
    );
    return Buffer.concat([
      cipher.update(data),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  decrypt({ key, nonce, associatedData, data }) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(associatedData)
      .setAuthTag(data.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(data.subarray(0, -TAG_BYTES)),
      decipher.final(),
    ]);
  },
};
