import { Readable } from 'node:stream';
import {
  answersSchema,
  Refusal,
  type Case,
  type Verification,
} from '@doorproof/domain';
import { sql, type Nullable } from 'kysely';
import type { Context } from '../../container';
import { prepared, type Slots } from '../../db/prepared';
import type { CaseQuery } from '../cases/case-scope';

const CASE_FIELDS = [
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
] as const;

const VISIT_FIELDS = [
  ...answersSchema.keyof().options,
  'attempt',
  'gpsLat',
  'gpsLon',
  'gpsAccuracyM',
  'distanceM',
  'locationMismatch',
] as const;

/** A case with its latest accepted visit. Its times are the organisation's own. */
export interface ExportRow
  extends
    Pick<Case, (typeof CASE_FIELDS)[number]>,
    Nullable<Pick<Verification, (typeof VISIT_FIELDS)[number]>> {
  executive: string;
  created: string;
  submitted: string | null;
  statusChanged: string;
  turnaroundMs: number | null;
  onTime: boolean | null;
}

const ID_BYTES = 16;
// Small enough that other requests get a turn every few milliseconds.
const BATCH_BYTES = 100 * ID_BYTES;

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

function* unpackBatches(ids: Buffer) {
  for (let start = 0; start < ids.length; start += BATCH_BYTES) {
    yield ids.toString('hex', start, start + BATCH_BYTES).match(/.{32}/g);
  }
}

const columnsOf = (table: string, fields: readonly string[]) =>
  Object.fromEntries(
    fields.map(field => [field, sql.ref(`${table}.${field}`)]),
  );

const localTime = (column: string) =>
  sql`to_char(${sql.ref(column)} at time zone time_zone, 'YYYY-MM-DD HH24:MI')`;

const SOURCES = {
  ...columnsOf('cases', CASE_FIELDS),
  ...columnsOf('verifications', VISIT_FIELDS),
  executive: sql`(select name from users where users.id = assignee_id)`,
  created: localTime('cases.createdAt'),
  submitted: localTime('cases.submittedAt'),
  statusChanged: localTime('cases.statusChangedAt'),
  turnaroundMs: sql`turnaround_ms(created_at, cases.submitted_at)`,
  onTime: sql`is_on_time(cases.submitted_at, due_date, time_zone)`,
};
const FIELDS = Object.keys(SOURCES);

// A row is written and read several times faster as one JSON array than as 37 columns.
const readValues = prepared(
  (db, { ids, timeZone }: Slots<{ ids: string[]; timeZone: string }>) => {
    // The inner select hides the array's length, which would have each batch planned afresh.
    const wanted = sql<{ id: string; place: number }>`(
      select *, ${timeZone}::text as time_zone
      from unnest((select ${ids}::uuid[])) with ordinality as listed (id, place))`;
    return db
      .selectFrom(wanted.as('wanted'))
      .innerJoin('cases', 'cases.id', 'wanted.id')
      .leftJoin('verifications', 'verifications.id', 'latestVerificationId')
      .select(
        sql<
          unknown[]
        >`json_build_array(${sql.join(Object.values(SOURCES))})`.as('values'),
      )
      .orderBy('place');
  },
);

function rowOf({ values }: { values: unknown[] }): ExportRow {
  // Filling an object that has all its keys is far quicker than adding them one by one.
  const row: Record<string, unknown> = { ...SOURCES };
  FIELDS.forEach((field, at) => (row[field] = values[at]));
  return row as Record<keyof ExportRow, unknown> as ExportRow;
}

/** The cases, oldest first. Refuses more than `most`. */
export async function exportBatches(
  context: Context,
  cases: CaseQuery,
  most: number,
): Promise<AsyncIterable<ExportRow[]>> {
  const { db, caller } = context;
  async function readBatch(ids: string[]) {
    const rows = await readValues(db, { ids, timeZone: caller.timeZone });
    return rows.map(rowOf);
  }
  const batches = unpackBatches(await packIds(context, cases, most));
  // The database reads the next batches while this one is written out.
  return Readable.from(batches).map(readBatch, { concurrency: 2 });
}
