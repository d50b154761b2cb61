import { SECOND_MS } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';

// By itself, graphile-worker leaves a killed process's jobs locked for four hours.
// Here a lock lapses after seconds, unless its worker keeps saying that it is still at work.
const LEASE = sql`interval '20 seconds'`;
export const LEASE_CHECK_MS = 5 * SECOND_MS;

export async function renewLease(db: Db, workerId: string): Promise<void> {
  await sql`
    insert into job_leases values (${workerId}, now() + ${LEASE})
    on conflict (worker_id) do update set ends_at = excluded.ends_at`.execute(
    db,
  );
}

export async function freeAbandonedJobs(db: Db): Promise<void> {
  await sql`delete from job_leases where ends_at < now()`.execute(db);
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${LEASE} and locked_by not in (select worker_id from job_leases)
    having count(*) > 0`.execute(db);
}
