import { sql } from 'kysely';
import type { Context } from '../../container';
import { visibleCases } from './case-scope';

export async function takenReferences(
  { db, caller }: Context,
  references: readonly string[],
): Promise<Set<string>> {
  const rows = await visibleCases(db, caller)
    .select('reference')
    .where('reference', '=', sql<string>`any(${references})`)
    .execute();
  return new Set(rows.map(row => row.reference));
}

/** The organisation's next numbers, passing over any that someone has typed as a reference. */
export async function generateReferences(
  context: Context,
  count: number,
  typed: ReadonlySet<string>,
): Promise<string[]> {
  if (count === 0) {
    return [];
  }
  const { lastReference } = await context.db
    .insertInto('caseCounters')
    .values({ orgId: context.caller.orgId, lastReference: count })
    .onConflict(conflict =>
      conflict.column('orgId').doUpdateSet(eb => ({
        lastReference: eb('caseCounters.lastReference', '+', count),
      })),
    )
    .returning('lastReference')
    .executeTakeFirstOrThrow();
  const drawn = Array.from(
    { length: count },
    (_, index) =>
      `DP-${String(lastReference - count + index + 1).padStart(6, '0')}`,
  );
  const taken = await takenReferences(context, drawn);
  const free = drawn.filter(
    reference => !taken.has(reference) && !typed.has(reference),
  );
  return free.concat(
    await generateReferences(context, count - free.length, typed),
  );
}
