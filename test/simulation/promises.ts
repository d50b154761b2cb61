import { deepStrictEqual, ok, strictEqual } from 'node:assert';
import { LISTED_STATUSES, TRANSITIONS } from '@doorproof/domain';
import { selectShownCases } from '../../src/redux';

/** A restore can undo an assignment, and the server takes no visit from a stranger to the case. */
function isStranded(
  world,
  { ownerId, record },
  serverIds: Set<string>,
): boolean {
  const heldAtBackup = () =>
    JSON.parse(world.backup.rows.case_holders).some(
      holder => holder.case_id === record.caseId && holder.user_id === ownerId,
    );
  return (
    world.server === world.servers.spare &&
    !serverIds.has(record.id) &&
    !heldAtBackup()
  );
}

const recordIdsIn = caseFiles =>
  new Set<string>(
    caseFiles.flatMap(file => file.verifications.map(({ id }) => id)),
  );

export function checkPhone(world, { app }, caseFiles) {
  const { user } = app.state.session;
  const stuck = app.outbox.filter(
    ({ state, visit }) =>
      state !== 'delivered' &&
      !(state === 'failed' && isStranded(world, visit, recordIdsIn(caseFiles))),
  );
  ok(stuck.length === 0, `Stuck: ${JSON.stringify(stuck)}`);

  // Only a draft may make the phone show another status than the server has.
  const rowOf = ({ id, status, updatedAt }) =>
    [id, updatedAt, app.draftOf({ id }) ? 'draft' : status].join(' ');
  const onServer = caseFiles
    .map(file => file.case)
    .filter(
      ({ assigneeId, status }) =>
        assigneeId === user.id && LISTED_STATUSES.includes(status),
    );
  deepStrictEqual(
    selectShownCases(app.state).map(rowOf).sort(),
    onServer.map(rowOf).sort(),
  );
}

export function checkHistory({ case: { status }, events, verifications }) {
  let reached = null;
  for (const { action, fromStatus, toStatus } of events) {
    const { from = [reached], to = reached ?? 'assigned' } =
      TRANSITIONS[action] ?? {};
    ok(
      fromStatus === reached && from.includes(fromStatus) && toStatus === to,
      `Illegal history: ${action} from ${fromStatus} to ${toStatus}, at ${reached}`,
    );
    reached = toStatus;
  }
  strictEqual(reached, status, 'Illegal history: it ends in another status');
  strictEqual(
    events.filter(({ action }) => action === 'submit').length,
    verifications.filter(({ state }) => state === 'accepted').length,
    'Doubled: a Submitted event',
  );
}

/** Resolves to how each promised visit ended. */
export async function checkVisits(world, caseFiles) {
  const stored = caseFiles.flatMap(file => file.verifications);
  ok(
    stored.every(({ id }) => world.promised.has(id)),
    'Doubled: a visit that nobody submitted',
  );
  const remarks = stored
    .filter(visit => !visit.incomplete)
    .map(visit => visit.remarks);
  strictEqual(
    new Set(remarks).size,
    remarks.length,
    'Doubled: one visit under two ids',
  );

  const endings = [];
  for (const promised of world.promised.values()) {
    const { record } = promised;
    if (isStranded(world, promised, recordIdsIn(caseFiles))) {
      const held = world.handsets.flatMap(({ app }) =>
        Object.values(app.state.visits.byId),
      );
      ok(
        held.some(visit => visit.record.id === record.id && visit.fault),
        'Lost: a stranded visit',
      );
      endings.push('stranded');
      continue;
    }
    const found = stored.find(({ id }) => id === record.id);
    ok(found && found.state !== 'receiving', `Lost: ${record.remarks}`);
    strictEqual(found.remarks, record.remarks);
    strictEqual(found.attachments.length, record.attachments.length);
    for (const [index, { remoteHandle }] of found.attachments.entries()) {
      ok(remoteHandle, `Lost: a file of a ${found.state} visit`);
      const bytes = await world.asSupervisor('getAttachment', {
        params: { remoteHandle },
      });
      ok(
        bytes.equals(world.originals.get(record.attachments[index].sha256)),
        'Altered: a file',
      );
    }
    endings.push(found.attempt > 1 ? 'acceptedAgain' : found.state);
  }
  return endings;
}

export function checkFolder({ app, phone }) {
  const listed = Object.values(app.state.visits.byId).flatMap(visit =>
    visit.record.attachments.map(file => file.storedAs),
  );
  deepStrictEqual(
    new Set(phone.storage.folder.keys()),
    new Set(listed),
    "Orphaned or missing: a phone's files are not those that its visits list",
  );
  strictEqual(phone.storage.loose.size, 0, 'Orphaned: plaintext');
}
