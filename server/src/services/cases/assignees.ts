import { Refusal } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Assignee } from './case-change';

/** The users who can be given a case. */
export const activeExecutives = (db: Db, orgId: string) =>
  db
    .selectFrom('users')
    .where('users.orgId', '=', orgId)
    .where('role', '=', 'executive')
    .where('active', '=', true);

export const findAssignees = (
  db: Db,
  orgId: string,
  ids: readonly string[],
): Promise<Assignee[]> =>
  activeExecutives(db, orgId)
    .select(['id as assigneeId', 'name as assigneeName'])
    .where('id', '=', sql<string>`any(${[...new Set(ids)]})`)
    .execute();

export async function requireAssignee(
  db: Db,
  orgId: string,
  id: string,
): Promise<Assignee> {
  const [assignee] = await findAssignees(db, orgId, [id]);
  if (!assignee) {
    throw Refusal.invalid({ field: 'assigneeId', code: 'not_an_executive' });
  }
  return assignee;
}
