import {
  caseSchema,
  isShownToExecutives,
  Refusal,
  supervises,
  verificationSchema,
  type Case,
  type FlagCode,
  type Verification,
} from '@doorproof/domain';
import { pick } from 'es-toolkit';
import type { Caller } from '../../container';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';

const CASE_FIELDS = caseSchema.keyof().options;
const VERIFICATION_FIELDS = verificationSchema.keyof().options;
export const STORED_CASE_FIELDS = CASE_FIELDS.filter(
  field => field !== 'assigneeName',
);

/** Every read of cases for a user starts here. Executives see their own, supervisors all. */
export const visibleCases = (db: Db, caller: Caller) =>
  db
    .selectFrom('cases')
    .where('cases.orgId', '=', caller.orgId)
    .$if(!supervises(caller.role), query =>
      query.where('cases.assigneeId', '=', caller.id),
    );

/** The same rule, for a case that is already in hand. */
export const seesCase = (caller: Caller, { assigneeId }: Case): boolean =>
  supervises(caller.role) || assigneeId === caller.id;

export type CaseQuery = ReturnType<typeof visibleCases>;

const findHolder = prepared(
  (db, { caseId, userId }: Slots<{ caseId: string; userId: string }>) =>
    db
      .selectFrom('caseHolders')
      .select('caseId')
      .where('caseId', '=', caseId)
      .where('userId', '=', userId),
);

/** To someone who never held it, a case does not exist. */
export async function requireOnceHeld(
  db: Db,
  held: Case,
  userId: string,
): Promise<void> {
  if (held.assigneeId === userId) {
    return;
  }
  const [holder] = await findHolder(db, { caseId: held.id, userId });
  if (!holder) {
    throw new Refusal('not_found');
  }
}

/** What a colleague sent in vain is for supervisors alone. */
export const seesVerification = (
  caller: Caller,
  visit: Pick<Verification, 'executiveId' | 'state'>,
): boolean =>
  supervises(caller.role) ||
  visit.executiveId === caller.id ||
  visit.state === 'accepted';

/** Selects the fields of a Case. */
export const asCases = (query: CaseQuery) =>
  query
    .select(STORED_CASE_FIELDS.map(field => `cases.${field}` as const))
    .select(eb =>
      eb
        .selectFrom('users')
        .select('users.name')
        .whereRef('users.id', '=', 'cases.assigneeId')
        .$asScalar()
        .$notNull()
        .as('assigneeName'),
    );

export const seesFlag = (caller: Caller, code: FlagCode): boolean =>
  supervises(caller.role) || isShownToExecutives(code);

export const caseFor = (caller: Caller, stored: Case): Case => ({
  ...pick(stored, CASE_FIELDS),
  flagCodes: stored.flagCodes.filter(code => seesFlag(caller, code)),
});

export const verificationFor = (
  caller: Caller,
  stored: Verification,
): Verification => ({
  ...pick(stored, VERIFICATION_FIELDS),
  flags: stored.flags.filter(flag => seesFlag(caller, flag.code)),
});
