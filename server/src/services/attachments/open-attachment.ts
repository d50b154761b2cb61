import { Refusal } from '@doorproof/domain';
import type { Container, Context } from '../../container';
import { seesVerification, visibleCases } from '../cases/case-scope';
import {
  discardObjects,
  readObject,
  startObject,
} from '../media/encrypted-objects';
import { shrinkPicture } from '../media/pictures';
import { readEvidence, readWholeEvidence } from './read-evidence';

const THUMBNAIL_PX = 400;

/** Null when the picture can't be decoded. */
async function makeThumbnail(
  container: Container,
  attachmentId: string,
): Promise<Buffer | null> {
  const original = await readWholeEvidence(container, attachmentId);
  const thumbnail = await shrinkPicture(original, THUMBNAIL_PX);
  if (thumbnail) {
    const object = await startObject(container);
    object.add(thumbnail);
    const objectKey = await object.store();
    const kept = await container.db
      .insertInto('thumbnails')
      .values({ attachmentId, objectKey })
      .onConflict(conflict => conflict.doNothing())
      .returning('objectKey')
      .executeTakeFirst();
    await discardObjects(container, kept ? [] : [objectKey]);
  }
  return thumbnail;
}

/** A whole file that the caller may see. Where no thumbnail can be made, the file stands for it. */
export async function openAttachment(
  context: Context,
  id: string,
  size?: 'thumb',
) {
  const file = await visibleCases(context.db, context.caller)
    .innerJoin('verifications', 'verifications.caseId', 'cases.id')
    .innerJoin('attachments', 'attachments.verificationId', 'verifications.id')
    .leftJoin('thumbnails', 'thumbnails.attachmentId', 'attachments.id')
    .select([
      'mime',
      'sizeBytes',
      'remoteHandle',
      'executiveId',
      'state',
      'objectKey as thumbnailKey',
    ])
    .where('attachments.id', '=', id)
    .executeTakeFirst();
  if (!file?.remoteHandle || !seesVerification(context.caller, file)) {
    throw new Refusal('not_found');
  }
  if (size === 'thumb' && file.mime !== 'application/pdf') {
    const content = file.thumbnailKey
      ? await readObject(context, file.thumbnailKey)
      : await makeThumbnail(context, id);
    if (content) {
      return { content, type: 'image/jpeg' };
    }
  }
  return {
    content: readEvidence(context, id),
    type: file.mime,
    sizeBytes: file.sizeBytes,
  };
}
