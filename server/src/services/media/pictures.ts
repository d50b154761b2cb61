import sharp, { type Sharp } from 'sharp';

// Above any phone's camera, and far below what a small crafted file can claim.
const MOST_PIXELS = 64_000_000;

/** Decodes evidence the right way up, and forgives the small faults that cameras leave. */
export const openPicture = (bytes: Buffer): Sharp =>
  sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MOST_PIXELS,
  });
