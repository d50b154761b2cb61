import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { insertRecordSet, recordSet } from '../../db/record-set';
import { joinPieces } from '../attachments/read-evidence';
import type { MediaAccess } from '../media/encrypted-objects';
import { releaseBytes } from '../media/release-bytes';
import type { Finding } from './finding';
import { bucketsOf, likeness, miniatureOf } from './photo-print';
import { THRESHOLDS } from './thresholds';

// Bounds the work for a picture that has been used thousands of times.
const MOST_CANDIDATES = 500;

interface Print {
  attachmentId: string;
  miniature: Buffer;
  buckets: ReturnType<typeof bucketsOf>;
}

const photoPiecesOf = prepared(
  (db, { verificationId }: Slots<{ verificationId: string }>) =>
    db
      .selectFrom('attachments')
      .innerJoinLateral(
        eb =>
          eb
            .selectFrom('attachmentPieces')
            .select(['startByte', 'objectKey'])
            .whereRef('attachmentId', '=', 'attachments.id')
            .orderBy('startByte')
            .as('pieces'),
        join => join.onTrue(),
      )
      .select(['id', 'startByte', 'objectKey'])
      .where('verificationId', '=', verificationId)
      .where('kind', '=', sql.lit('photo'))
      .orderBy('position')
      .orderBy('startByte'),
);

const savePrints = prepared(
  (_, { prints }: Slots<{ prints: string }>) => sql`
    ${insertRecordSet('photoPrints', ['attachmentId', 'orgId', 'bucket', 'miniature'], prints)}
    on conflict do nothing`,
);

const candidatesFor = prepared(
  (_, { orgId, sought }: Slots<{ orgId: string; sought: string }>) => sql<{
    soughtId: string;
    attachmentId: string;
    miniature: Buffer;
  }>`
    select sought.attachment_id as sought_id, candidate.*
    from json_to_recordset(${sought}) as sought (attachment_id uuid, buckets integer[]), lateral (
      select attachment_id, miniature from photo_prints
      where bucket = any(sought.buckets) and org_id = ${orgId} and attachment_id <> sought.attachment_id
      limit ${sql.lit(MOST_CANDIDATES)}
    ) as candidate`,
);

/** Pairs each print with the organisation's other photos that show the same picture. */
export async function findSamePictures(
  db: Db,
  orgId: string,
  prints: readonly Print[],
): Promise<{ attachmentId: string; otherIds: string[] }[]> {
  const sought = recordSet(
    prints.map(({ attachmentId, buckets }) => ({ attachmentId, buckets })),
  );
  const candidates = await candidatesFor(db, { orgId, sought });
  return prints.map(({ attachmentId, miniature }) => ({
    attachmentId,
    otherIds: candidates
      .filter(
        other =>
          other.soughtId === attachmentId &&
          likeness(miniature, other.miniature) >= THRESHOLDS.photoLikeness,
      )
      .map(other => other.attachmentId),
  }));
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

async function printsOf(access: MediaAccess, verificationId: string) {
  const photos = groupBy(
    await photoPiecesOf(access.db, { verificationId }),
    piece => piece.id,
  );
  const prints: Print[] = [];
  for (const [attachmentId, pieces] of Object.entries(photos)) {
    const photo = await joinPieces(access, pieces);
    const miniature = await miniatureOf(photo);
    releaseBytes([photo]);
    if (miniature) {
      prints.push({ attachmentId, miniature, buckets: bucketsOf(miniature) });
    }
  }
  return prints;
}

export async function findReusedPhotos(
  access: MediaAccess,
  orgId: string,
  verificationId: string,
): Promise<Finding[]> {
  const { db } = access;
  const prints = await printsOf(access, verificationId);
  const rows = prints.map(({ buckets: [bucket], ...print }) => ({
    ...print,
    orgId,
    bucket,
  }));
  // Saved before the search, so that of two visits checked at once at least one finds the other.
  await savePrints(db, { prints: recordSet(rows) });

  const findings: Finding[] = [];
  const matches = await findSamePictures(db, orgId, prints);
  for (const { attachmentId, otherIds } of matches) {
    if (otherIds.length > 0) {
      findings.push(
        ...findingsAmong(
          await usesOf(db, [attachmentId, ...otherIds]),
          attachmentId,
        ),
      );
    }
  }
  return findings;
}
