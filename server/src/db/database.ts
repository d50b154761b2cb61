import type { Socket } from 'node:net';
import { SECOND_MS } from '@doorproof/domain';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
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

/**
 * Neither side waits for ever on one that has vanished: PostgreSQL ends a statement or a transaction
 * that overruns, and we drop a connection on which not even that answer comes.
 */
async function limitWaiting(client: pg.ClientBase, ms: number): Promise<void> {
  const session = client as pg.Client & { readyForQuery: boolean };
  const socket = session.connection.stream as Socket;
  socket
    .setTimeout(ms + SECOND_MS)
    .on('timeout', () => session.readyForQuery || socket.destroy());
  await client.query(
    `set statement_timeout = ${ms}; set idle_in_transaction_session_timeout = ${ms}`,
  );
}

/** Connects on first use. `pool.end()` closes it. */
export function openDatabase(
  url: string,
  logger: Logger,
  maxConnections = 10,
  timeoutMs?: number,
): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    max: maxConnections,
    connectionTimeoutMillis: 10 * SECOND_MS,
    idleTimeoutMillis: 60 * SECOND_MS,
    keepAlive: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, which its types omit.
    onConnect: client => timeoutMs && limitWaiting(client, timeoutMs),
    types,
  });
  // Unheard, these events would end the process. The pool replaces the connection by itself.
  const noteLoss = (error: Error) =>
    logger.warn({ code: codeOf(error) }, 'A database connection was lost');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
