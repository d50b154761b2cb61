import { SECOND_MS } from '@doorproof/domain';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Histogram } from 'prom-client';

// nginx's status for a caller who left before the reply was complete.
const CALLER_LEFT = 499;

/** Times and logs each request under its route's name. A URL is never kept: a search spells a customer's name. */
export function observeRequests(logger: Logger): RequestHandler {
  const durations = new Histogram({
    name: 'doorproof_request_duration_seconds',
    help: 'Time from the head of a request to the end of its reply',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 20],
  });
  return ({ method }, response, next) => {
    const stopTimer = durations.startTimer();
    response.once('close', () => {
      const route = String(response.locals.route ?? 'other');
      const status = response.writableFinished
        ? response.statusCode
        : CALLER_LEFT;
      const ms = Math.round(stopTimer({ route, status }) * SECOND_MS);
      logger.info({ method, route, status, ms }, 'Request');
    });
    next();
  };
}
