import { once } from 'node:events';
import type { Server } from 'node:http';

/** Takes no new work, and resolves when what is under way has ended. */
export type Stop = () => Promise<void>;

const IDLE_SWEEP_MS = 100;

export async function listen(
  server: Server,
  host: string | undefined,
  port: number,
): Promise<Stop> {
  await once(server.listen({ host, port }), 'listening');
  return async () => {
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const sweep = setInterval(
      () => server.closeIdleConnections(),
      IDLE_SWEEP_MS,
    );
    await once(server.close(), 'close');
    clearInterval(sweep);
  };
}
