import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from './database';
import { migrate } from './migrate';

/** Brings the job queue's tables and ours up to date. Several processes may do so at once. */
export async function upgradeDatabase({
  db,
  pool,
}: {
  db: Db;
  pool: Pool;
}): Promise<void> {
  await db.transaction().execute(async lock => {
    await sql`select pg_advisory_xact_lock(hashtext('job queue migrations'))`.execute(
      lock,
    );
    await runMigrations({ pgPool: pool });
  });
  await migrate(db);
}
