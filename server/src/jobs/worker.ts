import { EventEmitter } from 'node:events';
import { HOUR_MS, SECOND_MS } from '@doorproof/domain';
import {
  Logger,
  runOnce,
  runTaskList,
  type Job as QueuedJob,
  type Task,
  type WorkerEvents,
  type WorkerPoolOptions,
} from 'graphile-worker';
import { JOBS } from '.';
import type { Container } from '../container';
import { codeOf } from '../db/failures';
import { forgetExpired } from '../services/accounts/forget-expired';
import { BACKGROUND } from './enqueue';
import { freeAbandonedJobs, LEASE_CHECK_MS, renewLease } from './leases';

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

const isBackground = (job: QueuedJob) => job.flags?.[BACKGROUND];

function watchRunningJobs(isBusy: () => boolean) {
  const begunAt = new Map<QueuedJob, number>();
  let backgroundBegunAt = -Infinity;
  const since = (moment: number) => performance.now() - moment;

  const events: WorkerEvents = new EventEmitter();
  events.on('job:complete', ({ job }) => begunAt.delete(job));
  events.on('job:start', ({ job }) => {
    begunAt.set(job, performance.now());
    if (isBackground(job)) {
      backgroundBegunAt = performance.now();
    }
  });

  return {
    events,
    anyIsLong: () =>
      [...begunAt.values()].some(moment => since(moment) > LEASE_CHECK_MS),
    backgroundMustWait: () =>
      [...begunAt.keys()].filter(isBackground).length >=
        CONCURRENT_BACKGROUND_JOBS ||
      (isBusy() && since(backgroundBegunAt) < BACKGROUND_GAP_WHEN_BUSY_MS),
  };
}

function repeat(
  { logger }: Container,
  everyMs: number,
  chore: () => Promise<void>,
) {
  const warn = (error: unknown) =>
    logger.warn({ code: codeOf(error) }, 'A routine chore failed');
  return setInterval(() => void chore().catch(warn), everyMs);
}

/**
 * Runs jobs as they come, and holds one of the pool's connections to hear of them.
 * While `isBusy`, background work slows to a trickle, which keeps it from starving.
 */
export function startWorker(
  container: Container,
  isBusy: () => boolean = () => false,
): { stop(): Promise<void> } {
  const running = watchRunningJobs(isBusy);
  const options = {
    ...optionsOf(container),
    events: running.events,
    concurrency: CONCURRENT_JOBS,
    forbiddenFlags: () => (running.backgroundMustWait() ? [BACKGROUND] : null),
  };
  let hasGivenUp = false;
  const start = () => {
    const started = runTaskList(options, tasksOf(container), container.pool);
    hasGivenUp = false;
    void Promise.allSettled([started.promise]).then(() => (hasGivenUp = true));
    return started;
  };
  let worker = start();

  const timers = [
    repeat(container, HOUR_MS, () => forgetExpired(container)),
    repeat(container, LEASE_CHECK_MS, async () => {
      // The library gives up when it can't record a result for some minutes.
      worker = hasGivenUp ? start() : worker;
      if (running.anyIsLong()) {
        await renewLease(container.db, worker.id);
      }
      await freeAbandonedJobs(container.db);
    }),
  ];
  return {
    async stop() {
      timers.forEach(clearInterval);
      await worker.gracefulShutdown();
    },
  };
}
