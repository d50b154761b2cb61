import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** DATABASE_URL, or else the PG* variables, which node-postgres reads for whatever a URL leaves out. */
function serverUrl(): URL {
  const { DATABASE_URL, PGDATABASE = 'postgres', PGUSER } = process.env;
  const url = new URL(DATABASE_URL || `postgres:///${PGDATABASE}`);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', PGUSER ?? userInfo().username);
  }
  return url;
}

async function administer(statement: string) {
  const client = new pg.Client(serverUrl().href);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the test's own. */
export async function createTestDatabase() {
  const name = `doorproof_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = serverUrl();
  url.pathname = `/${name}`;
  // FORCE would ask for rights over an autovacuum worker that an ordinary role lacks.
  const drop = () =>
    administer(`drop database if exists ${name}`).catch(() =>
      administer(`drop database if exists ${name} with (force)`),
    );
  return { name, url: url.href, drop };
}
