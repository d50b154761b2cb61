import { invitationMail } from '../services/accounts/account-mails';
import { organisationOf, userWith } from '../services/accounts/user-rows';
import type { Job } from './job';

export const mailInvitation: Job<'mailInvitation'> = async (
  container,
  { userId },
) => {
  const user = await userWith(
    container.db,
    'id',
    userId,
  ).executeTakeFirstOrThrow();
  const organisation = await organisationOf(container.db, user);
  await container.mailer.send(
    invitationMail(user, organisation.name, container),
  );
};
