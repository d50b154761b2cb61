import {
  allows,
  assessVisit,
  forFormerHolder,
  isOpen,
  LIMITS,
  pointOf,
  Refusal,
  validateVisit,
  type ApiReply,
  type Case,
  type Submission,
  type Verification,
} from '@doorproof/domain';
import { sql } from 'kysely';
import type { Caller, Context } from '../../container';
import type { Db } from '../../db/database';
import { violates } from '../../db/failures';
import { prepared, type Slots } from '../../db/prepared';
import { insertRecordSet, recordSet } from '../../db/record-set';
import { chainKey } from '../audit/chain';
import { FILE_FIELDS, submissionFingerprint } from '../audit/fingerprints';
import { flagsMacOf } from '../audit/flags-mac';
import type { CaseChange } from '../cases/case-change';
import {
  caseFor,
  requireOnceHeld,
  seesCase,
  verificationFor,
} from '../cases/case-scope';
import { withCase } from '../cases/case-transaction';
import { reverseGeocode } from '../geocoding/reverse-geocode';
import { readVerifications, STORED_VISIT_FIELDS } from './read-verifications';

/** A submission, and what is known of it before its case is locked. */
interface Arrival {
  submission: Submission;
  contentHash: Buffer;
  chainKey: Buffer;
  sender: Caller;
  receivedAt: string;
  geocodedAddress: string | null;
  /** The phone's clock less the server's. */
  clockOffsetMs: number;
}

const insertVisit = prepared(
  (_, rows: Slots<{ visit: string; files: string }>) => sql`
    with visit as (${insertRecordSet('verifications', [...STORED_VISIT_FIELDS, 'orgId', 'contentHash'], rows.visit)})
    ${insertRecordSet('attachments', [...FILE_FIELDS, 'verificationId', 'position'], rows.files)}`,
);

/** Ownership comes before validation: a visit that can't count is kept as it stands. */
function judge(
  { before: visited }: CaseChange,
  arrival: Arrival,
): Verification {
  const { submission, sender, receivedAt, geocodedAddress } = arrival;
  const counts =
    !submission.incomplete &&
    visited.assigneeId === sender.id &&
    isOpen(visited.status);
  const problems = counts
    ? validateVisit(submission, submission.caseSeen ?? visited)
    : [];
  if (problems.length > 0) {
    throw Refusal.invalid(...problems);
  }
  return {
    ...submission,
    ...assessVisit(submission, visited, arrival.clockOffsetMs),
    executiveId: sender.id,
    executiveName: sender.name,
    state: counts ? 'receiving' : 'refused',
    attempt: null,
    geocodedAddress,
    checksPending: counts,
    receivedAt,
    attachments: submission.attachments.map(file => ({
      ...file,
      verificationId: submission.id,
      receivedBytes: 0,
      remoteHandle: null,
    })),
  };
}

async function admit(
  trx: Db,
  change: CaseChange,
  arrival: Arrival,
  earlier: Verification[],
): Promise<Verification> {
  const visit = judge(change, arrival);
  const stored = {
    ...visit,
    orgId: arrival.sender.orgId,
    contentHash: arrival.contentHash,
    flagsMac: flagsMacOf(arrival.chainKey, visit),
  };
  await insertVisit(trx, {
    visit: recordSet([{ ...stored, attachments: undefined }]),
    files: recordSet(
      visit.attachments.map((file, position) => ({ ...file, position })),
    ),
  });
  if (visit.state === 'refused') {
    change.refuse(stored);
    return visit;
  }

  const replaced = earlier.find(({ state }) => state === 'receiving');
  if (replaced) {
    await trx
      .updateTable('verifications')
      .set({ state: 'superseded', checksPending: false })
      .where('id', '=', replaced.id)
      .execute();
  }
  if (allows(change.current.status, 'start')) {
    change.move('start', { verificationId: visit.id });
  }
  if (visit.submittedOffline && allows(change.current.status, 'queue')) {
    change.move('queue', { verificationId: visit.id });
  }
  return visit;
}

function requireRoom(earlier: Verification[], sender: Caller): void {
  const max = LIMITS.recordsPerCase;
  if (earlier.filter(visit => visit.executiveId === sender.id).length >= max) {
    throw Refusal.invalid({
      field: 'caseId',
      code: 'too_many',
      values: { max },
    });
  }
}

async function admitOnce(
  trx: Db,
  change: CaseChange,
  arrival: Arrival,
): Promise<Verification> {
  const { submission, sender, contentHash } = arrival;
  await requireOnceHeld(trx, change.before, sender.id);
  const earlier = await readVerifications(trx, submission.caseId);
  const known = earlier.find(visit => visit.id === submission.id);
  if (!known) {
    requireRoom(earlier, sender);
    return admit(trx, change, arrival, earlier);
  }
  if (
    known.executiveId !== sender.id ||
    !submissionFingerprint(known).equals(contentHash)
  ) {
    throw new Refusal('id_reused');
  }
  return known;
}

function receiptFor(sender: Caller, stored: Verification, visited: Case) {
  const verification = verificationFor(sender, stored);
  return seesCase(sender, visited)
    ? { verification, case: caseFor(sender, visited) }
    : { verification: forFormerHolder(verification), case: null };
}

export async function receiveVerification(
  context: Context,
  submission: Submission,
  deviceTime = '',
): Promise<ApiReply<'sendVerification'>> {
  const { caller } = context;
  const now = context.clock.now();
  const fix = pointOf(submission.gpsLat, submission.gpsLon);
  const arrival = {
    submission,
    contentHash: submissionFingerprint(submission),
    chainKey: await chainKey(context),
    sender: caller,
    receivedAt: now.toISOString(),
    geocodedAddress: fix && (await reverseGeocode(context.db, fix)),
    clockOffsetMs: Date.parse(deviceTime) - now.getTime() || 0,
  };
  const reply = await withCase(
    context,
    submission.caseId,
    async (change, trx) =>
      receiptFor(caller, await admitOnce(trx, change, arrival), change.current),
  ).catch((error: unknown) => {
    const isTaken =
      violates(error, 'verifications_pkey') ||
      violates(error, 'attachments_pkey');
    throw isTaken ? new Refusal('id_reused') : error;
  });

  const { verification } = reply;
  if (verification.state === 'refused') {
    throw new Refusal('case_not_assigned', { beside: { verification } });
  }
  return reply;
}
