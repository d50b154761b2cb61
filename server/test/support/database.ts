import { randomBytes } from 'node:crypto';
import { databaseUrl, queryOnce } from '../../../dev/postgres';

const administer = (statement: string) => queryOnce(databaseUrl(), statement);

/** An empty database of the test's own. */
export async function createTestDatabase() {
  const name = `doorproof_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  // FORCE would ask for rights over an autovacuum worker that an ordinary role lacks.
  const drop = () =>
    administer(`drop database if exists ${name}`).catch(() =>
      administer(`drop database if exists ${name} with (force)`),
    );
  return { name, url: databaseUrl(name), drop };
}
