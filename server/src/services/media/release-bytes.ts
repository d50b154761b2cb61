// V8 counts buffers against the room left in its heap. Left to it, the files of every few visits
// would start a collection of the whole heap, which doubles the cost of receiving them.

// Memory that is transferred to a closed port is freed. Node 20 has no `ArrayBuffer.transfer`.
const { port1: nowhere } = new MessageChannel();
nowhere.close();

/** Node cuts small buffers from memory that they share with others. */
const isPooled = (bytes: Uint8Array) => bytes.length <= Buffer.poolSize / 2;

/** Frees the memory behind the buffers at once. Every other view of it becomes empty too. */
export function releaseBytes(buffers: readonly Uint8Array[]): void {
  nowhere.postMessage(
    null,
    buffers
      .filter(bytes => !isPooled(bytes))
      .map(bytes => bytes.buffer as ArrayBuffer),
  );
}

/**
 * Passes chunks on to a reader that keeps none, and frees each when the stream has moved on to
 * other memory. The last is left alone, since its memory may hold whatever follows the stream.
 */
export async function* releasedAfterUse(
  chunks: AsyncIterable<Buffer>,
): AsyncIterable<Buffer> {
  let used: Buffer | undefined;
  for await (const chunk of chunks) {
    if (!isPooled(chunk)) {
      if (used && used.buffer !== chunk.buffer) {
        releaseBytes([used]);
      }
      used = chunk;
    }
    yield chunk;
  }
}
