import { startTestServer } from '../../server/test/support';
import { createFakeClock } from '../fakes';
import { makeRoomForLoads } from './backups';

/** The real server, and a second one with an empty database for backups to be restored into. */
export async function startServers() {
  // Each schedule brings its own time and media.
  const current = { clock: createFakeClock(), media: new Map() };
  const shared = {
    clock: { now: () => new Date(current.clock.now()) },
    mediaStore: {
      put: async (key, parts) =>
        void current.media.set(key, Buffer.concat(parts)),
      get: async key =>
        current.media.has(key) ? Buffer.from(current.media.get(key)) : null,
      delete: async key => void current.media.delete(key),
    },
  };
  const live = await startTestServer(() => shared);
  const { secrets } = live.container;
  const spare = await startTestServer(() => ({ ...shared, secrets }));
  await makeRoomForLoads(spare.container.pool);

  // The server makes its keys on first use, and every backup must have them.
  const agency = await live.addAgency();
  await agency.submitVisit(await agency.addCase());

  return {
    current,
    live,
    spare,
    stop: () => Promise.all([live.stop(), spare.stop()]),
  };
}
