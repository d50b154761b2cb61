import type { User } from '@doorproof/domain';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

export type UserRow = Selectable<Tables['users']>;

export const toUser = ({ passwordHash, ...user }: UserRow): User => ({
  ...user,
  hasPassword: passwordHash !== null,
});

export const userWith = (db: Db, column: 'id' | 'email', value: string) =>
  db.selectFrom('users').selectAll().where(column, '=', value);

export const readUser = (db: Db, id: string): Promise<UserRow> =>
  userWith(db, 'id', id).executeTakeFirstOrThrow();

export const organisationOf = (db: Db, { orgId }: Pick<User, 'orgId'>) =>
  db
    .selectFrom('organisations')
    .select(['id', 'name', 'timeZone', 'createdAt'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
