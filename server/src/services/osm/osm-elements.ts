import { open, type FileHandle } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../settings/operator-error';

export type Tags = Partial<Record<string, string>>;

interface Element {
  id: number;
  tags?: Tags;
}
export interface OsmNode extends Element {
  type: 'node';
  lat: number;
  lon: number;
}
export interface OsmWay extends Element {
  type: 'way';
  refs: number[];
}
export interface OsmRelation extends Element {
  type: 'relation';
  members: { type: string; ref: number; role: string }[];
}
export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** A file that can't be used as an extract. The message says why and what to do. */
export class ExtractError extends OperatorError {}

const SIGNATURE = 'OSMHeader';

/** The parser throws on bad input, which inside a stream would end the process. */
class GuardedParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: TransformCallback,
  ) {
    guard(() => super._transform(chunk, encoding, done), done);
  }

  override _flush(done: TransformCallback) {
    guard(() => super._flush(done), done);
  }
}

function guard(parse: () => void, done: TransformCallback) {
  try {
    parse();
  } catch (cause) {
    const message = 'The extract is cut off or damaged. Download it again.';
    done(new ExtractError(message, { cause }));
  }
}

async function requireSignature(handle: FileHandle, file: string) {
  const start = Buffer.alloc(32);
  if ((await handle.stat()).isFile()) await handle.read(start, 0, 32, 0);
  if (!start.includes(SIGNATURE)) {
    throw new ExtractError(
      `${file} is not an OpenStreetMap extract in .osm.pbf format.`,
    );
  }
}

/** Yields an extract's elements a block at a time, in the file's order. */
export async function* readElements(
  file: string,
  onProgress?: (share: number) => void,
): AsyncGenerator<OsmElement[]> {
  const handle = await open(file).catch((cause: unknown) => {
    throw new ExtractError(`${file} can't be opened.`, { cause });
  });
  try {
    await requireSignature(handle, file);
    const { size } = await handle.stat();
    const bytes = handle.createReadStream({ start: 0 });
    const blocks: AsyncIterable<OsmElement[]> = pipeline(
      bytes,
      new GuardedParser({ withTags: true }, { readableHighWaterMark: 1 }),
      // A failure reaches the loop below.
      () => {},
    );
    for await (const block of blocks) {
      // The file's header comes as a block too, but has no type.
      if (block[0]?.type) yield block;
      onProgress?.(bytes.bytesRead / size);
    }
  } finally {
    await handle.close();
  }
}
