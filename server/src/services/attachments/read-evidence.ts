import { readObject, type MediaAccess } from '../media/encrypted-objects';
import { piecesOf, type Piece } from './pieces';

export async function* readPieces(
  access: MediaAccess,
  pieces: readonly Piece[],
): AsyncIterable<Buffer> {
  for (const { objectKey } of pieces) {
    yield await readObject(access, objectKey);
  }
}

/** The bytes of a file, a piece at a time. The caller has settled who may read it. */
export async function* readEvidence(
  access: MediaAccess,
  attachmentId: string,
): AsyncIterable<Buffer> {
  yield* readPieces(access, await piecesOf(access.db, { id: attachmentId }));
}

export async function readWholeEvidence(
  access: MediaAccess,
  attachmentId: string,
): Promise<Buffer> {
  const pieces: Buffer[] = [];
  for await (const piece of readEvidence(access, attachmentId)) {
    pieces.push(piece);
  }
  // Most photos are one piece, and a copy of each would keep the garbage collector busy.
  return pieces.length === 1 ? pieces[0]! : Buffer.concat(pieces);
}
