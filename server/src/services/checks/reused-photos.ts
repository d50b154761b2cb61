import type { Verification } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { insertRecordSet, recordSet } from '../../db/record-set';
import { readWholeEvidence } from '../attachments/read-evidence';
import type { MediaAccess } from '../media/encrypted-objects';
import type { Finding } from './finding';
import { bucketsOf, likeness, miniatureOf } from './photo-print';
import { THRESHOLDS } from './thresholds';

// Bounds the work for a picture that has been used thousands of times.
const MOST_CANDIDATES = 500;

const savePrints = prepared(
  (_, { prints }: Slots<{ prints: string }>) => sql`
    ${insertRecordSet('photoPrints', ['attachmentId', 'orgId', 'bucket', 'miniature'], prints)}
    on conflict do nothing`,
);

const printsIn = prepared(
  (db, { orgId, buckets }: Slots<{ orgId: string; buckets: number[] }>) =>
    db
      .selectFrom('photoPrints')
      .select(['attachmentId', 'miniature'])
      .where('bucket', '=', sql<number>`any(${buckets})`)
      .where('orgId', '=', orgId)
      .limit(sql.lit(MOST_CANDIDATES)),
);

/** The ids of the organisation's photos that show the same picture. */
export async function findSamePicture(
  db: Db,
  orgId: string,
  miniature: Buffer,
): Promise<string[]> {
  const candidates = await printsIn(db, {
    orgId,
    buckets: bucketsOf(miniature),
  });
  return candidates
    .filter(
      print => likeness(miniature, print.miniature) >= THRESHOLDS.photoLikeness,
    )
    .map(print => print.attachmentId);
}

const usesOf = (db: Db, attachmentIds: string[]) =>
  db
    .selectFrom('attachments')
    .innerJoin(
      'verifications',
      'verifications.id',
      'attachments.verificationId',
    )
    .innerJoin('cases', 'cases.id', 'verifications.caseId')
    .select([
      'attachments.id',
      'takenAt',
      'verificationId',
      'caseId',
      'reference',
    ])
    .where('attachments.id', 'in', attachmentIds)
    .orderBy('verifications.position')
    .execute();

type Use = Awaited<ReturnType<typeof usesOf>>[number];

const reuseOf = ({ id, caseId, verificationId }: Use, other: Use): Finding => ({
  caseId,
  verificationId,
  flag: {
    code: 'reused_photo',
    attachmentId: id,
    other: {
      caseId: other.caseId,
      reference: other.reference,
      remoteHandle: other.id,
    },
  },
});

/** A picture belongs to the case that brought it first, unless another claims to have taken it earlier. */
function* findingsAmong(
  [first, ...later]: Use[],
  photoId: string,
): Iterable<Finding> {
  for (const use of later) {
    if (
      first &&
      use.caseId !== first.caseId &&
      [first.id, use.id].includes(photoId)
    ) {
      yield reuseOf(use, first);
      if (use.takenAt < first.takenAt) {
        yield reuseOf(first, use);
      }
    }
  }
}

export async function findReusedPhotos(
  access: MediaAccess,
  orgId: string,
  visit: Verification,
): Promise<Finding[]> {
  const { db } = access;
  const prints = [];
  for (const { id } of visit.attachments.filter(
    file => file.kind === 'photo',
  )) {
    const miniature = await miniatureOf(await readWholeEvidence(access, id));
    if (miniature) {
      prints.push({
        attachmentId: id,
        orgId,
        bucket: bucketsOf(miniature)[0],
        miniature,
      });
    }
  }
  // Saved before the search, so that of two visits checked at once at least one finds the other.
  await savePrints(db, { prints: recordSet(prints) });

  const findings: Finding[] = [];
  for (const { attachmentId, miniature } of prints) {
    const others = (await findSamePicture(db, orgId, miniature)).filter(
      id => id !== attachmentId,
    );
    if (others.length > 0) {
      findings.push(
        ...findingsAmong(
          await usesOf(db, [attachmentId, ...others]),
          attachmentId,
        ),
      );
    }
  }
  return findings;
}
