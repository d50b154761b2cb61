import type { ACCOUNT_ROUTES } from '@doorproof/domain';
import { networkOf } from '../http/network-of';
import type { Handlers } from '../http/router';
import { listActivity } from '../services/accounts/activity';
import { requestCode, signInWithCode } from '../services/accounts/codes';
import { inviteAgain, inviteUser } from '../services/accounts/invitations';
import {
  setPassword,
  signInWithPassword,
} from '../services/accounts/passwords';
import { endSignIn, renewSignIn } from '../services/accounts/sign-ins';
import { listUsers, updateUser } from '../services/accounts/users';

export const accountRoutes: Handlers<typeof ACCOUNT_ROUTES> = {
  login: (container, { body: { password, ...origin }, http }) =>
    signInWithPassword(container, password, {
      ...origin,
      network: networkOf(http),
    }),
  async requestCode(container, { body, http }) {
    await requestCode(container, { ...body, network: networkOf(http) });
    return { accepted: true };
  },
  verifyCode: (container, { body: { code, ...origin }, http }) =>
    signInWithCode(container, code, { ...origin, network: networkOf(http) }),
  refresh: (container, { body: { refreshToken, ...device }, http }) =>
    renewSignIn(container, refreshToken, {
      ...device,
      network: networkOf(http),
    }),
  logout: (container, { body }) => endSignIn(container, body.refreshToken),
  setPassword: (context, { body }) => setPassword(context, body),
  listUsers: (context, { query }) => listUsers(context, query),
  inviteUser: (context, { body }) => inviteUser(context, body),
  inviteAgain: (context, { params }) => inviteAgain(context, params.id),
  updateUser: (context, { params, body }) =>
    updateUser(context, params.id, body),
  listActivity: (context, { query }) => listActivity(context, query),
};
