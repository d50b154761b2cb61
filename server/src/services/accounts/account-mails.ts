import {
  LIMITS,
  MINUTE_MS,
  supervises,
  type Role,
  type User,
} from '@doorproof/domain';
import type { Mail } from '../mail/mailer';

export interface Links {
  publicUrl: string;
  appDownloadUrl?: string;
}

const AS_ROLE: Record<Role, string> = {
  executive: 'a field executive',
  supervisor: 'a supervisor',
  admin: 'an admin',
};

const paragraphs = (...texts: string[]) => `${texts.join('\n\n')}\n`;

export const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your Doorproof sign-in code',
  text: paragraphs(
    `Your sign-in code is ${code}`,
    `It works once, for ${LIMITS.code.lifeMs / MINUTE_MS} minutes. Give it to nobody, not even your admin.`,
    'If you did not ask for a code, you can ignore this mail.',
  ),
});

function whereToGo(role: Role, { publicUrl, appDownloadUrl }: Links): string {
  const getTheApp = appDownloadUrl
    ? `Install the Doorproof app on your phone:\n   ${appDownloadUrl}`
    : 'Ask your admin for the Doorproof app, and install it on your phone.';
  return supervises(role)
    ? `Open the desk in your browser:\n   ${publicUrl}/desk/\n   You can also work from a phone. ${getTheApp}`
    : getTheApp;
}

export const invitationMail = (
  { name, email, role }: Pick<User, 'name' | 'email' | 'role'>,
  organisationName: string,
  links: Links,
): Mail => ({
  to: email,
  subject: `${organisationName} has invited you to Doorproof`,
  text: paragraphs(
    `Hello ${name},`,
    `${organisationName} has invited you to Doorproof as ${AS_ROLE[role]}.`,
    `1. ${whereToGo(role, links)}`,
    `2. On the sign-in screen, ask for a one-time code for ${email}`,
    '3. Enter the code that we mail you, and choose a password.',
  ),
});
