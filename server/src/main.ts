import cluster from 'node:cluster';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { LIMITS, SECOND_MS } from '@doorproof/domain';
import { AggregatorRegistry, register } from 'prom-client';
import type { Container } from './container';
import { forkProcesses } from './runtime/fork-processes';
import type { Stop } from './runtime/listen';
import { serveMetrics } from './runtime/metrics';
import { openContainer } from './runtime/open-container';
import { runProgram } from './runtime/run-program';
import { serveApi } from './runtime/serve-api';
import { blame } from './settings/operator-error';
import { readSettings } from './settings/read-settings';
import type { Settings } from './settings/settings-schema';

// By then, every phone that was waiting for a reply has given up.
const LONGEST_STOP_MS = LIMITS.requestTimeoutMs + 5 * SECOND_MS;

async function tryMediaStore({ mediaStore }: Container): Promise<void> {
  const key = `probe-${randomUUID()}`;
  await mediaStore.put(key, [Buffer.from(key)]);
  await mediaStore.delete(key);
}

async function start(
  container: Container,
  settings: Settings,
): Promise<Stop[]> {
  const { PROCESSES, METRICS_HOST: host, METRICS_PORT: port } = settings;
  const serveHere = () =>
    serveApi(container, settings, join(import.meta.dirname, 'desk'));
  // In a forked process, this answers the first one's requests for metrics.
  const allProcesses = new AggregatorRegistry();
  if (cluster.isWorker) {
    return [await serveHere()];
  }

  await tryMediaStore(container).catch(
    blame(
      `${settings.S3_BUCKET ? 'S3_BUCKET' : 'MEDIA_DIR'} cannot be written to`,
    ),
  );
  const forks = PROCESSES > 1;
  const stop = await (forks
    ? forkProcesses(PROCESSES, container.logger)
    : serveHere());
  const readMetrics = () =>
    forks ? allProcesses.clusterMetrics() : register.metrics();
  return port
    ? [stop, await serveMetrics(container.db, { host, port }, readMetrics)]
    : [stop];
}

await runProgram(import.meta.dirname, async () => {
  const settings = readSettings(process.env);
  const container = await openContainer(settings);
  const stops = await start(container, settings);

  const signal = await new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  container.logger.info({ signal }, 'Stopping');
  await Promise.race([
    Promise.all(stops.map(stop => stop())).then(() => container.pool.end()),
    setTimeout(LONGEST_STOP_MS),
  ]);
  process.exit();
});
