import { randomBytes } from 'node:crypto';
import type { Container } from '../../container';
import { decrypt, startEncrypting } from './encryption';

type KeySource = Pick<Container, 'db' | 'secrets'>;

/**
 * Declares a key that is generated on first use and kept in the database, wrapped by MEDIA_KEY.
 * Read it before opening a transaction, since the first read takes a connection of its own.
 */
export function storedKey(
  name: string,
  generate: () => Buffer = () => randomBytes(32),
): (source: KeySource) => Promise<Buffer> {
  const unwrapped = new WeakMap<Container['db'], Buffer>();

  async function load({ db, secrets }: KeySource): Promise<Buffer> {
    const wrapping = startEncrypting(secrets.mediaKey, name);
    wrapping.add(generate());
    // Of several processes that start together, the first to insert wins.
    await db
      .insertInto('storedKeys')
      .values({ name, wrapped: Buffer.concat(wrapping.finish()) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const { wrapped } = await db
      .selectFrom('storedKeys')
      .select('wrapped')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    const key = decrypt(secrets.mediaKey, name, wrapped);
    if (!key) {
      throw new Error(
        'MEDIA_KEY is not the one that this database was set up with.',
      );
    }
    unwrapped.set(db, key);
    return key;
  }

  return async source => unwrapped.get(source.db) ?? load(source);
}
