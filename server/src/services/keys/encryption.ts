import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Format 1: this version byte, a nonce, the AES-256-GCM ciphertext, and its tag.
const FORMAT = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = 1 + NONCE_BYTES;

/** `name` is authenticated with the content, so that one object can't be passed off as another. */
export function startEncrypting(key: Buffer, name: string) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(
    Buffer.from(name),
  );
  const parts: Buffer[] = [Buffer.of(FORMAT), nonce];
  return {
    add: (chunk: Uint8Array) => void parts.push(cipher.update(chunk)),
    finish: () => [...parts, cipher.final(), cipher.getAuthTag()],
  };
}

/** Null when the bytes were changed, or were encrypted under another key or name. */
export function decrypt(
  key: Buffer,
  name: string,
  stored: Uint8Array,
): Buffer | null {
  if (stored[0] !== FORMAT || stored.length < HEADER_BYTES + TAG_BYTES) {
    return null;
  }
  const nonce = stored.subarray(1, HEADER_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', key, nonce)
    .setAAD(Buffer.from(name))
    .setAuthTag(stored.subarray(-TAG_BYTES));
  const plain = decipher.update(stored.subarray(HEADER_BYTES, -TAG_BYTES));
  try {
    decipher.final();
    return plain;
  } catch {
    return null;
  }
}
