import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  sign,
} from 'node:crypto';
import type { Container } from '../../container';
import { storedKey } from '../keys/stored-key';

const ENCODING = { type: 'pkcs8', format: 'der' } as const;

const sealKey = storedKey('seal', () =>
  generateKeyPairSync('ed25519').privateKey.export(ENCODING),
);

const privateKey = async (container: Container) =>
  createPrivateKey({ key: await sealKey(container), ...ENCODING });

export const publicKeyPem = async (container: Container) =>
  createPublicKey(await privateKey(container)).export({
    type: 'spki',
    format: 'pem',
  });

/** The files' hashes as `sha256sum` lists them, and that list's raw Ed25519 signature. */
export async function seal(
  container: Container,
  files: { name: string; sha256: string }[],
) {
  const sums = Buffer.from(
    files.map(({ name, sha256 }) => `${sha256}  ${name}\n`).join(''),
  );
  return { sums, signature: sign(null, sums, await privateKey(container)) };
}
