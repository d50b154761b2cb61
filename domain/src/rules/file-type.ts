import { MIME_TYPES, type MimeType } from '../model/attachment';

const SIGNATURES: Record<MimeType, readonly number[]> = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  'application/pdf': [0x25, 0x50, 0x44, 0x46, 0x2d],
};

/** How many leading bytes `evidenceTypeOf` needs. */
export const SIGNATURE_BYTES = 8;

/** The type that a file's first bytes declare, or null when evidence can't be of that type. */
export const evidenceTypeOf = (head: Uint8Array): MimeType | null =>
  MIME_TYPES.find(mime =>
    SIGNATURES[mime].every((byte, index) => head[index] === byte),
  ) ?? null;
