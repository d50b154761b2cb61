import { deepStrictEqual } from 'node:assert';
import { HOUR_MS, isOpen, SECOND_MS } from '@doorproof/domain';
import { voidCursors } from '../../server/src/services/cases/change-feed';
import { selectCanStart, selectSaveState } from '../../src/redux';
import { settle } from '../fakes';
import { ANSWERS } from '../phone/support/running-app';
import { dumpOrganisation, loadOrganisation } from './backups';

const NOTE = 'Decided by the simulation.';

const among = (choices, pick: number) => choices[pick % choices.length];

async function pickCase(world, pick: number, fits: (found) => boolean) {
  const cases = await world.server.db
    .selectFrom('cases')
    .select(['id', 'status', 'assigneeId'])
    .where('id', 'in', world.caseIds)
    .orderBy('reference')
    .execute();
  return among(cases.filter(fits), pick) ?? {};
}

const stillOpen = ({ status }) => isOpen(status);

async function review(world, { pick, decision, by }) {
  const { id } = await pickCase(
    world,
    pick,
    ({ status, assigneeId }) =>
      status === 'submitted' && assigneeId === (by ?? assigneeId),
  );
  const body = { decision, note: NOTE };
  return id && world.asSupervisor('reviewCase', { params: { id }, body });
}

/** Nothing is awaited on the phone, because an app that is killed never answers. */
async function visit(world, { app, phone }, { pick, document, ending }) {
  const open = world.caseIds.filter(caseId =>
    selectCanStart(app.state, caseId),
  );
  const id =
    open.find(caseId => app.statusOf({ id: caseId }) === 'referred_back') ??
    among(open, pick);
  if (!id) {
    return;
  }
  const { platform, camera } = phone;
  const { drafts, capture, attachments } = app.field;
  void drafts.start(id);
  await settle();

  const remarks = `This is visit number ${++world.visitsMade} of the schedule.`;
  const taps = [
    draft => drafts.edit(draft.id, { ...ANSWERS, remarks }),
    draft => capture.begin(draft.id),
    () => world.clock.advance(SECOND_MS),
    draft => void attachments.takePhoto(draft.id, camera),
    draft =>
      void (
        draft.record.attachments.length < 2 &&
        attachments.takePhoto(draft.id, camera)
      ),
    draft =>
      void (document && attachments.pickDocument(draft.id, 'files', 'other')),
    draft => void (ending === 'discard' && drafts.discard(draft.id)),
    draft => void (ending === 'submit' && submit(world, drafts, draft)),
  ];
  for (const tap of taps) {
    const draft = phone.platform === platform && app.draftOf({ id });
    if (draft) {
      await tap(draft);
      await settle();
    }
  }
}

async function submit(world, drafts, { id, ownerId, record }) {
  if ((await drafts.submit(id)) === null) {
    world.promised.set(record.id, { ownerId, record });
  }
}

function spoilWrite(_, { phone }, { nth, how }) {
  let writes = 0;
  phone.storage.beforeWrite = () => {
    if (++writes !== nth) {
      return;
    }
    if (how === 'fail') {
      throw new Error('No space left on device');
    }
    return how === 'killBefore'
      ? phone.restart()
      : queueMicrotask(phone.restart);
  };
}

/** Opens the app if it was killed, which can happen again while it opens. */
async function revive(app) {
  while (app.state.startup.phase !== 'ready') {
    void app.runtime.startup.open();
    await settle();
  }
}

async function restart(_, { app }) {
  const { state } = app;
  await app.restart();
  await revive(app);
  for (const { id, stage, record } of Object.values(state.visits.byId)) {
    if (selectSaveState(state, id) === 'saved') {
      const found = app.state.visits.byId[id];
      deepStrictEqual(
        [found?.stage, found?.record],
        [stage, record],
        'Lost: what was shown as saved',
      );
    }
  }
}

async function reconnect(_, { phone, link }, { lasting }) {
  phone.online.set(false);
  phone.online.set(true);
  if (lasting) {
    await link.carryAll();
  }
}

const ON_A_PHONE = {
  visit,
  reconnect,
  spoilWrite,
  restart,

  async network(_, { link, app }, { fates }) {
    let asked = false;
    for (const fate of fates) {
      if (!(await link.carry(fate)) && !asked) {
        asked = true;
        await revive(app);
        void app.field.outbox.refresh();
        await settle();
      }
    }
  },

  loseSignal: (_, { phone }) => phone.online.set(false),

  /** The phone sends what it has, hears that a visit was referred back, and makes it again. */
  async visitAgain(world, handset, step) {
    const by = handset.app.state.session.user?.id;
    const catchUp = () => reconnect(world, handset, { lasting: true });
    if (handset.app.outbox.length > 0) {
      await catchUp();
    }
    if (await review(world, { ...step, decision: 'refer_back', by })) {
      await catchUp();
    }
    await revive(handset.app);
    await visit(world, handset, step);
  },

  async handOver(world, { app }, { executive }) {
    const { session } = app.runtime;
    void session.signOut();
    await settle();
    const { email, password } = world.executives[executive];
    void session.signIn({ email, password });
  },

  setClock: (_, { phone }, { offsetMs }) =>
    void (phone.clockOffsetMs = offsetMs),
};

const ELSEWHERE = {
  review,
  wait: (world, { ms }) => world.clock.sleep(ms),
  expireTokens: world => world.clock.sleep(HOUR_MS),
  lateArrivals: world => world.network.deliverLate(),

  async cancel(world, { pick }) {
    const { id, status } = await pickCase(world, pick, stillOpen);
    const params = { id };
    if (status === 'assigned') {
      await world.asSupervisor('updateCase', {
        params,
        body: { status: 'cancelled' },
      });
    } else if (id) {
      await world.asSupervisor('reassignCase', {
        params,
        body: { cancel: true, note: NOTE },
      });
    }
  },

  async reassign(world, { pick, executive }) {
    const { id, status } = await pickCase(world, pick, stillOpen);
    const body = { assigneeId: world.executives[executive].id, note: NOTE };
    if (id) {
      const route = status === 'assigned' ? 'updateCase' : 'reassignCase';
      await world.asSupervisor(route, { params: { id }, body });
    }
  },

  async backUp(world) {
    const { live, current } = world.servers;
    world.backup ??= {
      rows: await dumpOrganisation(live.container.pool, world.orgId),
      media: new Map(current.media),
    };
  },

  async restore(world) {
    const { spare, current } = world.servers;
    if (world.backup && world.server !== spare) {
      await loadOrganisation(spare.container.pool, world.backup.rows);
      await voidCursors(spare.db);
      current.media = world.backup.media;
      world.server = spare;
    }
  },
};

/** Opens each app that was killed, and notes every visit that one shows as on its way. */
export async function lookAtPhones(world) {
  await settle();
  for (const { app } of world.handsets) {
    await revive(app);
    for (const { stage, ownerId, record } of Object.values(
      app.state.visits.byId,
    )) {
      if (
        stage !== 'draft' &&
        stage !== 'discarded' &&
        !world.promised.has(record.id)
      ) {
        world.promised.set(record.id, { ownerId, record });
      }
    }
  }
}

export async function takeStep(world, step) {
  await (step.does in ON_A_PHONE
    ? ON_A_PHONE[step.does](world, world.handsets[step.phone], step)
    : ELSEWHERE[step.does](world, step));
  await lookAtPhones(world);
}
