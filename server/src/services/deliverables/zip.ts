import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  content: Buffer | AsyncIterable<Buffer>;
}

/** Streams a zip, taking each entry only once the reader has had the one before. */
export function zipOf(
  entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>,
  mtime: Date,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abandoned = new AbortController();
  output.on('close', () => abandoned.abort());

  async function fill() {
    for await (const { name, content } of entries) {
      const source = Readable.from(content, {
        objectMode: false,
        signal: abandoned.signal,
      });
      // Photos and PDFs are compressed already.
      zip.addReadStream(source, name, { mtime, compress: false });
      await finished(source);
    }
    zip.end();
  }

  // A failure must break the download, or a short zip could pass for a whole one.
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
