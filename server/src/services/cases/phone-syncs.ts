import { sql } from 'kysely';
import type { Context } from '../../container';
import { prepared, type Slots } from '../../db/prepared';

// Every phone reports each minute and a lost report costs nothing, so none waits for the disk.
const saveSync = prepared(
  (
    _,
    {
      userId,
      at,
      unsent,
    }: Slots<{ userId: string; at: Date; unsent?: number }>,
  ) => sql`
    insert into phone_syncs (user_id, synced_at, unsent_visits)
    select ${userId}, ${at}, coalesce(${unsent}, 0) from set_config('synchronous_commit', 'off', true)
    on conflict (user_id) do update
      set synced_at = excluded.synced_at, unsent_visits = coalesce(${unsent}, phone_syncs.unsent_visits)`,
);

export async function noteSync(
  { db, caller, clock }: Context,
  unsent: number | undefined,
): Promise<void> {
  await saveSync(db, { userId: caller.id, at: clock.now(), unsent });
}
