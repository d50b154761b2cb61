import type { ROUTES } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Handlers } from '../http/router';

export const healthRoutes: Handlers<Pick<typeof ROUTES, 'health'>> = {
  async health({ db }) {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  },
};
