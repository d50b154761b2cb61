import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { Row, SheetOptions } from 'write-excel-file/node';

const library = createRequire(import.meta.url).resolve('write-excel-file/node');

// Given as text, so that it is the same whether the server runs from source or as a bundle.
const THREAD = `
  const { parentPort, workerData: { library, rows, options } } = require('node:worker_threads');
  require(library)(rows, options).toBuffer().then(file => parentPort.postMessage(file));`;

const oneAtATime = pLimit(1);

/** The library works for seconds without a pause, which on the main thread would hold up every upload. */
export const writeSheet = (
  rows: Row[],
  options: SheetOptions<Buffer>,
): Promise<Buffer> =>
  oneAtATime(async () => {
    const workerData = { library, rows, options };
    const thread = new Worker(THREAD, { eval: true, execArgv: [], workerData });
    const [file] = (await once(thread, 'message')) as [Uint8Array];
    return Buffer.from(file);
  });
