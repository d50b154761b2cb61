import {
  fields,
  Refusal,
  type ApiReply,
  type ParsedRequest,
  type User,
} from '@doorproof/domain';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../container';
import { inTransaction } from '../../db/in-transaction';
import { keyInCursor, pageOf } from '../../db/page-cursor';
import { recordActivity } from './activity';
import { toUser, userWith, type UserRow } from './user-rows';

export const findColleague = (
  { db, caller }: Context,
  id: string,
): Promise<UserRow> =>
  userWith(db, 'id', id)
    .where('orgId', '=', caller.orgId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));

export async function listUsers(
  { db, caller }: Context,
  { q, cursor, limit, ...filters }: ParsedRequest<'listUsers'>['query'],
): Promise<ApiReply<'listUsers'>> {
  let query = db
    .selectFrom('users')
    .selectAll()
    .where(row => row.and({ ...filters, orgId: caller.orgId }));
  if (q) {
    query = query.where(
      sql`strpos(lower(name || ' ' || email), lower(${q}))`,
      '>',
      0,
    );
  }
  if (cursor) {
    const lastId = keyInCursor(cursor, fields.id);
    query = query.where(
      sql<SqlBool>`(lower(name), id) > (select lower(name), id from users where id = ${lastId} and org_id = ${caller.orgId})`,
    );
  }
  const rows = await query
    .orderBy(sql`lower(name)`)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const { page, ...paging } = pageOf(rows, limit, row => row.id);
  return { users: page.map(toUser), ...paging };
}

async function requireAnAdmin({ db, caller }: Context): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where(row => row.and({ orgId: caller.orgId, role: 'admin', active: true }))
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('last_admin'));
}

async function recordChanges(
  context: Context,
  before: UserRow,
  after: UserRow,
): Promise<void> {
  const parties = {
    orgId: after.orgId,
    actorId: context.caller.id,
    subjectId: after.id,
  };
  if (before.role !== after.role) {
    const details = { from: before.role, to: after.role };
    await recordActivity(context, {
      ...parties,
      kind: 'role_changed',
      details,
    });
  }
  if (before.active !== after.active) {
    const kind = after.active ? 'reactivated' : 'deactivated';
    await recordActivity(context, { ...parties, kind });
  }
}

export const updateUser = (
  context: Context,
  id: string,
  changes: ParsedRequest<'updateUser'>['body'],
): Promise<User> =>
  inTransaction(context, async within => {
    const { db, caller } = within;
    // One change at a time, or two admins could each remove the other.
    await db
      .selectFrom('organisations')
      .select('id')
      .where('id', '=', caller.orgId)
      .forNoKeyUpdate()
      .execute();
    const before = await findColleague(within, id);
    const after = { ...before, ...changes };
    const { name, role, active } = after;
    await db
      .updateTable('users')
      .set({ name, role, active })
      .where('id', '=', id)
      .execute();
    if (before.role === 'admin') {
      await requireAnAdmin(within);
    }
    if (active && !before.active) {
      // A phone that was lost before the deactivation must not come back to life with the account.
      await db.deleteFrom('signIns').where('userId', '=', id).execute();
    }
    await recordChanges(within, before, after);
    return toUser(after);
  });
