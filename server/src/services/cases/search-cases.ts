import {
  CASE_STATUSES,
  FLAG_CODES,
  fields,
  LIMITS,
  type ApiReply,
  type CaseStatus,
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
const NARROW_FILTERS = ['q', 'assigneeId', 'client', 'flag'] as const;
const SAMPLED_PAGES = 8;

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

const sortKeysOf = (cases: CaseQuery, { sort }: Search) =>
  cases.select(['id', sql.ref(sort).as('sortValue')]);

const firstPageOf = (
  db: Db,
  keys: ReturnType<typeof sortKeysOf>,
  { order, limit }: Search,
) =>
  db
    .selectFrom(keys.as('run'))
    .selectAll()
    .orderBy('sortValue', order)
    .orderBy('id', order)
    .limit(limit + 1);

/** No case is on the page that sorts after a page of the range's first few, so most need no sorting. */
function withinReach(db: Db, range: CaseQuery, search: Search): CaseQuery {
  const sample = sortKeysOf(range, search)
    .orderBy('statusChangedAt')
    .limit(SAMPLED_PAGES * (search.limit + 1));
  return range.where(
    search.sort,
    '<=',
    sql<string>`(select max(sort_value) from ${firstPageOf(db, sample, search)} as page)`,
  );
}

/** Splits a search into queries that an index can each answer in order. PostgreSQL merges them. */
function runsOf(db: Db, caller: Caller, search: Search) {
  const { from, to, sort, order, status } = search;
  // In these orders an index begins with all that came before `from`, so the range is read and
  // then sorted. The offset keeps PostgreSQL from merging the two steps again.
  const sortsRange = from && order === 'asc' && AGE_SORTS.includes(sort);
  const matches = casesMatching(db, caller, search)
    .where(beyondCursor(caller, search))
    // This follows from `to`, and lets a list of an old month begin at that month.
    .where(
      to && !sortsRange
        ? where('createdAt', '<', midnight(caller, to, 1))
        : where.lit(true),
    );
  const isWide = sortsRange && !NARROW_FILTERS.some(filter => search[filter]);
  const runOf = (one: CaseStatus) => {
    const run = matches.where('status', '=', one);
    // Most cases end as approved, and the other runs are too short to repay a sample.
    return isWide && one === 'approved' ? withinReach(db, run, search) : run;
  };
  const statuses = uniq(status ?? CASE_STATUSES);
  const isOneRun = !status && !sortsRange && sort === 'createdAt';
  const runs = isOneRun
    ? [matches.where('status', 'in', statuses)]
    : statuses.map(runOf);
  return runs.map(run => {
    const keys = sortKeysOf(run, search);
    return firstPageOf(db, sortsRange ? keys.offset(sql.lit(0)) : keys, search);
  });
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
