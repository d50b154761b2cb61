import {
  CASE_STATUSES,
  FLAG_CODES,
  fields,
  LIMITS,
  type ApiReply,
  type ParsedRequest,
} from '@doorproof/domain';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Caller, Context } from '../../container';
import type { Db } from '../../db/database';
import { keyInCursor, pageOf } from '../../db/page-cursor';
import type { Tables } from '../../db/tables';
import {
  asCases,
  caseFor,
  seesFlag,
  visibleCases,
  type CaseQuery,
} from './case-scope';

type Search = ParsedRequest<'searchCases'>['query'];
type Filters = Omit<Search, 'status' | 'sort' | 'order' | 'cursor' | 'limit'>;

const MOST_WORDS = 8;

const SORT_VALUES = {
  createdAt: fields.instant,
  statusChangedAt: fields.instant,
  dueDate: fields.calendarDate,
  customerName: fields.text(LIMITS.text.name),
  reference: fields.text(LIMITS.text.reference),
};

const where = expressionBuilder<Tables, 'cases'>();

function containing(word: string): Expression<SqlBool> {
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  return where('searchText', 'like', sql<string>`lower(${pattern})`);
}

function* conditionsOf(
  caller: Caller,
  filters: Filters,
): Iterable<Expression<SqlBool>> {
  const { q, assigneeId, client, outcome, flag, from, to, dueFrom, dueTo } =
    filters;
  const midnight = (date: string, daysLater: number) =>
    sql<string>`(${date}::date + ${sql.lit(daysLater)})::timestamp at time zone ${caller.timeZone}`;

  yield where.and({ assigneeId, client, outcome });
  if (q) {
    yield* q.split(/\s+/, MOST_WORDS).map(containing);
  }
  if (flag) {
    const codes = (flag === 'any' ? FLAG_CODES : [flag]).filter(code =>
      seesFlag(caller, code),
    );
    yield sql<boolean>`flag_codes <> '{}' and flag_codes && ${codes}`;
  }
  if (from) {
    yield where('statusChangedAt', '>=', midnight(from, 0));
  }
  if (to) {
    yield where('statusChangedAt', '<', midnight(to, 1));
  }
  if (dueFrom) {
    yield where('dueDate', '>=', dueFrom);
  }
  if (dueTo) {
    yield where('dueDate', '<=', dueTo);
  }
}

export const casesMatching = (
  db: Db,
  caller: Caller,
  filters: Filters,
): CaseQuery =>
  visibleCases(db, caller).where(where.and([...conditionsOf(caller, filters)]));

function beyondCursor({ cursor, sort, order }: Search): Expression<SqlBool> {
  if (!cursor) {
    return where.lit(true);
  }
  const [value, id] = keyInCursor(
    cursor,
    z.tuple([SORT_VALUES[sort], fields.id]),
  );
  return where(
    where.refTuple(sort, 'id'),
    order === 'asc' ? '>' : '<',
    where.tuple(value, id),
  );
}

export async function searchCases(
  { db, caller }: Context,
  search: Search,
): Promise<ApiReply<'searchCases'>> {
  const { sort, order, limit, status = CASE_STATUSES } = search;
  const matches = casesMatching(db, caller, search)
    .select(['id', sql.ref(sort).as('sortValue')])
    .where(beyondCursor(search))
    .orderBy(sort, order)
    .orderBy('id', order)
    .limit(limit + 1);
  // Each status is one run of an index, already in order, and PostgreSQL merges the runs.
  const runs = [...new Set(status)].map(one =>
    matches.where('status', '=', one),
  );
  const ids = sql<string>`any(array(
    select id from (${sql.join(runs, sql` union all `)}) as runs
    order by sort_value ${sql.raw(order)}, id ${sql.raw(order)} limit ${limit + 1}))`;

  const rows = await asCases(db.selectFrom('cases'))
    .where('id', '=', ids)
    .orderBy(sort, order)
    .orderBy('id', order)
    .execute();
  const { page, ...paging } = pageOf(rows, limit, row => [row[sort], row.id]);
  return { cases: page.map(row => caseFor(caller, row)), ...paging };
}

/** Hops along the index from one client to the next, and so reads one case for each. */
export async function listClients({
  db,
  caller,
}: Context): Promise<ApiReply<'listClients'>> {
  const after = (name: Expression<string>) =>
    visibleCases(db, caller)
      .select('client')
      .where('client', '>', name)
      .orderBy('client')
      .limit(1);
  const { rows } = await sql<{ name: string }>`
    with recursive clients (name) as (
      ${after(sql.lit(''))}
      union all
      select ${after(sql.ref('clients.name'))} from clients where name is not null
    )
    select name from clients where name is not null`.execute(db);
  return { clients: rows.map(row => row.name), cursor: null, more: false };
}
