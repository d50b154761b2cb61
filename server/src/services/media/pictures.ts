import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

// Above any phone's camera, and far below what a small crafted file can claim.
const MOST_PIXELS = 64_000_000;

// No picture is opened twice, so a cache would only hold on to memory.
sharp.cache(false);

/** Decodes evidence the right way up, and forgives the small faults that cameras leave. */
export const openPicture = (bytes: Buffer): Sharp =>
  sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MOST_PIXELS,
  });

// Decoding shares Node's four threads with file writes, and a large picture takes hundreds of MB.
const inTurn = pLimit(2);

/** An upright JPEG whose long edge is at most `edgePx`. Null when the picture can't be decoded. */
export const shrinkPicture = (
  bytes: Buffer,
  edgePx: number,
): Promise<Buffer | null> =>
  inTurn(() =>
    openPicture(bytes)
      .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  ).catch(() => null);
