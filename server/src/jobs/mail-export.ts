import { supervises } from '@doorproof/domain';
import { organisationOf, userWith } from '../services/accounts/user-rows';
import { exportMail } from '../services/reports/export-mail';
import type { Job } from './job';

export const mailExport: Job<'mailExport'> = async (
  container,
  { userId, range },
) => {
  const user = await userWith(
    container.db,
    'id',
    userId,
  ).executeTakeFirstOrThrow();
  // A mail outage can outlast the user's right to the data.
  if (user.active && supervises(user.role)) {
    const { timeZone } = await organisationOf(container.db, user);
    const caller = { ...user, timeZone };
    await container.mailer.send(
      await exportMail({ ...container, caller }, range),
    );
  }
};
