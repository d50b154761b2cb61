import { SECOND_MS } from '@doorproof/domain';

const PAUSE_MS = 2 * SECOND_MS;

/** Prints a line every few seconds, on stderr, so that a script can read the result alone. */
export function progressPrinter(): (line: string) => void {
  let printedAt = performance.now();
  return line => {
    if (performance.now() - printedAt >= PAUSE_MS) {
      printedAt = performance.now();
      console.error(line);
    }
  };
}
