import { Command } from 'commander';
import { sql } from 'kysely';
import { voidCursors } from '../services/cases/change-feed';
import { withContainer } from './with-container';

export const afterRestore = new Command('after-restore')
  .description(
    'make every phone resync and send again the visits that it holds',
  )
  .action(() =>
    withContainer(async ({ db }) => {
      await voidCursors(db);
      // A dump carries no statistics, and without them PostgreSQL plans badly.
      await sql`analyze`.execute(db);
      console.log(
        'Every phone will resync, and send its visits again, when it next connects.',
      );
    }),
  );
