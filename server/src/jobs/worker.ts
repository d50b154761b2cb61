import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@doorproof/domain';
import {
  Logger,
  runOnce,
  runTaskList,
  type Task,
  type WorkerEvents,
  type WorkerPoolOptions,
} from 'graphile-worker';
import { JOBS } from '.';
import type { Container } from '../container';
import { BACKGROUND } from './enqueue';

const CONCURRENT_JOBS = 4;
// The other places stay free for mail.
const CONCURRENT_BACKGROUND_JOBS = 2;
const BACKGROUND_GAP_WHEN_BUSY_MS = SECOND_MS;

const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

const tasksOf = (container: Container) =>
  Object.fromEntries(
    Object.entries(JOBS).map(([name, job]): [string, Task] => [
      name,
      // `enqueue` has already matched the payload with the job's name.
      payload => job(container, payload as never),
    ]),
  );

const optionsOf = ({ logger }: Container) =>
  ({
    noHandleSignals: true,
    // Only the message: an error's other fields can quote a row.
    logger: new Logger(
      () => (level, message) => logger[LOG_LEVELS[level]](message),
    ),
    // Only when batched is a job's result written again after a database outage.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  }) satisfies WorkerPoolOptions;

/** Runs jobs until none is due. */
export const runDueJobs = (container: Container): Promise<void> =>
  runOnce(
    { ...optionsOf(container), pgPool: container.pool },
    tasksOf(container),
  );

/**
 * Runs jobs as they come, and holds one of the pool's connections to hear of them.
 * While `isBusy`, background work slows to a trickle, which keeps it from starving.
 */
export function startWorker(
  container: Container,
  isBusy: () => boolean = () => false,
): { stop(): Promise<void> } {
  const inBackground = new Set<string>();
  let lastBegunAt = 0;
  const mustYield = () =>
    inBackground.size >= CONCURRENT_BACKGROUND_JOBS ||
    (isBusy() && performance.now() - lastBegunAt < BACKGROUND_GAP_WHEN_BUSY_MS);

  const events: WorkerEvents = new EventEmitter();
  events.on('job:start', ({ job }) => {
    if (job.flags?.[BACKGROUND]) {
      inBackground.add(job.id);
      lastBegunAt = performance.now();
    }
  });
  events.on('job:complete', ({ job }) => inBackground.delete(job.id));

  const workers = runTaskList(
    {
      ...optionsOf(container),
      events,
      concurrency: CONCURRENT_JOBS,
      forbiddenFlags: () => (mustYield() ? [BACKGROUND] : null),
    },
    tasksOf(container),
    container.pool,
  );
  return {
    async stop() {
      await workers.gracefulShutdown();
    },
  };
}
