import { CASE_STATUSES, type ReportRange } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Caller } from '../../container';
import type { Db } from '../../db/database';
import { visibleCases, type CaseQuery } from '../cases/case-scope';

/** The cases that entered their current status on one of the range's days. */
export const casesInRange = (
  db: Db,
  caller: Caller,
  { from, to, client }: ReportRange,
): CaseQuery =>
  visibleCases(db, caller)
    .where(
      'statusChangedAt',
      '>=',
      sql<string>`(${from}::date)::timestamp at time zone ${caller.timeZone}`,
    )
    .where(
      'statusChangedAt',
      '<',
      sql<string>`(${to}::date + 1)::timestamp at time zone ${caller.timeZone}`,
    )
    .where(row => row.and({ client: client || undefined }))
    // The index has the status before the time, so it serves only a query that names them.
    .where('status', 'in', CASE_STATUSES);

/** Timed by the server's clock, which no executive can set. Null before a visit. */
export const turnaround = sql`(cases.submitted_at - cases.created_at)`;

export const isOnTime = ({ timeZone }: Caller) =>
  sql<boolean>`(cases.submitted_at at time zone ${timeZone} < cases.due_date + 1)`;
