import { createHash } from 'node:crypto';
import { CASE_STATUSES, type Case, type SheetRow } from '@doorproof/domain';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../container';
import { problemAt } from './read-line';

const IDENTITY = [
  'client',
  'clientReference',
  'customerName',
  'visitType',
  'address',
] as const;
type Identity = Partial<Pick<Case, (typeof IDENTITY)[number]>>;
type Existing = Identity & Pick<Case, 'id' | 'reference' | 'status'>;

const plainly = (text?: string | null) =>
  text
    ?.toLowerCase()
    .match(/[\p{L}\p{M}]+|\p{N}+/gu)
    ?.join(' ');

const uuidOf = (text: string) =>
  createHash('sha256')
    .update(text)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/**
 * The same case always gets the same id, a version 8 UUID. The primary key then keeps out
 * a second copy, even when two supervisors send the same sheet at once.
 */
const idOf = (orgId: string, details: Identity) =>
  uuidOf([orgId, ...IDENTITY.map(field => plainly(details[field]))].join('\n'));

/** Those that exist, by id. A case that was typed in is found by its details. */
async function findExisting(
  { db, caller }: Context,
  cases: SheetRow['case'][],
) {
  const each = (field: 'id' | 'customerName' | 'address') =>
    cases.map(details => details[field]);
  const columns = sql`id, reference, status, client, client_reference, customer_name, visit_type, address`;
  const { rows } = await sql<Existing>`
    select ${columns} from cases where id = any(${each('id')})
    union all
    select ${columns}
    from unnest(${each('customerName')}::text[], ${each('address')}::text[]) as sheet (name, place)
    join cases on customer_name = sheet.name and lower(address) = lower(sheet.place)
    where org_id = ${caller.orgId} and status = any(${CASE_STATUSES})
  `.execute(db);
  // The last of a key wins, so a live case hides a cancelled one.
  return new Map(
    partition(rows, ({ status }) => status === 'cancelled')
      .flat()
      .flatMap(found => [
        [found.id, found],
        [idOf(caller.orgId, found), found],
      ]),
  );
}

/** A cancelled case's successor takes an id made from its id, so it too is made only once. */
async function markExisting(
  context: Context,
  rowsById: Map<string, SheetRow>,
): Promise<void> {
  if (rowsById.size === 0) return;
  const cases = [...rowsById.values()].map(row => row.case);
  const successors = new Map<string, SheetRow>();
  for (const [id, { reference, status }] of await findExisting(
    context,
    cases,
  )) {
    const row = rowsById.get(id);
    if (!row) continue;
    const code = status === 'cancelled' ? 'case_cancelled' : 'case_exists';
    row.problems = [
      ...row.problems.filter(problem => problem.code !== 'case_cancelled'),
      problemAt({ field: 'row', code, values: { reference } }),
    ];
    if (status === 'cancelled') successors.set((row.case.id = uuidOf(id)), row);
  }
  await markExisting(context, successors);
}

/** Gives each case its id, and a problem if the organisation or an earlier line already has it. */
export async function markDuplicates(
  context: Context,
  rows: SheetRow[],
): Promise<void> {
  const isIdentity = (field: string) => IDENTITY.some(part => part === field);
  const whole = rows.filter(
    row => !row.problems.some(({ field }) => isIdentity(field)),
  );
  const firsts = new Map<string, SheetRow>();
  for (const row of whole) {
    const id = (row.case.id = idOf(context.caller.orgId, row.case));
    const first = firsts.get(id);
    if (!first) firsts.set(id, row);
    else
      row.problems.push(
        problemAt({
          field: 'row',
          code: 'row_repeated',
          values: { line: first.line },
        }),
      );
  }
  await markExisting(context, firsts);
}
