import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { MINUTE_MS, SECOND_MS } from '@doorproof/domain';
import { collectDefaultMetrics } from 'prom-client';
import { createApp } from '../app';
import type { Container } from '../container';
import { limitRequests } from '../http/capacity';
import { messageClassesFor } from '../http/message-classes';
import { startWorker } from '../jobs/worker';
import { blame } from '../settings/operator-error';
import type { Settings } from '../settings/settings-schema';
import { listen, type Stop } from './listen';
import { observeRequests } from './observe-requests';
import { rushMeter } from './rush-meter';

const TIMEOUTS = {
  headersTimeout: 30 * SECOND_MS,
  requestTimeout: 2 * MINUTE_MS,
  // Longer than a phone waits between syncs, and than most proxies keep an idle connection.
  keepAliveTimeout: 75 * SECOND_MS,
};
// Frees the place, and the database cursor, of a download that nobody reads any more.
const SILENCE_MS = 2 * MINUTE_MS;

/** Serves the API and the desk, and runs jobs, in this process. */
export async function serveApi(
  outside: Container,
  settings: Settings,
  deskFolder: string,
): Promise<Stop> {
  const container = { ...outside, mapFolder: join(deskFolder, 'map') };
  const rush = rushMeter();
  const app = createApp(container, {
    deskFolder,
    front: [
      observeRequests(container.logger),
      rush.count,
      limitRequests(settings.MAX_REQUESTS),
    ],
  });
  collectDefaultMetrics();

  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key, PORT: port } = settings;
  const options = { ...TIMEOUTS, ...messageClassesFor(app) };
  const server = cert
    ? https.createServer({ ...options, cert, key }, app)
    : http.createServer(options, app);
  // Unless told otherwise, plain HTTP is offered only to a proxy on this machine.
  const host = settings.HOST ?? (cert ? undefined : '127.0.0.1');
  const stopListening = await listen(
    server.setTimeout(SILENCE_MS),
    host,
    port,
  ).catch(blame('HOST and PORT cannot be listened on'));
  const worker = startWorker(container, rush.isRush);
  container.logger.info({ host, port, tls: Boolean(cert) }, 'Listening');

  return async () => {
    await Promise.all([stopListening(), worker.stop()]);
  };
}
