import { randomUUID } from 'node:crypto';
import {
  LISTED_STATUSES,
  Refusal,
  supervises,
  type ApiReply,
  type Case,
} from '@doorproof/domain';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../container';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { asCases, caseFor } from './case-scope';

// About 50 KB, which a 50 kbit/s link brings well inside a request's time, even uncompressed.
const EXECUTIVE_PAGE = 60;
const SUPERVISOR_PAGE = 500;

const stampHolders = prepared(
  (
    _,
    {
      orgId,
      caseIds,
      userIds,
    }: Slots<{ orgId?: string; caseIds: string[]; userIds: string[] }>,
  ) => sql`
    with counter as (
      insert into case_counters (org_id, last_change)
      values (${orgId}, cardinality(${caseIds}::uuid[]))
      on conflict (org_id) do update
        set last_change = case_counters.last_change + excluded.last_change
      returning org_id, last_change
    )
    insert into case_holders (case_id, user_id, org_id, change_number)
    select case_id, user_id, org_id, last_change - count(*) over () + place
    from counter, unnest(${caseIds}::uuid[], ${userIds}::uuid[])
      with ordinality as held (case_id, user_id, place)
    on conflict (case_id, user_id) do update set change_number = excluded.change_number`,
);

/**
 * Puts cases of one organisation into their assignees' next pull. It must be a transaction's last
 * step: the counter stays locked until the commit, so change numbers become visible in order.
 */
export async function announceChanges(
  trx: Db,
  cases: readonly Pick<Case, 'id' | 'orgId' | 'assigneeId'>[],
): Promise<void> {
  await stampHolders(trx, {
    orgId: cases[0]?.orgId,
    caseIds: cases.map(changed => changed.id),
    userIds: cases.map(changed => changed.assigneeId),
  });
}

/** After a restore: makes every phone rebuild its list and send again the visits that it holds. */
export async function voidCursors(db: Db): Promise<void> {
  await db.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute();
}

interface Position {
  epoch: string;
  lastChange: number;
  /** The last that concerns the caller as an executive. */
  lastOwnChange: number;
}

const readPosition = prepared(
  (_, { id, orgId }: Slots<{ id: string; orgId: string }>) => sql<Position>`
    select epoch, coalesce(last_change, 0) as last_change,
      (select coalesce(max(change_number), 0) from case_holders where user_id = ${id}) as last_own_change
    from sync_epoch left join case_counters on org_id = ${orgId}`,
);

function changeNumberIn(
  cursor: string,
  { epoch, lastChange }: Position,
): number {
  const [, cursorEpoch, number] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  // A number from the future means that the database was restored and nobody said so.
  if (cursorEpoch !== epoch || Number(number) > lastChange) {
    throw new Refusal('bad_cursor');
  }
  return Number(number);
}

interface Span {
  ownerId: string;
  after: number;
  upTo: number;
}

const changesIn = (db: Db, { after, upTo }: Slots<Span>, pageSize: number) =>
  asCases(db.selectFrom('cases'))
    .innerJoin('caseHolders', 'caseHolders.caseId', 'cases.id')
    .select(['changeNumber', 'userId as holderId'])
    .where('changeNumber', '>', after)
    .where('changeNumber', '<=', upTo)
    .orderBy('changeNumber')
    .limit(sql.lit(pageSize + 1));

const organisationChanges = prepared((db, span: Slots<Span>) =>
  changesIn(db, span, SUPERVISOR_PAGE).where(
    'caseHolders.orgId',
    '=',
    span.ownerId,
  ),
);

const executiveChanges = prepared((db, span: Slots<Span>) =>
  changesIn(db, span, EXECUTIVE_PAGE).where(
    'caseHolders.userId',
    '=',
    span.ownerId,
  ),
);

// The array makes PostgreSQL begin with the few listed cases, and not with all that were ever held.
const executiveList = prepared((db, span: Slots<Span>) =>
  changesIn(db, span, EXECUTIVE_PAGE)
    .where('caseHolders.userId', 'is not distinct from', span.ownerId)
    .where(
      'caseHolders.caseId',
      '=',
      sql<string>`any(array(
        select id from cases where assignee_id = ${span.ownerId}
          and status in (${sql.join(LISTED_STATUSES.map(status => sql.lit(status)))})))`,
    ),
);

export async function pullCases(
  { db, caller }: Context,
  since: string | undefined,
): Promise<ApiReply<'pullCases'>> {
  const [position] = await readPosition(db, caller);
  if (!position) {
    throw new Error('The table sync_epoch has lost its row');
  }
  const after = since ? changeNumberIn(since, position) : 0;
  const span = { after, upTo: position.lastChange };
  const seesAll = supervises(caller.role);
  const cursorAt = (change = span.upTo) => `${position.epoch}.${change}`;
  // Most pulls end here, as every phone asks each minute.
  if (!seesAll && position.lastOwnChange <= after) {
    return { cases: [], removedIds: [], cursor: cursorAt(), more: false };
  }
  const rows = seesAll
    ? await organisationChanges(db, { ...span, ownerId: caller.orgId })
    : await (since ? executiveChanges : executiveList)(db, {
        ...span,
        ownerId: caller.id,
      });

  const pageSize = seesAll ? SUPERVISOR_PAGE : EXECUTIVE_PAGE;
  const page = rows.slice(0, pageSize);
  const more = rows.length > pageSize;
  const [listed, gone] = partition(
    page,
    ({ holderId, assigneeId, status }) =>
      holderId === assigneeId && (seesAll || LISTED_STATUSES.includes(status)),
  );
  return {
    cases: listed.map(row => caseFor(caller, row)),
    removedIds: seesAll ? [] : gone.map(row => row.id),
    cursor: more ? cursorAt(page.at(-1)?.changeNumber) : cursorAt(),
    more,
  };
}
