import { SECOND_MS } from '@doorproof/domain';
import { pino, stdTimeFunctions, type Logger } from 'pino';
import type { Container } from '../container';
import { openDatabase } from '../db/database';
import { upgradeDatabase } from '../db/upgrade';
import { chainKey } from '../services/audit/chain';
import { createSmtpMailer } from '../services/mail/smtp-mailer';
import { folderStore } from '../services/media/folder-store';
import type { MediaStore } from '../services/media/media-store';
import { blame } from '../settings/operator-error';
import type { Settings } from '../settings/settings-schema';

async function openMediaStore(settings: Settings): Promise<MediaStore> {
  const { MEDIA_DIR = '', S3_BUCKET, S3_ENDPOINT, AWS_REGION } = settings;
  if (!S3_BUCKET) {
    return folderStore(MEDIA_DIR);
  }
  // The AWS SDK is large, so only a server that uses it loads it.
  const { s3Store } = await import('../services/media/s3-store');
  return s3Store({
    name: S3_BUCKET,
    endpoint: S3_ENDPOINT,
    region: AWS_REGION,
  });
}

/** On connections of its own, since a migration may take any time. */
async function upgrade(url: string, logger: Logger): Promise<void> {
  const database = openDatabase(url, logger);
  await upgradeDatabase(database).catch(
    blame('The database at DATABASE_URL cannot be used'),
  );
  await database.pool.end();
}

/** The production container, on a database that is up to date. `pool.end()` closes it. */
export async function openContainer(settings: Settings): Promise<Container> {
  const logger = pino({
    level: settings.LOG_LEVEL,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: level => ({ level }) },
  });
  await upgrade(settings.DATABASE_URL, logger);
  const container: Container = {
    ...openDatabase(
      settings.DATABASE_URL,
      logger,
      settings.DATABASE_POOL_SIZE,
      settings.DATABASE_TIMEOUT_S * SECOND_MS,
    ),
    mediaStore: await openMediaStore(settings),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: { now: () => new Date() },
    logger,
    secrets: {
      tokenSecret: settings.TOKEN_SECRET,
      mediaKey: settings.MEDIA_KEY,
    },
    publicUrl: settings.PUBLIC_URL,
    appDownloadUrl: settings.APP_DOWNLOAD_URL,
    trustProxy: settings.TRUST_PROXY,
  };
  await chainKey(container).catch(blame('The stored keys cannot be read'));
  return container;
}
