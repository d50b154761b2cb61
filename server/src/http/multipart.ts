import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Readable } from 'node:stream';
import { Refusal } from '@doorproof/domain';
import busboy, { type Busboy } from 'busboy';

/** Read once. Throws a Refusal when the file is over the route's limit or is cut short. */
export type Upload = AsyncIterable<Buffer>;

interface Multipart {
  fields: Record<string, string>;
  file: Upload;
}

async function* chunksOf(stream: Readable): Upload {
  try {
    yield* stream;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('bad_request');
  }
}

function parserFor({ headers }: IncomingMessage, maxBytes: number): Busboy {
  // Busboy calls a file truncated as soon as it reaches the limit, and ours is inclusive.
  const limits = {
    fields: 32,
    fieldSize: 16_384,
    files: 1,
    fileSize: maxBytes + 1,
  };
  try {
    return busboy({ headers, limits });
  } catch {
    throw new Refusal('bad_request');
  }
}

/** Resolves when the file begins, with the text fields that came before it. */
export function readMultipart(
  request: IncomingMessage,
  response: ServerResponse,
  maxBytes: number,
): Promise<Multipart> {
  const parser = parserFor(request, maxBytes);
  const fields = new Map<string, string>();
  // A sender that is still writing only sees an early reply once the rest has been read.
  const discardRest = () => {
    request.unpipe(parser).resume();
    parser.destroy();
  };

  return new Promise((resolve, reject) => {
    const refuse = () => reject(new Refusal('bad_request'));
    const askForFile = () =>
      reject(Refusal.invalid({ field: 'file', code: 'required' }));
    parser
      .on('error', refuse)
      .on('close', askForFile)
      .on('field', (name, value) => fields.set(name, value))
      .on('file', (_field, stream) => {
        parser.off('close', askForFile);
        stream
          .on('error', refuse)
          .on('limit', () => stream.destroy(Refusal.tooLarge(maxBytes)));
        resolve({
          fields: Object.fromEntries(fields),
          file: chunksOf(stream),
        });
      });
    if (response.closed) {
      discardRest();
    } else {
      response.once('close', discardRest);
      request.pipe(parser);
    }
  });
}
