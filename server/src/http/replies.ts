import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** What the handler of a route that `produces` a file returns. */
export interface FileReply {
  content: string | Uint8Array | AsyncIterable<string | Uint8Array>;
  /** Takes the place of the route's media type. */
  type?: string;
  /** Offers the reply as a download. */
  fileName?: string;
  sizeBytes?: number;
}

export function sendJson(response: Response, status: number, body: unknown) {
  response.status(status).setHeader('Cache-Control', 'no-store');
  if (body !== undefined) {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
  }
  response.end(JSON.stringify(body));
}

export async function sendFile(
  response: Response,
  routeType: string,
  { content, type = routeType, fileName, sizeBytes }: FileReply,
): Promise<void> {
  const isWhole = typeof content === 'string' || content instanceof Uint8Array;
  const source = Readable.from(isWhole ? [content] : content, {
    objectMode: false,
  });
  // Until the first bytes are in hand, a failure can still get a proper error reply.
  await once(source, 'readable');

  if (fileName) {
    response.attachment(fileName);
  }
  const length = isWhole ? Buffer.byteLength(content) : sizeBytes;
  if (length !== undefined) {
    response.setHeader('Content-Length', length);
  }
  response.type(type).setHeader('Cache-Control', 'no-store');
  await pipeline(source, response);
}
