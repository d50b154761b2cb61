import {
  buildReport,
  TALLY_MEASURES,
  type Report,
  type ReportRange,
  type Tally,
} from '@doorproof/domain';
import { sql } from 'kysely';
import type { Context } from '../../container';

const SUMS = sql<Tally['sums']>`json_build_object(${sql.join(
  TALLY_MEASURES.map(
    measure => sql`${sql.lit(measure)}, sum(${sql.ref(measure)})`,
  ),
)})`;

const sumTallies = (
  { db, caller }: Context,
  { from, to, client = '' }: ReportRange,
) =>
  db
    .selectFrom('caseTallies')
    .select(['assigneeId', SUMS.as('sums')])
    .where(row => row.and({ orgId: caller.orgId, client }))
    .where(row => row.between('day', from, to))
    .groupBy('assigneeId')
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
    sumTallies(context, range),
    listPeople(context),
  ]);
  return buildReport(tallies, people);
}
