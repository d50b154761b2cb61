import { MB, type VerificationState } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Container } from '../../container';
import { prepared, type Slots } from '../../db/prepared';
import { discardObjects, startObject } from '../media/encrypted-objects';

export interface Piece {
  startByte: number;
  objectKey: string;
}

// A piece is held whole to be stored or checked, so this bounds the memory of any transfer.
const PIECE_BYTES = MB;

/** Stores an upload as pieces, which belong to no file until `appendPieces` names them. */
export async function storePieces(
  container: Container,
  offset: number,
  chunks: AsyncIterable<Buffer>,
): Promise<{ pieces: Piece[]; endByte: number }> {
  const pieces: Piece[] = [];
  let object = await startObject(container);
  let startByte = offset;
  let endByte = offset;
  const flush = async () => {
    pieces.push({ startByte, objectKey: await object.store() });
    startByte = endByte;
  };
  try {
    for await (const chunk of chunks) {
      object.add(chunk);
      endByte += chunk.length;
      if (endByte - startByte >= PIECE_BYTES) {
        await flush();
        object = await startObject(container);
      }
    }
    if (endByte > startByte) {
      await flush();
    }
    return { pieces, endByte };
  } catch (error) {
    await discardPieces(container, pieces);
    throw error;
  }
}

export const discardPieces = (
  container: Container,
  pieces: readonly Pick<Piece, 'objectKey'>[],
) =>
  discardObjects(
    container,
    pieces.map(piece => piece.objectKey),
  );

export const piecesOf = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('attachmentPieces')
    .select(['startByte', 'objectKey'])
    .where('attachmentId', '=', id)
    .orderBy('startByte'),
);

export interface Append {
  id: string;
  verificationId: string;
  offset: number;
  endByte: number;
  /** A record set of pieces. */
  pieces: string;
  /** The stored piece that the new ones were checked with, in case the file has been begun again since. */
  checkedWith: string | null;
  /** Only a caller that has locked the case may bring in a visit's last bytes. */
  mayEndVisit: boolean;
}

/**
 * Adds pieces to a file that stands at `offset`, and gives no row when it can't. Locking the
 * visit's unfinished files means that two of them can't each leave the last word to the other.
 */
export const appendPieces = prepared(
  (_, append: Slots<Append>) => sql<{ state: VerificationState }>`
    with unfinished as (
      select from attachments
      where verification_id = ${append.verificationId} and remote_handle is null
      order by position for no key update
    ), grown as (
      update attachments set received_bytes = ${append.endByte}
      where id = ${append.id} and received_bytes = ${append.offset}
        and ((select count(*) from unfinished) > 1 or ${append.endByte} < size_bytes or ${append.mayEndVisit})
        and (${append.checkedWith}::text is null or exists (
          select from attachment_pieces where attachment_id = ${append.id} and object_key = ${append.checkedWith}))
      returning id
    ), named as (
      insert into attachment_pieces (attachment_id, start_byte, object_key)
      select grown.id, start_byte, object_key
      from grown, json_populate_recordset(null::attachment_pieces, ${append.pieces})
    )
    select state from grown, verifications where verifications.id = ${append.verificationId}`,
);

/** Sends a file that still stands at `offset` back to 0. */
export async function restartFile(
  container: Container,
  id: string,
  offset: number,
): Promise<void> {
  const dropped = await container.db
    .with('emptied', db =>
      db
        .updateTable('attachments')
        .set({ receivedBytes: 0 })
        .where('id', '=', id)
        .where('receivedBytes', '=', offset)
        .returning('id'),
    )
    .deleteFrom('attachmentPieces')
    .where('attachmentId', 'in', eb => eb.selectFrom('emptied').select('id'))
    .returning('objectKey')
    .execute();
  await discardPieces(container, dropped);
}
