import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildDesk } from './build-desk';
import { buildServer } from './build-server';

const DIST = path.join(import.meta.dirname, '../server/dist');

await rm(DIST, { recursive: true, force: true });
await Promise.all([buildServer(DIST), buildDesk(path.join(DIST, 'desk'))]);
console.log('Built the server, its admin command and the desk in server/dist.');
