import cluster from 'node:cluster';
import { once } from 'node:events';
import { SECOND_MS } from '@doorproof/domain';
import type { Logger } from 'pino';
import { OperatorError } from '../settings/operator-error';
import type { Stop } from './listen';

const RESTART_PAUSE_MS = SECOND_MS;

const forkUntilListening = () =>
  new Promise((resolve, reject) =>
    cluster
      .fork()
      .once('listening', resolve)
      .once('exit', () =>
        reject(new OperatorError('A server process could not start.')),
      ),
  );

/** Runs this program `count` more times on one port, and replaces a process that dies. */
export async function forkProcesses(
  count: number,
  logger: Logger,
): Promise<Stop> {
  let stopping = false;
  cluster.on('exit', (worker, code, signal) => {
    if (!stopping) {
      logger.error(
        { endedPid: worker.process.pid, code, signal },
        'A server process ended',
      );
      setTimeout(() => stopping || cluster.fork(), RESTART_PAUSE_MS);
    }
  });
  await Promise.all(Array.from({ length: count }, forkUntilListening));

  return async () => {
    stopping = true;
    const children = Object.values(cluster.workers ?? {}).flatMap(
      worker => worker?.process ?? [],
    );
    await Promise.all(
      children.filter(child => child.kill()).map(child => once(child, 'exit')),
    );
  };
}
