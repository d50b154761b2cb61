import { randomInt, randomUUID } from 'node:crypto';
import { Refusal, type Activity, type User } from '@doorproof/domain';
import {
  mentions,
  orNotFound,
  pageOf,
  type Account,
  type Handlers,
  type Records,
} from './records';

const newCode = () => String(randomInt(100_000, 1_000_000));

export function openAccount(
  records: Records,
  details: Pick<User, 'name' | 'email' | 'role'> & Partial<Account>,
): Account {
  const id = randomUUID();
  const account = {
    id,
    orgId: records.organisation.id,
    authSubject: id,
    active: true,
    hasPassword: Boolean(details.password),
    password: null,
    code: null,
    lastSyncAt: null,
    unsentVisits: 0,
    ...details,
  };
  records.accounts.set(account.id, account);
  return account;
}

export const accountByEmail = (records: Records, email: string) =>
  [...records.accounts.values()].find(account => account.email === email);

function log(
  records: Records,
  kind: Activity['kind'],
  actor: Account,
  subject?: Account,
) {
  records.activity.unshift({
    id: randomUUID(),
    kind,
    actorName: actor.name,
    subjectName: subject?.name ?? null,
    details: {},
    at: records.now(),
  });
}

function issueTokens(records: Records, user: Account, byCode: boolean) {
  if (!user.active) {
    throw new Refusal('deactivated');
  }
  const token = { userId: user.id, role: user.role, byCode };
  const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
  records.accessTokens.set(accessToken, token);
  records.refreshTokens.set(refreshToken, token);
  const { organisation } = records;
  return { accessToken, refreshToken, user, organisation };
}

function signIn(
  records: Records,
  user: Account,
  body: { code?: string; deviceRooted?: boolean },
) {
  const signedIn = issueTokens(records, user, 'code' in body);
  log(records, 'sign_in', user);
  if (body.deviceRooted) {
    log(records, 'rooted_device', user);
  }
  return signedIn;
}

const isActiveAdmin = (user: User) => user.active && user.role === 'admin';

export const accountHandlers: Handlers = {
  login({ records, body }) {
    const user = accountByEmail(records, body.email);
    if (user?.password !== body.password) {
      throw new Refusal('wrong_credentials');
    }
    return signIn(records, user, body);
  },

  requestCode({ records, body }) {
    const user = accountByEmail(records, body.email);
    if (user) {
      user.code = newCode();
    }
    return { accepted: true };
  },

  verifyCode({ records, body }) {
    const user = accountByEmail(records, body.email);
    if (user?.code !== body.code) {
      throw new Refusal('wrong_code');
    }
    user.code = null;
    return signIn(records, user, body);
  },

  refresh({ records, body }) {
    const token = records.refreshTokens.get(body.refreshToken);
    const user = token && records.accounts.get(token.userId);
    if (!user) {
      throw new Refusal('unauthenticated');
    }
    return issueTokens(records, user, token.byCode);
  },

  logout({ records, body }) {
    records.refreshTokens.delete(body.refreshToken);
  },

  setPassword({ records, caller, token, body }) {
    if (!token?.byCode && body.currentPassword !== caller.password) {
      throw Refusal.invalid({
        field: 'currentPassword',
        code: body.currentPassword ? 'wrong_password' : 'required',
      });
    }
    Object.assign(caller, { password: body.password, hasPassword: true });
    log(records, 'password_set', caller);
  },

  listUsers({ records, query }) {
    const found = [...records.accounts.values()]
      .filter(user => user.role === (query.role ?? user.role))
      .filter(user => user.active === (query.active ?? user.active))
      .filter(user => mentions([user.name, user.email], query.q))
      .sort((a, b) => a.name.localeCompare(b.name));
    const [users, page] = pageOf(found, query);
    return { users, ...page };
  },

  inviteUser({ records, caller, body }) {
    if (accountByEmail(records, body.email)) {
      throw Refusal.invalid({ field: 'email', code: 'taken' });
    }
    const user = openAccount(records, { ...body, code: newCode() });
    log(records, 'invited', caller, user);
    return user;
  },

  inviteAgain({ records, caller, params }) {
    const user = orNotFound(records.accounts.get(params.id));
    log(records, 'invited', caller, user);
    return Object.assign(user, { code: newCode() });
  },

  updateUser({ records, caller, params, body }) {
    const user = orNotFound(records.accounts.get(params.id));
    const others = [...records.accounts.values()].filter(one => one !== user);
    const changed = { ...user, ...body };
    if (isActiveAdmin(user) && ![...others, changed].some(isActiveAdmin)) {
      throw new Refusal('last_admin');
    }
    if (changed.role !== user.role) {
      log(records, 'role_changed', caller, user);
    }
    if (changed.active !== user.active) {
      log(records, user.active ? 'deactivated' : 'reactivated', caller, user);
    }
    return Object.assign(user, body);
  },

  listActivity({ records, query }) {
    const [activity, page] = pageOf(
      records.activity.filter(({ kind }) => kind === (query.kind ?? kind)),
      query,
    );
    return { activity, ...page };
  },
};
