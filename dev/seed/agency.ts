import type { Container } from '../../server/src/container';
import { hashPassword } from '../../server/src/services/accounts/password-hashes';
import { LOGINS, TEST_PASSWORD } from '../logins';
import type { Town } from '../town';

const TIME_ZONE = 'Asia/Kolkata';

export async function seedAgency(
  { db }: Container,
  _town: Town,
): Promise<void> {
  const { id: orgId } = await db
    .insertInto('organisations')
    .values({ name: 'Sahyadri Field Services', timeZone: TIME_ZONE })
    .returning('id')
    .executeTakeFirstOrThrow();
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await db
    .insertInto('users')
    .values(
      Object.values(LOGINS).map(({ name, email, role }) => ({
        orgId,
        name,
        email,
        role,
        passwordHash,
      })),
    )
    .execute();
}
