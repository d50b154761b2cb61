import {
  withoutOtherCase,
  type Attachment,
  type AuditAction,
  type AuditEvent,
  type Case,
  type MimeType,
  type Verification,
} from '@doorproof/domain';
import type { Context } from '../../container';
import { organisationOf } from '../accounts/user-rows';
import { findDamage } from '../audit/find-damage';
import { caseFileFor, readCaseRecords } from '../cases/case-file';

/** A case as it may leave the agency: with nothing in it of any other case. */
export interface Dossier {
  agency: { name: string; timeZone: string };
  case: Case;
  /** The accepted attempts, oldest first. */
  attempts: Verification[];
  events: AuditEvent[];
  madeAt: Date;
}

export type NamedFile = Attachment & { name: string };

const DECISIONS: AuditAction[] = ['approve', 'reject', 'refer_back'];

const EXTENSIONS: Record<MimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** Null when the case's records or files fail their check, since nothing may then vouch for it. */
export async function readDossier(
  context: Context,
  caseId: string,
): Promise<Dossier | null> {
  const { db, caller, clock, logger } = context;
  const records = await readCaseRecords(context, caseId);
  const damage = await findDamage(context, records);
  if (damage.length > 0) {
    logger.error({ caseId, damage }, 'A damaged case was not exported');
    return null;
  }
  const { verifications, ...file } = caseFileFor(caller, records);
  return {
    ...file,
    agency: await organisationOf(db, caller),
    attempts: verifications
      .filter(({ state }) => state === 'accepted')
      .map(visit => ({ ...visit, flags: visit.flags.map(withoutOtherCase) })),
    madeAt: clock.now(),
  };
}

export const reviewOf = ({ events }: Dossier, visit: Verification) =>
  events.findLast(
    ({ action, verificationId }) =>
      verificationId === visit.id && DECISIONS.includes(action),
  );

/** A visit's files, under the names that the report and the bundle share. */
export const namedFiles = ({ attachments }: Verification): NamedFile[] =>
  attachments.map(file => {
    const number =
      attachments.filter(({ kind }) => kind === file.kind).indexOf(file) + 1;
    return { ...file, name: `${file.kind}-${number}.${EXTENSIONS[file.mime]}` };
  });
