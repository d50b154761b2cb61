import { codeMail } from '../services/accounts/account-mails';
import { issueCode } from '../services/accounts/codes';
import { userWith } from '../services/accounts/user-rows';
import type { Job } from './job';

/** Makes the code only now, so that the queue never holds it and a late mail is still good. */
export const mailCode: Job<'mailCode'> = async (container, { userId }) => {
  if (userId) {
    const user = await userWith(
      container.db,
      'id',
      userId,
    ).executeTakeFirstOrThrow();
    const code = await issueCode(container, user);
    await container.mailer.send(codeMail(user.email, code));
  }
};
