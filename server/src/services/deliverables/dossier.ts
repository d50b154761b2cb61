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
import { findDamage } from '../audit/find-damage';
import { readCaseFile } from '../cases/case-file';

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

export async function readDossier(
  context: Context,
  caseId: string,
): Promise<Dossier> {
  const { verifications, ...file } = await readCaseFile(context, caseId);
  const agency = await context.db
    .selectFrom('organisations')
    .select(['name', 'timeZone'])
    .where('id', '=', context.caller.orgId)
    .executeTakeFirstOrThrow();
  const attempts = verifications
    .filter(({ state }) => state === 'accepted')
    .map(visit => ({ ...visit, flags: visit.flags.map(withoutOtherCase) }));
  return { ...file, agency, attempts, madeAt: context.clock.now() };
}

/** Whether the case's history or files fail their check, in which case nothing may vouch for it. */
export async function isDamaged(
  context: Context,
  caseId: string,
): Promise<boolean> {
  const damage = await findDamage(context, caseId);
  if (damage.length > 0) {
    context.logger.error({ caseId, damage }, 'A damaged case was not exported');
  }
  return damage.length > 0;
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
