import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name, timeout, options) => ({
  test: { name, testTimeout: timeout, hookTimeout: timeout, ...options },
});

export default defineConfig({
  test: {
    // Vitest would use one of two cores, and too many workers run PostgreSQL out of connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      project('node', 60_000, {
        include: ['{domain/test,server/test,test}/**/*.test.ts'],
        exclude: ['test/{browser,system}/**'],
      }),
      project('browser', 180_000, {
        include: ['test/browser/**/*.test.ts'],
        globalSetup: 'test/browser/support/global-setup.ts',
      }),
      project('system', 180_000, { include: ['test/system/**/*.test.ts'] }),
    ],
  },
});
