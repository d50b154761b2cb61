import { caseDetails, clientFor } from '../../../server/test/support';

export const CREATE_ORG = [
  'create-org',
  ...['--name', 'Northstar Checks', '--time-zone', 'Asia/Kolkata'],
  ...['--admin-name', 'Anita Rao', '--admin-email', 'anita@agency.test'],
];

/** Founds an agency as its people would: by the command, the invitations and the mailed codes. */
export async function foundAgency({ admin: command, smtp }, server) {
  async function accept(email: string) {
    const invitation = await smtp.take(email, /invited/);
    await server.anonymous.call('requestCode', { body: { email } });
    const [code] = /\d{6}/.exec((await smtp.take(email, /code/)).text);
    const { user, accessToken } = await server.anonymous.call('verifyCode', {
      body: { email, code },
    });
    const on = ({ url }) => clientFor(url, () => accessToken);
    const password = 'a long test password';
    await on(server).call('setPassword', { body: { password } });
    return { ...user, ...on(server), on, accessToken, password, invitation };
  }

  await command(...CREATE_ORG);
  const admin = await accept('anita@agency.test');
  const invite = (email, via = admin) =>
    via.call('inviteUser', {
      body: { name: 'Imran Khan', email, role: 'executive' },
    });
  await invite('imran@agency.test');
  const executive = await accept('imran@agency.test');
  const addCase = (changes = {}) =>
    admin.call('createCase', { body: caseDetails(executive, changes) });
  return { admin, executive, invite, addCase };
}
