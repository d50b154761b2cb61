import { gcm } from '@noble/ciphers/aes.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { Cryptography } from '../../../src/platform';

// The browser's own cryptography is asynchronous, and a phone's is not.
export const cryptography: Cryptography = {
  randomBytes,
  createSha256() {
    const hash = sha256.create();
    return {
      update: bytes => void hash.update(bytes),
      hex: () => bytesToHex(hash.digest()),
    };
  },
  encrypt: ({ key, nonce, associatedData, data }) =>
    gcm(key, nonce, associatedData).encrypt(data),
  decrypt: ({ key, nonce, associatedData, data }) =>
    gcm(key, nonce, associatedData).decrypt(data),
};
