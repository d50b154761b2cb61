import { createHash } from 'node:crypto';
import { CASE_STATUSES, type Case, type SheetRow } from '@doorproof/domain';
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

const plainly = (text?: string | null) =>
  text
    ?.toLowerCase()
    .match(/[\p{L}\p{M}]+|\p{N}+/gu)
    ?.join(' ');

/**
 * The same case always gets the same id, a version 8 UUID. The primary key then keeps out
 * a second copy, even when two supervisors send the same sheet at once.
 */
function idOf(orgId: string, details: Identity): string {
  return createHash('sha256')
    .update(
      [orgId, ...IDENTITY.map(field => plainly(details[field]))].join('\n'),
    )
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** The references of those that exist, by id. A case that was typed in is found by its details. */
async function findExisting(
  { db, caller }: Context,
  cases: SheetRow['case'][],
) {
  const each = (field: 'id' | 'customerName' | 'address') =>
    cases.map(details => details[field]);
  const columns = sql`id, reference, client, client_reference, customer_name, visit_type, address`;
  const { rows } = await sql<Identity & Pick<Case, 'id' | 'reference'>>`
    select ${columns} from cases where id = any(${each('id')})
    union all
    select ${columns}
    from unnest(${each('customerName')}::text[], ${each('address')}::text[]) as sheet (name, place)
    join cases on customer_name = sheet.name and lower(address) = lower(sheet.place)
    where org_id = ${caller.orgId} and status = any(${CASE_STATUSES})
  `.execute(db);
  return new Map(
    rows.flatMap(found => [
      [found.id, found.reference],
      [idOf(caller.orgId, found), found.reference],
    ]),
  );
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
  const existing = await findExisting(
    context,
    [...firsts.values()].map(row => row.case),
  );
  for (const [id, reference] of existing) {
    firsts
      .get(id)
      ?.problems.push(
        problemAt({ field: 'row', code: 'case_exists', values: { reference } }),
      );
  }
}
