import { Readable } from 'node:stream';
import { answersSchema, Refusal } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Context } from '../../container';
import type { CaseQuery } from '../cases/case-scope';
import { isOnTime, turnaround } from './report-scope';

const ID_BYTES = 16;
// Small enough that other requests get a turn every few milliseconds.
const BATCH_BYTES = 200 * ID_BYTES;

/**
 * The cases' ids, packed end to end. With these settled first, each case is
 * exported exactly once however it changes meanwhile, and a slow download
 * holds no database connection.
 */
async function packIds(
  { db }: Context,
  cases: CaseQuery,
  most: number,
): Promise<Buffer> {
  const { ids } = await db
    .selectFrom(
      cases
        .select(['id', 'createdAt', 'reference'])
        .limit(most + 1)
        .as('chosen'),
    )
    .select(
      sql<Buffer>`coalesce(string_agg(uuid_send(id), '' order by created_at, reference), '')`.as(
        'ids',
      ),
    )
    .executeTakeFirstOrThrow();
  if (ids.length > most * ID_BYTES) {
    throw new Refusal('too_many_cases', {
      values: { max: most.toLocaleString('en') },
    });
  }
  return ids;
}

function readBatch({ db, caller }: Context, ids: Buffer) {
  const localTime = (column: string) =>
    sql<
      string | null
    >`to_char(${sql.ref(column)} at time zone ${caller.timeZone}, 'YYYY-MM-DD HH24:MI')`;
  const wanted = sql<{ id: string; place: number }>`
    unnest(${ids.toString('hex').match(/.{32}/g)}::uuid[]) with ordinality`;
  return db
    .selectFrom(wanted.as<'wanted'>(sql`wanted (id, place)`))
    .innerJoin('cases', 'cases.id', 'wanted.id')
    .leftJoin('verifications as visit', 'visit.id', 'latestVerificationId')
    .select([
      'reference',
      'client',
      'clientReference',
      'customerName',
      'customerPhone',
      'visitType',
      'address',
      'pinPrecision',
      'dueDate',
      'status',
      'reviewNote',
      'flagCodes',
      'attempt',
      'gpsLat',
      'gpsLon',
      'gpsAccuracyM',
      'distanceM',
      'locationMismatch',
    ])
    .select(
      answersSchema.keyof().options.map(field => `visit.${field}` as const),
    )
    .select(({ selectFrom }) => [
      selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'assigneeId')
        .as('executive'),
      localTime('cases.createdAt').as('created'),
      localTime('cases.submittedAt').as('submitted'),
      localTime('cases.statusChangedAt').as('statusChanged'),
      sql<number | null>`date_part('epoch', ${turnaround}) / 3600`.as(
        'turnaroundHours',
      ),
      isOnTime(caller).$castTo<boolean | null>().as('onTime'),
    ])
    .orderBy('place')
    .execute();
}

export type ExportRow = Awaited<ReturnType<typeof readBatch>>[number];

/** The cases with their latest accepted visits, oldest first. Refuses more than `most`. */
export async function exportBatches(
  context: Context,
  cases: CaseQuery,
  most: number,
): Promise<AsyncIterable<ExportRow[]>> {
  const ids = await packIds(context, cases, most);
  function* slices() {
    for (let start = 0; start < ids.length; start += BATCH_BYTES) {
      yield ids.subarray(start, start + BATCH_BYTES);
    }
  }
  // The database reads the next batch while this one is written out.
  return Readable.from(slices()).map(
    (slice: Buffer) => readBatch(context, slice),
    { concurrency: 2 },
  );
}
