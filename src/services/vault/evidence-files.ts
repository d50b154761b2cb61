import { strToU8 } from 'fflate';
import type { FieldKit, LooseFile } from '../../platform';

// A file is one byte of format, then records. A record is a nonce, ciphertext and a tag.
const FORMAT = 1;
const HEADER_BYTES = 1;
const PLAIN_BYTES = 256 * 1024;
const NONCE_BYTES = 12;
const OVERHEAD_BYTES = NONCE_BYTES + 16;

export interface StoredFile {
  storedAs: string;
  sizeBytes: number;
}

const recordsUpTo = (position: number) => Math.ceil(position / PLAIN_BYTES);

const plainLength = (file: StoredFile, index: number) =>
  Math.min(PLAIN_BYTES, file.sizeBytes - index * PLAIN_BYTES);

// Binds a record to its file and place, so that none can be swapped, moved or cut off.
const labelOf = (file: StoredFile, index: number) =>
  strToU8([FORMAT, file.storedAs, file.sizeBytes, index].join(':'));

/** Photos and documents, encrypted a record at a time so that no whole file is ever in memory. */
export function createEvidenceFiles(
  { folder, crypto }: FieldKit,
  key: Uint8Array,
) {
  function seal(file: StoredFile, index: number, data: Uint8Array) {
    const nonce = crypto.randomBytes(NONCE_BYTES);
    const associatedData = labelOf(file, index);
    const record = new Uint8Array(data.length + OVERHEAD_BYTES);
    record.set(nonce);
    record.set(
      crypto.encrypt({ key, nonce, associatedData, data }),
      NONCE_BYTES,
    );
    return record;
  }

  async function readRecord(file: StoredFile, index: number) {
    const record = await folder.read(
      file.storedAs,
      HEADER_BYTES + index * (PLAIN_BYTES + OVERHEAD_BYTES),
      plainLength(file, index) + OVERHEAD_BYTES,
    );
    return crypto.decrypt({
      key,
      nonce: record.slice(0, NONCE_BYTES),
      associatedData: labelOf(file, index),
      data: record.slice(NONCE_BYTES),
    });
  }

  return {
    /** Resolves to the SHA-256 of the plaintext. */
    async write(storedAs: string, source: LooseFile): Promise<string> {
      const file = { storedAs, sizeBytes: source.sizeBytes };
      const hash = crypto.createSha256();
      await folder.append(storedAs, Uint8Array.of(FORMAT));
      for (let index = 0; index < recordsUpTo(file.sizeBytes); index++) {
        const length = plainLength(file, index);
        const plain = await source.read(index * PLAIN_BYTES, length);
        if (plain.length !== length) {
          throw new Error('The file is shorter than it claimed');
        }
        hash.update(plain);
        await folder.append(storedAs, seal(file, index, plain));
      }
      return hash.hex();
    },

    /** Rejects when the file is missing or has been altered. */
    async read(
      file: StoredFile,
      from = 0,
      length = file.sizeBytes,
    ): Promise<Uint8Array> {
      const to = Math.min(from + length, file.sizeBytes);
      const bytes = new Uint8Array(to - from);
      const first = Math.floor(from / PLAIN_BYTES);
      for (let index = first; index < recordsUpTo(to); index++) {
        const start = index * PLAIN_BYTES;
        const plain = await readRecord(file, index);
        bytes.set(
          plain.subarray(Math.max(0, from - start), to - start),
          Math.max(0, start - from),
        );
      }
      return bytes;
    },
  };
}

export type EvidenceFiles = ReturnType<typeof createEvidenceFiles>;
