import {
  attachmentSchema,
  verificationSchema,
  type Verification,
} from '@doorproof/domain';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';

export type StoredVerification = Verification & { flagsMac: Buffer };

export const STORED_VISIT_FIELDS = [
  ...verificationSchema.omit({ executiveName: true, attachments: true }).keyof()
    .options,
  'flagsMac',
] as const;

const visitsOfCase = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .selectFrom('verifications')
    .innerJoin('users', 'users.id', 'verifications.executiveId')
    .select(STORED_VISIT_FIELDS.map(field => `verifications.${field}` as const))
    .select('users.name as executiveName')
    .where('caseId', '=', caseId)
    .orderBy('position'),
);

const filesOfVisit = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('attachments')
    .select(attachmentSchema.keyof().options)
    .where('verificationId', '=', id)
    .orderBy('position'),
);

/** Every record of a case with its files, oldest first. */
export async function readVerifications(
  db: Db,
  caseId: string,
): Promise<StoredVerification[]> {
  const visits: StoredVerification[] = [];
  for (const row of await visitsOfCase(db, { caseId })) {
    visits.push({ ...row, attachments: await filesOfVisit(db, row) });
  }
  return visits;
}
