import { faultInStored } from '../attachments/inspect-file';
import { readEvidence } from '../attachments/read-evidence';
import { flagCodesOf } from '../cases/case-change';
import type { CaseRecords } from '../cases/case-file';
import type { MediaAccess } from '../media/encrypted-objects';
import { chainKey, EMPTY_CHAIN, extendChain, type ChainedEvent } from './chain';
import {
  detailsFingerprint,
  submissionFingerprint,
  visitFingerprint,
} from './fingerprints';
import { hasSoundFlags } from './flags-mac';

const settlesVisit = ({ action }: ChainedEvent) =>
  action === 'submit' || action === 'refuse';

function* damageToHistory(
  key: Buffer,
  { stored, events }: CaseRecords,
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

function* damageToCase({
  stored,
  events,
  visits,
}: CaseRecords): Iterable<string> {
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

function* damageToVisits({ events, visits }: CaseRecords): Iterable<string> {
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

function* damageToFlags(
  key: Buffer,
  { stored, visits }: CaseRecords,
): Iterable<string> {
  const accepted = visits.filter(visit => visit.state === 'accepted');
  for (const visit of accepted) {
    if (!hasSoundFlags(key, visit)) {
      yield `The flags of the visit ${visit.id} were changed.`;
    }
  }
  if (
    stored.flagCodes.join() !== flagCodesOf(accepted.at(-1)?.flags ?? []).join()
  ) {
    yield 'The flags of the case are not those of its latest attempt.';
  }
}

/** Checks a case's history, records and files, and says in sentences what is wrong. */
export async function findDamage(
  access: MediaAccess,
  records: CaseRecords,
): Promise<string[]> {
  const key = await chainKey(access);
  const damage = [
    ...damageToHistory(key, records),
    ...damageToCase(records),
    ...damageToVisits(records),
    ...damageToFlags(key, records),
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
