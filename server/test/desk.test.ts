import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import { pino } from 'pino';
import { beforeAll, expect, test } from 'vitest';
import { deskRouter } from '../src/http/desk';
import { replyWithError } from '../src/http/error-replies';

const BUILT = {
  'index.html': 'the desk',
  'check/index.html': 'the checker',
  'map/page.html': 'the map',
  'assets/app-1a2b.js': 'start()',
  'assets/app-1a2b.js.br': brotliCompressSync('start()'),
};

let get;

beforeAll(async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'desk-'));
  for (const [name, content] of Object.entries(BUILT)) {
    await mkdir(path.join(folder, name, '..'), { recursive: true });
    await writeFile(path.join(folder, name), content);
  }
  const server = express()
    .use('/desk', deskRouter(folder))
    .use(replyWithError(pino({ level: 'silent' })))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  get = (address, headers) =>
    fetch(`http://127.0.0.1:${server.address().port}${address}`, { headers });

  return async () => {
    server.close().closeAllConnections();
    await rm(folder, { recursive: true });
  };
});

test.each([
  ['/desk', 'the desk'],
  ['/desk/', 'the desk'],
  ['/desk/cases?status=submitted', 'the desk'],
  ['/desk/map', 'the desk'],
  ['/desk/check', 'the checker'],
])(
  '%s gives %s, never from a cache and under a policy with nothing unsafe',
  async (address, page) => {
    const reply = await get(address);
    expect(await reply.text()).toBe(page);
    expect(reply.headers.get('cache-control')).toBe('no-cache');
    expect(reply.headers.get('content-security-policy')).toContain(
      "default-src 'none'",
    );
    expect(reply.headers.get('content-security-policy')).not.toContain(
      'unsafe',
    );
  },
);

test('a hashed asset comes compressed, and may be kept for good', async () => {
  const reply = await get('/desk/assets/app-1a2b.js', {
    'accept-encoding': 'gzip, br',
  });
  expect(await reply.text()).toBe('start()');
  expect(reply.headers.get('content-encoding')).toBe('br');
  expect(reply.headers.get('content-type')).toContain('javascript');
  expect(reply.headers.get('cache-control')).toContain('immutable');
});

test('a missing asset is not found, and a missing tile is only empty', async () => {
  expect((await get('/desk/assets/app-old.js')).status).toBe(404);
  expect((await get('/desk/map/14/1/1.pbf')).status).toBe(204);
});

test("a range past the end of a file is the request's fault, not the server's", async () => {
  expect((await get('/desk/', { range: 'bytes=999-' })).status).toBe(400);
});

test('the map page is sandboxed, and only the desk may frame it', async () => {
  const { headers } = await get('/desk/map/page.html');
  expect(headers.get('content-security-policy')).toBe(
    "sandbox allow-scripts;frame-ancestors 'self'",
  );
});
