import type { Flag, ListedFile, Verification } from '@doorproof/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface VerificationTables {
  verifications: Omit<
    Verification,
    'executiveName' | 'attachments' | 'flags'
  > & {
    flags: JSONColumnType<Flag[]>;
    flagsMac: Buffer;
    /** Of the record as it was sent, which tells a repeat from a reused id. */
    contentHash: Buffer;
    orgId: string;
    position: GeneratedAlways<number>;
  };
  attachments: ListedFile & {
    verificationId: string;
    position: number;
    receivedBytes: Generated<number>;
    remoteHandle: GeneratedAlways<string | null>;
  };
  attachmentPieces: {
    attachmentId: string;
    startByte: number;
    objectKey: string;
  };
  thumbnails: { attachmentId: string; objectKey: string };
}
