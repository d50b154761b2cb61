import { Refusal } from '@doorproof/domain';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../container';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { columnList, insertRecordSet, recordSet } from '../../db/record-set';
import { chainKey, EVENT_FIELDS } from '../audit/chain';
import { CaseChange, type Authorship } from './case-change';
import { asCases, STORED_CASE_FIELDS } from './case-scope';
import { announceChanges } from './change-feed';

const CASE_COLUMNS = [
  ...STORED_CASE_FIELDS,
  'submittedAt',
  'chainHead',
] as const;
// Writing `createdAt` back would lose its microseconds.
const CHANGING_COLUMNS = CASE_COLUMNS.filter(name => name !== 'createdAt');
const EVENT_COLUMNS = [...EVENT_FIELDS, 'subjectHash', 'mac'] as const;

const writeStatement = (onConflict = sql``) =>
  prepared(
    (_, rows: Slots<{ cases: string; events: string }>) => sql`
      with written as (${insertRecordSet('cases', CASE_COLUMNS, rows.cases)} ${onConflict})
      ${insertRecordSet('auditEvents', EVENT_COLUMNS, rows.events)}`,
  );

const insertCases = writeStatement();
const updateCases = writeStatement(sql`
  on conflict (id) do update
  set (${columnList(CHANGING_COLUMNS)}) = (${columnList(CHANGING_COLUMNS, 'excluded.')})`);

interface WantedCases {
  orgId: string;
  ids: readonly string[];
}

// Always in the same order, so that two bulk changes can't deadlock.
const lockStatement = (
  idAmong: (ids: Expression<unknown>) => Expression<string>,
) =>
  prepared((db, { orgId, ids }: Slots<WantedCases>) =>
    asCases(db.selectFrom('cases'))
      .select(['submittedAt', 'chainHead'])
      .where('id', '=', idAmong(ids))
      // Not `=`, which can tempt a plan made on an empty table into walking the organisation.
      .where('orgId', 'is not distinct from', orgId)
      .orderBy('id')
      .forNoKeyUpdate(),
  );

// PostgreSQL plans `any` afresh for each list, which costs more than locking one case.
const lockOne = lockStatement(ids => sql`(${ids}::uuid[])[1]`);
const lockMany = lockStatement(ids => sql`any(${ids})`);

export const lockCases = (trx: Db, wanted: WantedCases) =>
  (wanted.ids.length === 1 ? lockOne : lockMany)(trx, wanted);

async function save(
  trx: Db,
  changes: readonly CaseChange[],
  write: typeof insertCases,
) {
  const changed = changes.filter(change => change.events.length > 0);
  if (changed.length > 0) {
    await write(trx, {
      cases: recordSet(changed.map(change => change.current)),
      events: recordSet(changed.flatMap(change => change.events)),
    });
    await announceChanges(
      trx,
      changed.flatMap(({ before, current }) =>
        before.assigneeId === current.assigneeId
          ? [current]
          : [before, current],
      ),
    );
  }
}

export const authorshipOf = async (context: Context): Promise<Authorship> => ({
  actorId: context.caller.id,
  at: context.clock.now().toISOString(),
  chainKey: await chainKey(context),
});

export const saveNewCases = (
  db: Db,
  changes: readonly CaseChange[],
): Promise<void> =>
  db.transaction().execute(trx => save(trx, changes, insertCases));

/** Locks those of the cases that are in the caller's organisation, and saves what `work` does to them. */
export async function withCases<Result>(
  context: Context,
  ids: readonly string[],
  work: (changes: CaseChange[], trx: Db) => Promise<Result>,
): Promise<Result> {
  const authorship = await authorshipOf(context);
  return context.db.transaction().execute(async trx => {
    const locked = await lockCases(trx, { orgId: context.caller.orgId, ids });
    // Read after the wait for the locks, so that a history's times are in order.
    const at = context.clock.now().toISOString();
    const changes = locked.map(
      stored => new CaseChange(stored, { ...authorship, at }),
    );
    const result = await work(changes, trx);
    await save(trx, changes, updateCases);
    return result;
  });
}

export const withCase = <Result>(
  context: Context,
  id: string,
  work: (change: CaseChange, trx: Db) => Promise<Result>,
): Promise<Result> =>
  withCases(context, [id], async ([change], trx) => {
    if (!change) {
      throw new Refusal('not_found');
    }
    return work(change, trx);
  });
