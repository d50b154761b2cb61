import { tz } from '@date-fns/tz';
import { OPEN_STATUSES, type ApiReply } from '@doorproof/domain';
import { formatISO } from 'date-fns/formatISO';
import type { Context } from '../../container';
import { visibleCases } from './case-scope';

const countLoads = ({ db, caller }: Context, date: string) =>
  visibleCases(db, caller)
    .select(({ fn }) => [
      'assigneeId',
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere('dueDate', '<', date).as('overdue'),
      fn.countAll<number>().filterWhere('dueDate', '=', date).as('dueToday'),
    ])
    .where('status', 'in', OPEN_STATUSES)
    .groupBy('assigneeId')
    .execute();

const countSubmitted = ({ db, caller }: Context) =>
  visibleCases(db, caller)
    .select(({ fn }) => fn.countAll<number>().as('waitingForReview'))
    .where('status', '=', 'submitted')
    .executeTakeFirstOrThrow();

const listTeam = ({ db, caller }: Context) =>
  db
    .selectFrom('users')
    .leftJoin('phoneSyncs', 'phoneSyncs.userId', 'users.id')
    .select(['id', 'name', 'role', 'active', 'syncedAt', 'unsentVisits'])
    .where('orgId', '=', caller.orgId)
    .orderBy('name')
    .execute();

export async function readToday(
  context: Context,
): Promise<ApiReply<'getToday'>> {
  const date = formatISO(context.clock.now(), {
    representation: 'date',
    in: tz(context.caller.timeZone),
  });
  const [loads, submitted, team] = await Promise.all([
    countLoads(context, date),
    countSubmitted(context),
    listTeam(context),
  ]);
  const loadOf = new Map(
    loads.map(({ assigneeId, ...load }) => [assigneeId, load]),
  );
  const total = (count: 'open' | 'overdue' | 'dueToday') =>
    loads.reduce((sum, load) => sum + load[count], 0);
  return {
    date,
    open: total('open'),
    overdue: total('overdue'),
    dueToday: total('dueToday'),
    ...submitted,
    // A leaver stays listed for as long as cases are stuck with them.
    executives: team
      .filter(
        ({ id, role, active }) =>
          (active && role === 'executive') || loadOf.has(id),
      )
      .map(({ id, name, syncedAt, unsentVisits }) => ({
        id,
        name,
        ...(loadOf.get(id) ?? { open: 0, overdue: 0, dueToday: 0 }),
        lastSyncAt: syncedAt,
        unsentVisits: unsentVisits ?? 0,
      })),
  };
}
