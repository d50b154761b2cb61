import { chown } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { freePort } from '../../../dev/built-server';
import { eventually } from './eventually';
import { endWithTest, scratchFolder } from './installation';

// Debian keeps initdb and postgres off the PATH.
const { stdout: programs } = await execa`pg_config --bindir`;

/** PostgreSQL refuses to run as root. */
async function ordinaryUser() {
  const idOf = async flag => Number((await execa`id ${flag} postgres`).stdout);
  return process.getuid() === 0
    ? { uid: await idOf('-u'), gid: await idOf('-g') }
    : { uid: process.getuid(), gid: process.getgid() };
}

/** The address of an empty database in a new cluster, whose transaction ids start afresh. */
export async function databaseInNewCluster() {
  const [folder, port, user] = [
    await scratchFolder(),
    await freePort(),
    await ordinaryUser(),
  ];
  await chown(folder, user.uid, user.gid);
  const run = execa({ ...user, cwd: folder });
  await run`${join(programs, 'initdb')} -D data -U doorproof -A trust -E UTF8 --no-sync`;
  endWithTest(
    run({
      reject: false,
    })`${join(programs, 'postgres')} -D data -h 127.0.0.1 -p ${port} -k ${folder}`,
    'SIGINT',
  );
  const url = `postgres://doorproof@127.0.0.1:${port}/postgres`;
  await eventually(
    async () =>
      !(await run({ reject: false })`${join(programs, 'pg_isready')} -d ${url}`)
        .failed,
  );
  return url;
}
