import type { ApiReply } from '@doorproof/domain';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../container';
import { visibleCases } from './case-scope';

/** Hops along the index from one client to the next, and so reads one case for each. */
export async function listClients({
  db,
  caller,
}: Context): Promise<ApiReply<'listClients'>> {
  const after = (name: Expression<string>) =>
    visibleCases(db, caller)
      .select('client')
      .where('client', '>', name)
      .orderBy('client')
      .limit(1);
  const { rows } = await sql<{ name: string }>`
    with recursive clients (name) as (
      ${after(sql.lit(''))}
      union all
      select ${after(sql.ref('clients.name'))} from clients where name is not null
    )
    select name from clients where name is not null`.execute(db);
  return { clients: rows.map(row => row.name), cursor: null, more: false };
}
