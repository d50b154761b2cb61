import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import pg from 'pg';
import { OperatorError } from '../server/src/settings/operator-error';
import { databaseUrl, queryOnce } from './postgres';

/** An empty schema that marks a database as holding nothing but development data. */
const MARK = 'doorproof_dev';

function chooseName(): string {
  const named =
    process.env.DATABASE_URL && new URL(databaseUrl()).pathname.slice(1);
  // Its files are in the checkout and its cases in one region, so each pair has its own.
  const suffix = createHash('sha256')
    .update(process.cwd() + (process.env.DEV_EXTRACT ?? ''))
    .digest('hex');
  return named && named !== 'postgres'
    ? named
    : `${MARK}_${suffix.slice(0, 6)}`;
}

async function createIfAbsent(name: string): Promise<void> {
  try {
    await queryOnce(databaseUrl(name), 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === '3D000')) {
      throw error;
    }
    await queryOnce(
      databaseUrl('postgres'),
      `create database ${pg.escapeIdentifier(name)}`,
    );
  }
}

async function reach(): Promise<string> {
  try {
    const name = chooseName();
    await createIfAbsent(name);
    return name;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a role with CREATEDB.`,
    );
  }
}

async function claim(name: string): Promise<boolean> {
  const url = databaseUrl(name);
  const [state] = await queryOnce<{ marked: boolean; used: boolean }>(
    url,
    `select to_regnamespace($1) is not null as marked, exists (select from pg_stat_user_tables) as used`,
    [MARK],
  );
  if (state?.used && !state.marked) {
    throw new OperatorError(
      `The database "${name}" holds other data, so it is left alone. Name a new or empty one in DATABASE_URL.`,
    );
  }
  await queryOnce(url, `create schema if not exists ${MARK}`);
  return state?.marked === true;
}

export interface DevDatabase {
  url: string;
  folder: string;
  seeded: boolean;
  markSeeded(): Promise<void>;
}

/** The development database and its folder. Both are emptied unless an earlier seed ran to its end. */
export async function prepareDevDatabase({
  reset,
}: {
  reset: boolean;
}): Promise<DevDatabase> {
  const name = await reach();
  const url = databaseUrl(name);
  const folder = resolve('.dev', name);
  const receipt = join(folder, 'seeded');
  const seeded = (await claim(name)) && existsSync(receipt) && !reset;

  if (!seeded) {
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
    await queryOnce(
      url,
      'drop schema if exists public, graphile_worker cascade; create schema public',
    );
  }
  return { url, folder, seeded, markSeeded: () => writeFile(receipt, '') };
}
