import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './database';
import { MIGRATIONS } from './migrations';

const asMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

/** Applies what is pending, in one transaction and under a lock that other processes wait for. */
export async function migrate(db: Db): Promise<void> {
  const getMigrations = async () =>
    Object.fromEntries(
      Object.entries(MIGRATIONS).map(([name, statements]) => [
        name,
        asMigration(statements),
      ]),
    );
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error as Error;
  }
}
