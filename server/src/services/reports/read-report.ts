import {
  APPROXIMATE_PRECISIONS,
  buildReport,
  type Report,
  type ReportRange,
} from '@doorproof/domain';
import { sql } from 'kysely';
import type { Context } from '../../container';
import { casesInRange, isOnTime, turnaround } from './report-scope';

const ALIKE = ['assigneeId', 'status', 'outcome', 'flagCodes'] as const;

const tallyCases = ({ db, caller }: Context, range: ReportRange) =>
  casesInRange(db, caller, range)
    .select(({ fn }) => [
      ...ALIKE,
      fn.countAll<number>().as('cases'),
      fn
        .countAll<number>()
        .filterWhere('pinPrecision', 'in', APPROXIMATE_PRECISIONS)
        .as('approximatePins'),
      fn.countAll<number>().filterWhere(isOnTime(caller)).as('onTime'),
      sql<number>`coalesce(date_part('epoch', sum(${turnaround})) * 1000, 0)`.as(
        'turnaroundMs',
      ),
    ])
    .groupBy(ALIKE)
    .execute();

const listPeople = ({ db, caller }: Context) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'active'])
    .where('orgId', '=', caller.orgId)
    .orderBy('name')
    .execute();

export async function readReport(
  context: Context,
  range: ReportRange,
): Promise<Report> {
  const [tallies, people] = await Promise.all([
    tallyCases(context, range),
    listPeople(context),
  ]);
  return buildReport(tallies, people);
}
