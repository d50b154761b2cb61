import {
  CASE_STATUSES,
  FLAG_CODES,
  fields,
  LIMITS,
  type ApiReply,
  type ParsedRequest,
} from '@doorproof/domain';
import { uniq } from 'es-toolkit';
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

const AGE_SORTS: Search['sort'][] = ['createdAt', 'dueDate', 'reference'];

const SORT_VALUES = {
  createdAt: fields.instant,
  statusChangedAt: fields.instant,
  dueDate: fields.calendarDate,
  customerName: fields.text(LIMITS.text.name),
  reference: fields.text(LIMITS.text.reference),
};

const where = expressionBuilder<Tables, 'cases'>();

const midnight = ({ timeZone }: Caller, date: string, daysLater: number) =>
  sql<string>`(${date}::date + ${sql.lit(daysLater)})::timestamp at time zone ${timeZone}`;

const textLike = (pattern: string) =>
  where('searchText', 'like', sql<string>`lower(${pattern})`);

/** The index knows runs of three characters, so a shorter word needs a space to make one up. */
function containing(word: string): Expression<SqlBool> {
  const literal = word.replace(/[\\%_]/g, '\\$&');
  switch (word.length) {
    case 1:
      return textLike(`% ${literal}%`);
    case 2:
      return textLike(`% ${literal}%`).or(textLike(`%${literal} %`));
    default:
      return textLike(`%${literal}%`);
  }
}

/** Every reference has the same prefix, which would send the index through every case. */
function matching(word: string): Expression<SqlBool> {
  const [number] = /(?<=\D)\d{5,}/.exec(word) ?? [];
  return number
    ? where.and([
        containing(number),
        sql<boolean>`strpos(search_text, lower(${word})) > 0`,
      ])
    : containing(word);
}

function* conditionsOf(
  caller: Caller,
  filters: Filters,
): Iterable<Expression<SqlBool>> {
  const { q, assigneeId, client, outcome, flag, from, to, dueFrom, dueTo } =
    filters;
  yield where.and({ assigneeId, client, outcome });
  if (q) {
    yield* q.split(/\s+/, MOST_WORDS).map(matching);
  }
  if (flag) {
    const codes = (flag === 'any' ? FLAG_CODES : [flag]).filter(code =>
      seesFlag(caller, code),
    );
    yield sql<boolean>`flag_codes <> '{}' and flag_codes && ${codes}`;
  }
  if (from) {
    yield where('statusChangedAt', '>=', midnight(caller, from, 0));
  }
  if (to) {
    yield where('statusChangedAt', '<', midnight(caller, to, 1));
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

function beyondCursor(
  { orgId }: Caller,
  { cursor, sort, order }: Search,
): Expression<SqlBool> {
  if (!cursor) {
    return where.lit(true);
  }
  const [value, id] = keyInCursor(
    cursor,
    z.tuple([SORT_VALUES[sort], fields.id]),
  );
  // A cursor holds milliseconds, and the cases of a batch are microseconds apart.
  const exactly = sql<string>`coalesce(
    (select created_at from cases where id = ${id} and org_id is not distinct from ${orgId}), ${value})`;
  return where(
    where.refTuple(sort, 'id'),
    order === 'asc' ? '>' : '<',
    where.tuple(sort === 'createdAt' ? exactly : value, id),
  );
}

/** Splits a search into queries that an index can each answer in order. PostgreSQL merges them. */
function runsOf(db: Db, caller: Caller, search: Search) {
  const { from, to, sort, order, limit, status } = search;
  const matches = casesMatching(db, caller, search)
    .select(['id', sql.ref(sort).as('sortValue')])
    .where(beyondCursor(caller, search))
    // This follows from `to`, and lets a list of an old month begin at that month.
    .where(
      to ? where('createdAt', '<', midnight(caller, to, 1)) : where.lit(true),
    );
  // In these orders an index begins with all that came before `from`, so the range is read and
  // then sorted. The offset keeps PostgreSQL from merging the two steps again.
  const sortsRange = from && order === 'asc' && AGE_SORTS.includes(sort);
  const inOrder = (run: typeof matches) =>
    db
      .selectFrom((sortsRange ? run.offset(sql.lit(0)) : run).as('run'))
      .selectAll()
      .orderBy('sortValue', order)
      .orderBy('id', order)
      .limit(limit + 1);
  const statuses = uniq(status ?? CASE_STATUSES);
  const isOneRun = !status && !sortsRange && sort === 'createdAt';
  return isOneRun
    ? [inOrder(matches.where('status', 'in', statuses))]
    : statuses.map(one => inOrder(matches.where('status', '=', one)));
}

export async function searchCases(
  { db, caller }: Context,
  search: Search,
): Promise<ApiReply<'searchCases'>> {
  const { sort, order, limit } = search;
  const runs = runsOf(db, caller, search);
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
