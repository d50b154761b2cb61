import { deepStrictEqual } from 'node:assert';
import { LIMITS, MINUTE_MS } from '@doorproof/domain';
import fc from 'fast-check';
import { checkFolder, checkHistory, checkPhone, checkVisits } from './promises';
import { schedules } from './schedules';
import { startServers } from './servers';
import { lookAtPhones, takeStep } from './steps';
import { createWorld } from './world';

/** Nobody touches the phones until each has synced by itself, whatever its backoff. */
async function leaveAlone(world) {
  const backingOff = world.handsets.some(({ app }) =>
    app.outbox.some(({ visit }) => visit.retry),
  );
  await world.clock.sleep(backingOff ? LIMITS.retry.longestMs : MINUTE_MS);
  for (const { link } of world.handsets) {
    await link.carryAll();
  }
}

const readCaseFiles = world =>
  Promise.all(
    world.caseIds.map(id => world.asSupervisor('getCase', { params: { id } })),
  );

/** Twice, so that each phone also hears of what the others sent. */
async function restAndCheckPhones(world) {
  await leaveAlone(world);
  await leaveAlone(world);
  await lookAtPhones(world);
  const caseFiles = await readCaseFiles(world);
  world.handsets
    .filter(({ app }) => app.state.session.user)
    .forEach(handset => checkPhone(world, handset, caseFiles));
  return caseFiles;
}

/** Faults stop, and whoever has left work on a phone signs in to it again. */
async function heal(world) {
  await world.network.deliverLate();
  for (const { phone, link } of world.handsets) {
    phone.storage.beforeWrite = () => {};
    phone.online.set(true);
    await link.carryAll();
  }
  let caseFiles = await restAndCheckPhones(world);
  const checked = new Map(
    world.handsets.map(({ app }) => [app, app.state.session.user?.id]),
  );

  for (const owner of world.executives) {
    const left = world.handsets.filter(
      ({ app }) =>
        checked.get(app) !== owner.id &&
        Object.values(app.state.visits.byId).some(
          visit => visit.ownerId === owner.id,
        ),
    );
    for (const { app, link } of left) {
      await app.runtime.session.signOut();
      void app.signIn(owner);
      await link.carryAll();
    }
    caseFiles = left.length > 0 ? await restAndCheckPhones(world) : caseFiles;
  }
  return caseFiles;
}

async function play(servers, schedule): Promise<string[]> {
  const world = await createWorld(servers);
  for (const step of schedule) {
    await takeStep(world, step);
  }
  const caseFiles = await heal(world);

  deepStrictEqual(world.network.serverErrors, []);
  caseFiles.forEach(checkHistory);
  const endings = await checkVisits(world, caseFiles);
  for (const handset of world.handsets) {
    await handset.app.restart();
    checkFolder(handset);
  }
  return world.server === servers.spare ? [...endings, 'restores'] : endings;
}

/** Plays random schedules, and counts how their visits ended. A failure names its seed. */
export async function simulate(parameters: fc.Parameters<unknown>) {
  const servers = await startServers();
  const counts: Record<string, number> = {};
  let playing = Promise.resolve([]);
  const keepsItsPromises = fc.asyncProperty(schedules, async schedule => {
    playing = play(servers, schedule);
    for (const name of ['schedules', ...(await playing)]) {
      counts[name] = (counts[name] ?? 0) + 1;
    }
  });
  try {
    await fc.assert(keepsItsPromises, {
      unbiased: true,
      includeErrorInReport: true,
      ...parameters,
    });
  } finally {
    // A time limit abandons the schedule under way, which still needs its servers.
    await playing.catch(() => {});
    await servers.stop();
  }
  return counts;
}
