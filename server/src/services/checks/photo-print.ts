import { createHash } from 'node:crypto';
import { openPicture } from '../media/pictures';

const WIDTH = 32;
const FULL_HEIGHT = 25;
// The bottom quarter is left out, because that is where the stamp goes.
const HEIGHT = 18;
const EDGES = 2 * (WIDTH - 1) * (HEIGHT - 1);

// A JPEG decoder that shrinks also trims up to a pixel, which would shift a copy by a whole cell.
// So it stops at four pixels a cell, and the last step is ours.
const CELL_PX = 4;
const CELL_WEIGHTS = [1, 3, 5, 7, 7, 5, 3, 1].map(weight => weight / 32);
const WIDTH_PX = (WIDTH + 1) * CELL_PX;

const BUCKET_BITS = 32;
const DOUBTFUL_BITS = 7;

const DETAIL_CONTRAST = 12;
const FEWEST_DETAILS = 30;

// Stored buckets depend on these random directions, so the seed must never change.
const DIRECTIONS = Int16Array.from(
  createHash('shake256', { outputLength: BUCKET_BITS * EDGES })
    .update('photo print 1')
    .digest(),
  byte => (byte & 1 ? 1 : -1),
);

function cellAt(pixels: Uint8Array, index: number): number {
  const corner =
    (Math.floor(index / WIDTH) * WIDTH_PX + (index % WIDTH)) * CELL_PX;
  let sum = 0;
  for (let y = 0; y < CELL_WEIGHTS.length; y++) {
    for (let x = 0; x < CELL_WEIGHTS.length; x++) {
      sum +=
        CELL_WEIGHTS[y]! *
        CELL_WEIGHTS[x]! *
        pixels[corner + y * WIDTH_PX + x]!;
    }
  }
  return Math.round(sum);
}

/** Counts the cells that stand out from their neighbours, as none does in the dark or on a bare wall. */
function countDetails(cells: Uint8Array): number {
  let details = 0;
  for (let y = 1; y < HEIGHT - 1; y++) {
    for (let at = y * WIDTH + 1; at < (y + 1) * WIDTH - 1; at++) {
      const around =
        cells[at - 1]! +
        cells[at + 1]! +
        cells[at - WIDTH]! +
        cells[at + WIDTH]!;
      details += Number(Math.abs(4 * cells[at]! - around) > DETAIL_CONTRAST);
    }
  }
  return details;
}

/** A tiny grey copy of a photo. Null when it can't be decoded, or shows too little to be told from others. */
export async function miniatureOf(photo: Buffer): Promise<Buffer | null> {
  const pixels = await openPicture(photo)
    .resize(WIDTH_PX, FULL_HEIGHT * CELL_PX, { fit: 'fill', kernel: 'linear' })
    .extract({
      left: 0,
      top: 0,
      width: WIDTH_PX,
      height: (HEIGHT + 1) * CELL_PX,
    })
    // Unlike `greyscale`, this comes after the shrinking, and so has far fewer pixels to convert.
    .toColourspace('b-w')
    .raw()
    .toBuffer()
    .catch(() => null);
  if (!pixels) {
    return null;
  }
  const cells = new Uint8Array(WIDTH * HEIGHT).map((_, index) =>
    cellAt(pixels, index),
  );
  return countDetails(cells) >= FEWEST_DETAILS ? Buffer.from(cells) : null;
}

/** The steps in brightness from cell to cell. Unlike the cells, they differ widely between any two streets. */
function edgesOf(cells: Uint8Array): Int16Array {
  const edges = new Int16Array(EDGES);
  let next = 0;
  for (let y = 0; y < HEIGHT - 1; y++) {
    for (let at = y * WIDTH; at < (y + 1) * WIDTH - 1; at++) {
      edges[next++] = cells[at + 1]! - cells[at]!;
      edges[next++] = cells[at + WIDTH]! - cells[at]!;
    }
  }
  return edges;
}

function dot(edges: Int16Array, other: Int16Array): number {
  let sum = 0;
  for (let index = 0; index < EDGES; index++) {
    sum += edges[index]! * other[index]!;
  }
  return sum;
}

/** 1 for the same picture, and near 0 for unrelated ones. */
export function likeness(one: Uint8Array, other: Uint8Array): number {
  const [a, b] = [edgesOf(one), edgesOf(other)];
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
}

/**
 * The picture's own bucket, then those that a copy may have fallen into. Each bit says on which
 * side of a random plane the picture lies, and a copy can cross only the planes that are near.
 */
export function bucketsOf(
  miniature: Uint8Array,
): [own: number, ...near: number[]] {
  const edges = edgesOf(miniature);
  const planes = Array.from({ length: BUCKET_BITS }, (_, bit) => ({
    mask: 1 << bit,
    side: dot(edges, DIRECTIONS.subarray(bit * EDGES)),
  }));
  const buckets: [number, ...number[]] = [
    planes.reduce((bits, { mask, side }) => (side > 0 ? bits | mask : bits), 0),
  ];
  planes.sort((a, b) => Math.abs(a.side) - Math.abs(b.side));
  for (const { mask } of planes.slice(0, DOUBTFUL_BITS)) {
    buckets.push(...buckets.map(bucket => bucket ^ mask));
  }
  return buckets;
}
