import { vi } from 'vitest';

/** The first truthy value that `read` gives. */
export const eventually = <Value>(read: () => Value | Promise<Value>) =>
  vi.waitUntil(read, { timeout: 60_000, interval: 50 });
