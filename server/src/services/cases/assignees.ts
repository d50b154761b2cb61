import { Refusal } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Assignee } from './case-change';

/** Those of the users who can be given a case: the organisation's active executives. */
export const findAssignees = (
  db: Db,
  orgId: string,
  ids: readonly string[],
): Promise<Assignee[]> =>
  db
    .selectFrom('users')
    .select(['id as assigneeId', 'name as assigneeName'])
    .where('id', '=', sql<string>`any(${[...new Set(ids)]})`)
    .where('orgId', '=', orgId)
    .where('role', '=', 'executive')
    .where('active', '=', true)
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
