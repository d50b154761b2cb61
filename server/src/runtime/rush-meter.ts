import { performance } from 'node:perf_hooks';
import { SECOND_MS } from '@doorproof/domain';
import type { RequestHandler } from 'express';

const RUSH = { eventLoopShare: 0.6, requestsPerSecond: 20 };

/** Tells whether requests kept this process busy in the last second. Jobs alone make no rush. */
export function rushMeter(): { count: RequestHandler; isRush: () => boolean } {
  let requests = 0;
  let isRush = false;
  let mark = performance.eventLoopUtilization();
  setInterval(() => {
    const { utilization } = performance.eventLoopUtilization(mark);
    isRush =
      utilization > RUSH.eventLoopShare && requests > RUSH.requestsPerSecond;
    mark = performance.eventLoopUtilization();
    requests = 0;
  }, SECOND_MS).unref();

  return {
    count(_request, _response, next) {
      requests++;
      next();
    },
    isRush: () => isRush,
  };
}
