import {
  caseSchema,
  isShownToExecutives,
  supervises,
  type Case,
  type FlagCode,
  type Verification,
} from '@doorproof/domain';
import { pick } from 'es-toolkit';
import type { Caller } from '../../container';
import type { Db } from '../../db/database';

const CASE_FIELDS = caseSchema.keyof().options;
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

export type CaseQuery = ReturnType<typeof visibleCases>;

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
  ...stored,
  flags: stored.flags.filter(flag => seesFlag(caller, flag.code)),
});
