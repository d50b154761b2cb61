import { MINUTE_MS } from '@doorproof/domain';
import type { AxiosAdapter } from 'axios';
import type { Clock } from '../../../src/platform';

export const pieceIn = (config): Blob | null =>
  config.data instanceof FormData ? (config.data.get('file') as Blob) : null;

/** Answers everything itself, as hotel Wi-Fi does. */
export const portal =
  (status: number, page = '<html>Log in to the Wi-Fi</html>'): AxiosAdapter =>
  async config => ({
    status,
    statusText: '',
    config,
    headers: { 'content-type': 'text/html' },
    data:
      config.responseType === 'arraybuffer'
        ? new TextEncoder().encode(page).buffer
        : page,
  });

const HEADER_BYTES = 700;
const ROUND_TRIP_MS = 300;

/** Carries 50 kbit/s, and cuts whatever is under way at the turn of each minute. */
export function slowLink(clock: Clock, onward: AxiosAdapter) {
  const tally = { fileBytes: 0, drops: 0, longestMs: 0 };

  async function cross(bytes: number) {
    const needsMs = ROUND_TRIP_MS / 2 + ((bytes + HEADER_BYTES) * 8) / 50;
    const leftMs = MINUTE_MS - (clock.elapsed() % MINUTE_MS);
    await new Promise<void>(done =>
      clock.after(Math.ceil(Math.min(needsMs, leftMs)), done),
    );
    if (needsMs > leftMs) {
      tally.drops += 1;
      throw new Error('Network Error');
    }
  }

  const carry: AxiosAdapter = async config => {
    const began = clock.elapsed();
    const piece = pieceIn(config);
    tally.fileBytes += piece?.size ?? 0;
    try {
      await cross(piece?.size ?? config.data?.length ?? 0);
      const reply = await onward(config);
      await cross(reply.data.length);
      return reply;
    } finally {
      tally.longestMs = Math.max(tally.longestMs, clock.elapsed() - began);
    }
  };
  return { carry, tally };
}
