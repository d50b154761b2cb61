import {
  type Activity,
  type ApiReply,
  type ParsedRequest,
} from '@doorproof/domain';
import * as z from 'zod';
import type { Container, Context } from '../../container';
import { keyInCursor, pageOf } from '../../db/page-cursor';

interface NewActivity {
  orgId: string;
  kind: Activity['kind'];
  /** Null for the operator's commands. */
  actorId: string | null;
  /** The user whom it was done to. */
  subjectId?: string;
  /** Shown to admins. Never customer data. */
  details?: Activity['details'];
}

/** Pass a transaction as `db` to record the activity only if the deed commits. */
export async function recordActivity(
  { db, clock }: Pick<Container, 'db' | 'clock'>,
  { details = {}, ...activity }: NewActivity,
): Promise<void> {
  await db
    .insertInto('activity')
    .values({ ...activity, details, at: clock.now().toISOString() })
    .execute();
}

export async function listActivity(
  { db, caller }: Context,
  { kind, cursor, limit }: ParsedRequest<'listActivity'>['query'],
): Promise<ApiReply<'listActivity'>> {
  let query = db
    .selectFrom('activity')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .leftJoin('users as subject', 'subject.id', 'subjectId')
    .select(['activity.id', 'position', 'kind', 'details', 'at'])
    .select(['actor.name as actorName', 'subject.name as subjectName'])
    .where('activity.orgId', '=', caller.orgId);
  if (kind) {
    query = query.where('kind', '=', kind);
  }
  if (cursor) {
    query = query.where('position', '<', keyInCursor(cursor, z.int()));
  }
  const rows = await query
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const { page, ...paging } = pageOf(rows, limit, row => row.position);
  return {
    activity: page.map(({ position, ...activity }) => activity),
    ...paging,
  };
}
