import type {
  ParsedRequest,
  SheetMapping,
  SheetReading,
} from '@doorproof/domain';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../container';
import { guessMapping } from './headings';

type Columns = Pick<SheetReading, 'headings' | 'hiddenColumns'>;

/** A hidden column counts as having no heading and no use, so it is neither guessed nor remembered. */
const unlessHidden = <Value>(
  { hiddenColumns }: Columns,
  values: Value[],
  blank: Value,
) =>
  values.map((value, column) =>
    hiddenColumns.includes(column) ? blank : value,
  );

const keysOf = (headings: string[]) =>
  headings.map(heading =>
    heading.toLowerCase().replace(/[^\p{L}\p{M}\d]/gu, ''),
  );

export async function rememberMapping(
  { db, caller, clock }: Context,
  { client, mapping, ...columns }: ParsedRequest<'rememberMapping'>['body'],
): Promise<void> {
  const saved = {
    client,
    headings: keysOf(unlessHidden(columns, columns.headings, '')),
    mapping: unlessHidden(columns, mapping, 'unused'),
    savedAt: clock.now().toISOString(),
  };
  await db
    .insertInto('sheetMappings')
    .values({ orgId: caller.orgId, ...saved })
    .onConflict(conflict =>
      conflict.expression(sql`org_id, lower(client)`).doUpdateSet(saved),
    )
    .execute();
}

/**
 * What each column held in the client's last sheet, or else what its heading usually means.
 * Until a client is named, the last sheet with just these headings stands in.
 */
export async function recallMapping(
  { db, caller }: Context,
  columns: Columns,
  client?: string,
): Promise<{ mapping: SheetMapping; usualClient: string | null }> {
  const headings = unlessHidden(columns, columns.headings, '');
  const keys = keysOf(headings);
  const all = await db
    .selectFrom('sheetMappings')
    .select(['client', 'headings', 'mapping'])
    .where('orgId', '=', caller.orgId)
    .orderBy('savedAt', 'desc')
    .execute();
  const alike = all.find(saved => isEqual(saved.headings, keys));
  const own = client
    ? all.find(saved => saved.client.toLowerCase() === client.toLowerCase())
    : alike;
  const mapping = guessMapping(headings).map((guess, column) => {
    const key = keys[column] ?? '';
    const was =
      own?.headings[column] === key ? column : own?.headings.indexOf(key);
    return own?.mapping[was ?? -1] ?? guess;
  });
  return {
    mapping: unlessHidden(columns, mapping, 'unused'),
    usualClient: alike?.client || null,
  };
}
