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

export async function joinPieces(
  access: MediaAccess,
  pieces: readonly Piece[],
): Promise<Buffer> {
  const parts: Buffer[] = [];
  for await (const part of readPieces(access, pieces)) {
    parts.push(part);
  }
  // Most photos are one piece, and a copy of each would keep the garbage collector busy.
  return parts.length === 1 ? parts[0]! : Buffer.concat(parts);
}

export const readWholeEvidence = async (
  access: MediaAccess,
  attachmentId: string,
): Promise<Buffer> =>
  joinPieces(access, await piecesOf(access.db, { id: attachmentId }));
