import type { Verification } from '@doorproof/domain';
import pLimit from 'p-limit';
import type { Db } from '../../db/database';
import { faultInStored, readEvidence } from '../attachments/read-evidence';
import type { StoredCase } from '../cases/case-change';
import { asCases } from '../cases/case-scope';
import type { MediaAccess } from '../media/encrypted-objects';
import { readVerifications } from '../verifications/read-verifications';
import { chainKey, EMPTY_CHAIN, extendChain, type ChainedEvent } from './chain';
import {
  detailsFingerprint,
  submissionFingerprint,
  visitFingerprint,
} from './fingerprints';

interface Records {
  stored: StoredCase;
  events: ChainedEvent[];
  visits: Verification[];
}

const readRecords = (db: Db, caseId: string): Promise<Records> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => ({
      stored: await asCases(trx.selectFrom('cases'))
        .select(['submittedAt', 'chainHead'])
        .where('id', '=', caseId)
        .executeTakeFirstOrThrow(),
      events: await trx
        .selectFrom('auditEvents')
        .selectAll()
        .where('caseId', '=', caseId)
        .orderBy('position')
        .execute(),
      visits: await readVerifications(trx, caseId),
    }));

function* damageToHistory(
  key: Buffer,
  { stored, events }: Records,
): Iterable<string> {
  let head = EMPTY_CHAIN;
  for (const [index, event] of events.entries()) {
    const link = extendChain(key, head, event);
    if (!link.mac.equals(event.mac)) {
      yield `The history was changed at event ${index + 1}.`;
      return;
    }
    head = link.head;
  }
  if (events.length === 0 || !head.equals(stored.chainHead)) {
    yield 'The history has lost its last events.';
  }
}

function* damageToCase({ stored, events, visits }: Records): Iterable<string> {
  const described = events.findLast(event => !settlesVisit(event));
  if (!described?.subjectHash.equals(detailsFingerprint(stored))) {
    yield 'The details of the case differ from its history.';
  }
  if (events.at(-1)?.toStatus !== stored.status) {
    yield 'The status of the case differs from its history.';
  }
  const latest = visits.findLast(visit => visit.state === 'accepted');
  if (
    stored.latestVerificationId !== (latest?.id ?? null) ||
    stored.outcome !== (latest?.outcome ?? null)
  ) {
    yield 'The outcome of the case is not that of its latest attempt.';
  }
}

const settlesVisit = ({ action }: ChainedEvent) =>
  action === 'submit' || action === 'refuse';

function* damageToVisits({ events, visits }: Records): Iterable<string> {
  const seals = new Map(
    events
      .filter(settlesVisit)
      .map(event => [event.verificationId, event.subjectHash]),
  );
  for (const visit of visits) {
    const seal = seals.get(visit.id);
    seals.delete(visit.id);
    const isSound = seal
      ? seal.equals(
          visitFingerprint({
            ...visit,
            contentHash: submissionFingerprint(visit),
          }),
        )
      : visit.state === 'receiving' || visit.state === 'superseded';
    if (!isSound) {
      yield `The visit ${visit.id} is not as it was submitted.`;
    }
  }
  for (const id of seals.keys()) {
    yield `The visit ${id} is missing.`;
  }
}

/** Checks a case's history, records and files, and says in sentences what is wrong. */
export async function findDamage(
  access: MediaAccess,
  caseId: string,
): Promise<string[]> {
  const key = await chainKey(access);
  const records = await readRecords(access.db, caseId);
  const damage = [
    ...damageToHistory(key, records),
    ...damageToCase(records),
    ...damageToVisits(records),
  ];
  const files = records.visits.flatMap(({ state, attachments }) =>
    attachments.filter(file => state === 'accepted' || file.remoteHandle),
  );
  for (const file of files) {
    if (await faultInStored(file, readEvidence(access, file.id))) {
      damage.push(`The ${file.kind} ${file.id} is missing or damaged.`);
    }
  }
  return damage;
}

const CASES_A_PAGE = 500;
const CASES_AT_ONCE = 4;

/** Checks every case of every organisation, and gives each one's result with the progress so far. */
export async function* verifyEveryCase(access: MediaAccess) {
  const cases = access.db.selectFrom('cases');
  const { total } = await cases
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const inOrder = cases
    .select(['id', 'reference'])
    .orderBy('id')
    .limit(CASES_A_PAGE);
  const limit = pLimit(CASES_AT_ONCE);
  let checked = 0;
  let lastId: string | undefined;
  do {
    const page = await (
      lastId ? inOrder.where('id', '>', lastId) : inOrder
    ).execute();
    const results = await limit.map(page, async found => ({
      ...found,
      damage: await findDamage(access, found.id),
    }));
    yield* results.map(result => ({ ...result, checked: ++checked, total }));
    lastId = page.at(-1)?.id;
  } while (lastId);
}
