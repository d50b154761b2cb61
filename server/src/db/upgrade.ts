import { mapValues } from 'es-toolkit';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from './database';
import { MIGRATIONS } from './migrations';

const asMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

const provider = {
  getMigrations: async () => mapValues(MIGRATIONS, asMigration),
};

/** Brings the job queue's tables and ours up to date. Processes that start together take turns. */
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
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error as Error;
  }
}
