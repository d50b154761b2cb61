import {
  Refusal,
  type Activity,
  type ApiReply,
  type ParsedRequest,
} from '@doorproof/domain';
import type { Container, Context } from '../../container';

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
    if (!/^\d{1,15}$/.test(cursor)) {
      throw new Refusal('bad_cursor');
    }
    query = query.where('position', '<', Number(cursor));
  }
  const rows = await query
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  const more = rows.length > limit;
  return {
    activity: page.map(({ position, ...activity }) => activity),
    cursor: more ? String(page.at(-1)?.position) : null,
    more,
  };
}
