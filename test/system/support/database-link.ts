import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A way to one database that the test can cut, while PostgreSQL goes on serving others. */
export async function linkTo(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let isCut = false;
  let isSilent = false;
  const unlessSilent = () =>
    new Transform({
      transform: (bytes, _, pass) => pass(null, isSilent ? undefined : bytes),
    });

  const proxy = createServer({ noDelay: true }, near => {
    if (isCut) {
      near.destroy();
      return;
    }
    const far = connect({ ...target, noDelay: true });
    sockets.add(near).add(far);
    pipeline(near, unlessSilent(), far, unlessSilent(), near, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }
  onTestFinished(() => {
    cut();
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.address().port);
  return {
    url: url.href,
    cut,
    /** Drops every byte and closes nothing, as a machine does that has lost its power. */
    silence: () => void (isSilent = true),
    mend() {
      isCut = false;
      isSilent = false;
    },
  };
}
