import { userInfo } from 'node:os';
import pg from 'pg';

/**
 * The address of a database on the server that DATABASE_URL names, or else on the local one.
 * node-postgres reads the PG* variables for whatever the address leaves out.
 */
export function databaseUrl(name?: string): string {
  const { DATABASE_URL, PGDATABASE = 'postgres', PGUSER } = process.env;
  const url = new URL(DATABASE_URL || `postgres:///${PGDATABASE}`);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', PGUSER ?? userInfo().username);
  }
  if (name) {
    url.pathname = `/${name}`;
  }
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends object>(
  url: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  return (
    await client.query<Row>(statement, values).finally(() => client.end())
  ).rows;
}
