import { MB, SECOND_MS } from '@doorproof/domain';

// Far inside the request timeout, and short enough that a dropped piece wastes little.
const PIECE_MS = 2.5 * SECOND_MS;
const SMALLEST_BYTES = 12 * 1024;
const LARGEST_BYTES = 2 * MB;

const sizeAt = (bytes: number, ms: number) =>
  Math.round(
    Math.min(LARGEST_BYTES, Math.max(SMALLEST_BYTES, (bytes * PIECE_MS) / ms)),
  );

/** Sizes the next piece of a file by how fast the last request went. */
export function createLinkGauge() {
  let pieceBytes = SMALLEST_BYTES;

  return {
    pieceBytes: () => pieceBytes,

    carried(bytes: number, ms: number): void {
      // A small, quick request is mostly latency, so it can't show that the link is slow.
      const size = sizeAt(bytes, ms);
      pieceBytes = ms < PIECE_MS ? Math.max(pieceBytes, size) : size;
    },

    forget(): void {
      pieceBytes = SMALLEST_BYTES;
    },
  };
}
