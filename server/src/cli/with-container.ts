import type { Container } from '../container';
import { openContainer } from '../runtime/open-container';
import { readSettings } from '../settings/read-settings';

/** Does a command's work with the server's own settings, and as much time as it needs. */
export async function withContainer(
  work: (container: Container) => Promise<void>,
): Promise<void> {
  const container = await openContainer({
    ...readSettings(process.env),
    DATABASE_TIMEOUT_S: 0,
  });
  await work(container).finally(() => container.pool.end());
}
