import { SECOND_MS } from '@doorproof/domain';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import { codeOf } from './failures';
import { preparingPool } from './prepared';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (
  text: string,
) => Date;

// Rows carry instants, dates and counts as the API does, so most need no mapping.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, text => parseInstant(text).toISOString());
types.setTypeParser(DATE, text => text);
types.setTypeParser(INT8, Number);

/** Connects on first use. `pool.end()` closes it. */
export function openDatabase(
  url: string,
  logger: Logger,
  maxConnections = 10,
): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    max: maxConnections,
    connectionTimeoutMillis: 10 * SECOND_MS,
    idleTimeoutMillis: 60 * SECOND_MS,
    keepAlive: true,
    types,
  });
  // Unheard, these events would end the process. The pool replaces the connection by itself.
  const noteLoss = (error: Error) =>
    logger.warn({ code: codeOf(error) }, 'A database connection was lost');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparingPool(pool), cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
