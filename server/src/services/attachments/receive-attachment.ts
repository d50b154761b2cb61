import { Refusal, type ApiReply, type ParsedRequest } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Context } from '../../container';
import { prepared, type Slots } from '../../db/prepared';
import { recordSet } from '../../db/record-set';
import { withCase } from '../cases/case-transaction';
import { releasedAfterUse } from '../media/release-bytes';
import { acceptIfWhole } from '../verifications/accept-verification';
import { faultInStored, startInspection } from './inspect-file';
import {
  appendPieces,
  discardPieces,
  piecesOf,
  restartFile,
  storePieces,
  type Append,
} from './pieces';
import { readPieces } from './read-evidence';

type Form = ParsedRequest<'sendAttachment'>['form'];
type AwaitedFile = Awaited<ReturnType<typeof findFile>>;

const listedFile = prepared(
  (db, key: Slots<{ id: string; verificationId: string }>) =>
    db
      .selectFrom('attachments')
      .innerJoin(
        'verifications',
        'verifications.id',
        'attachments.verificationId',
      )
      .select([
        'attachments.id',
        'verificationId',
        'mime',
        'sha256',
        'sizeBytes',
        'receivedBytes',
        'caseId',
        'state',
        'executiveId',
      ])
      .select(
        sql<number>`(
          select sum(size_bytes - received_bytes) from attachments
          where verification_id = ${key.verificationId})`.as('visitLacksBytes'),
      )
      .where('attachments.id', '=', key.id)
      .where('verifications.id', '=', key.verificationId),
);

async function findFile({ db, caller }: Context, form: Form) {
  const [file] = await listedFile(db, form);
  if (file?.executiveId !== caller.id) {
    throw new Refusal('not_found');
  }
  return file;
}

const progressOf = ({
  id,
  sizeBytes,
  receivedBytes,
  state,
}: AwaitedFile): ApiReply<'sendAttachment'> => ({
  receivedBytes,
  remoteHandle: receivedBytes === sizeBytes ? id : null,
  verificationState: state,
});

/** Stores an upload, and checks the file if this is the end of it. */
async function takeUpload(
  context: Context,
  file: AwaitedFile,
  chunks: AsyncIterable<Buffer>,
) {
  const offset = file.receivedBytes;
  // A file that comes in one upload is checked on its way in, and need not be read back.
  const inspection = offset === 0 ? startInspection(file) : null;
  let sentBytes = offset;
  async function* listedBytes() {
    for await (const chunk of chunks) {
      sentBytes += chunk.length;
      if (sentBytes <= file.sizeBytes) {
        inspection?.see(chunk);
        yield chunk;
      }
    }
  }
  const { pieces, endByte } = await storePieces(context, offset, listedBytes());
  if (sentBytes !== file.sizeBytes) {
    const fault = sentBytes > file.sizeBytes ? ('file_damaged' as const) : null;
    return { pieces, endByte, fault, checkedWith: null };
  }
  const earlier = inspection ? [] : await piecesOf(context.db, file);
  const before = earlier.filter(piece => piece.startByte < offset);
  const fault = inspection
    ? inspection.fault()
    : await faultInStored(
        file,
        releasedAfterUse(readPieces(context, [...before, ...pieces])),
      );
  return {
    pieces,
    endByte,
    fault,
    checkedWith: before.at(-1)?.objectKey ?? null,
  };
}

/** The last bytes of a visit, its acceptance and the case's new status commit together. */
const appendLast = (context: Context, file: AwaitedFile, append: Append) =>
  withCase(context, file.caseId, async (change, trx) => {
    const [appended] = await appendPieces(trx, {
      ...append,
      mayEndVisit: true,
    });
    const accepted =
      appended && (await acceptIfWhole(trx, change, file.verificationId));
    return accepted ? { state: 'accepted' as const } : appended;
  });

export async function receiveAttachment(
  context: Context,
  form: Form,
  chunks: AsyncIterable<Buffer>,
): Promise<ApiReply<'sendAttachment'>> {
  const file = await findFile(context, form);
  if (
    form.offset !== file.receivedBytes ||
    file.receivedBytes === file.sizeBytes
  ) {
    return progressOf(file);
  }

  const { pieces, endByte, fault, checkedWith } = await takeUpload(
    context,
    file,
    chunks,
  );
  if (fault) {
    await discardPieces(context, pieces);
    await restartFile(context, file.id, form.offset);
    throw new Refusal(fault);
  }

  // Should the database fail from here on, the pieces stay: their commit may have gone through.
  const append = {
    ...form,
    endByte,
    pieces: recordSet(pieces),
    checkedWith,
    mayEndVisit: false,
  };
  const looksLast = endByte - form.offset === file.visitLacksBytes;
  const [unlocked] = looksLast ? [] : await appendPieces(context.db, append);
  const appended = unlocked ?? (await appendLast(context, file, append));
  if (appended) {
    return progressOf({ ...file, ...appended, receivedBytes: endByte });
  }
  // A duplicate of this upload got there first.
  await discardPieces(context, pieces);
  return progressOf(await findFile(context, form));
}
