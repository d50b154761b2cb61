import type { Role } from '@doorproof/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Db } from './db/database';
import type { Mailer } from './services/mail/mailer';
import type { MediaStore } from './services/media/media-store';

/** Everything that the server needs from outside itself. Each entry point hands in its own. */
export interface Container {
  db: Db;
  /** The connections under `db`, for libraries that speak to node-postgres themselves. */
  pool: Pool;
  mediaStore: MediaStore;
  mailer: Mailer;
  clock: { now(): Date };
  logger: Logger;
  secrets: { tokenSecret: Buffer; mediaKey: Buffer };
  publicUrl: string;
  appDownloadUrl?: string;
  /** The tile pack's folder, from which reports draw their map. */
  mapFolder?: string;
  /** The proxies whose X-Forwarded-For is believed: how many, or their addresses. */
  trustProxy?: number | string[];
}

/** The signed-in user behind a request. */
export interface Caller {
  id: string;
  orgId: string;
  name: string;
  email: string;
  role: Role;
  /** The organisation's, which decides where its days begin. */
  timeZone: string;
  /** The sign-in that the token came from. */
  signInId?: string;
}

/** What a service needs to act for a signed-in user. */
export interface Context extends Container {
  caller: Caller;
}
