import { CASE_STATUSES, type ReportRange } from '@doorproof/domain';
import type { Caller } from '../../container';
import type { Db } from '../../db/database';
import type { CaseQuery } from '../cases/case-scope';
import { casesMatching } from '../cases/search-cases';

/** The cases that a report counts. */
export const casesInRange = (
  db: Db,
  caller: Caller,
  { client, ...days }: ReportRange,
): CaseQuery =>
  casesMatching(db, caller, { ...days, client: client || undefined })
    // The index has the status before the time, so it serves only a query that names them.
    .where('status', 'in', CASE_STATUSES);
