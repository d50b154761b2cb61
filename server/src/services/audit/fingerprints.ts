import { hash } from 'node:crypto';
import {
  caseDetailsSchema,
  isFoundLater,
  listedFileSchema,
  submissionSchema,
  type CaseDetails,
  type Submission,
  type Verification,
} from '@doorproof/domain';
import { pick } from 'es-toolkit';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

// Nulls are left out, so a field that is added later leaves the older hashes true.
const inCanonicalForm = (_key: string, value: unknown) =>
  isRecord(value)
    ? Object.fromEntries(
        Object.keys(value)
          .sort()
          .map(key => [key, value[key] ?? undefined]),
      )
    : value;

export const fingerprintOf = (value: object): Buffer =>
  hash('sha256', JSON.stringify(value, inCanonicalForm), 'buffer');

const DETAIL_FIELDS = caseDetailsSchema.keyof().options;
const RECORD_FIELDS = submissionSchema.keyof().options;
export const FILE_FIELDS = listedFileSchema.keyof().options;

export const detailsFingerprint = (details: CaseDetails): Buffer =>
  fingerprintOf(pick(details, DETAIL_FIELDS));

/** Covers all that the phone sent: the answers, the capture and the hash of each file. */
export const submissionFingerprint = (submission: Submission): Buffer =>
  fingerprintOf({
    ...pick(submission, RECORD_FIELDS),
    attachments: submission.attachments.map(file => pick(file, FILE_FIELDS)),
  });

export const FINDING_FIELDS = [
  'id',
  'executiveId',
  'state',
  'attempt',
  'distanceM',
  'locationMismatch',
  'geocodedAddress',
  'flags',
  'receivedAt',
] as const;

export type SettledVisit = Pick<
  Verification,
  (typeof FINDING_FIELDS)[number]
> & {
  contentHash: Buffer;
};

/** Covers the submission, and what the server made of it when it arrived. */
export const visitFingerprint = (visit: SettledVisit): Buffer =>
  fingerprintOf({
    ...pick(visit, FINDING_FIELDS),
    flags: visit.flags.filter(flag => !isFoundLater(flag.code)),
    contentHash: visit.contentHash.toString('hex'),
  });
