import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  email,
  failsAs,
  id,
  instant,
  requiredText,
  text,
} from '../model/fields';
import { organisationSchema, ROLES, userSchema } from '../model/user';
import { pageQuery, pageReply, pageSize, type Route } from './route';

const device = {
  deviceId: text(LIMITS.text.name).optional(),
  deviceRooted: z.boolean().optional(),
};

const typedPassword = z.string().min(1).max(LIMITS.password.max);
const refreshToken = z.string().min(1).max(500);

const newPasswordSchema = typedPassword.refine(
  value => [...value].length >= LIMITS.password.min,
  failsAs('too_short', { min: LIMITS.password.min }),
);

const signedInSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: userSchema,
    organisation: organisationSchema,
  })
  .meta({ id: 'SignedIn' });
export type SignedIn = z.infer<typeof signedInSchema>;

export const ACTIVITY_KINDS = [
  'sign_in',
  'password_set',
  'invited',
  'role_changed',
  'deactivated',
  'reactivated',
  'rooted_device',
  'export',
] as const;

const activitySchema = z
  .object({
    id,
    kind: z.enum(ACTIVITY_KINDS),
    /** Null when the operator did it with a command. */
    actorName: z.string().nullable(),
    subjectName: z.string().nullable(),
    details: z.record(z.string(), z.string()),
    at: instant,
  })
  .meta({ id: 'Activity' });
export type Activity = z.infer<typeof activitySchema>;

export const ACCOUNT_ROUTES = {
  login: {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email, password: typedPassword, ...device }),
    reply: signedInSchema,
  },
  requestCode: {
    method: 'post',
    path: '/auth/code/request',
    summary: 'Mail a one-time code, if the address is known',
    access: 'public',
    body: z.object({ email }),
    status: 202,
    reply: z.object({ accepted: z.literal(true) }),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Sign in with a one-time code',
    access: 'public',
    body: z.object({
      email,
      code: z
        .string()
        .trim()
        .refine(value => /^\d{6}$/.test(value), failsAs('invalid_code')),
      ...device,
    }),
    reply: signedInSchema,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken, ...device }),
    reply: signedInSchema,
  },
  logout: {
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke a refresh token',
    access: 'public',
    body: z.object({ refreshToken }),
    status: 204,
  },
  setPassword: {
    method: 'post',
    path: '/auth/password',
    summary: "Set or change the caller's password",
    access: 'user',
    body: z.object({
      password: newPasswordSchema,
      currentPassword: typedPassword.optional(),
    }),
    status: 204,
  },
  listUsers: {
    method: 'get',
    path: '/users',
    summary: "List the organisation's users by name",
    access: 'supervisor',
    query: z.object({
      q: text(LIMITS.text.name).optional(),
      role: z.enum(ROLES).optional(),
      active: z.stringbool().optional(),
      cursor: pageQuery.cursor,
      limit: pageSize(LIMITS.page.users, LIMITS.page.users),
    }),
    reply: z.object({ users: z.array(userSchema), ...pageReply }),
  },
  inviteUser: {
    method: 'post',
    path: '/users',
    summary: 'Invite a user by email',
    access: 'admin',
    body: z.object({
      name: requiredText(LIMITS.text.name),
      email,
      role: z.enum(ROLES),
    }),
    status: 201,
    reply: userSchema,
  },
  inviteAgain: {
    method: 'post',
    path: '/users/:id/invite',
    summary: 'Send a fresh invitation',
    access: 'admin',
    params: z.object({ id }),
    reply: userSchema,
  },
  updateUser: {
    method: 'patch',
    path: '/users/:id',
    summary: 'Rename, change the role of, deactivate or reactivate a user',
    access: 'admin',
    params: z.object({ id }),
    body: z
      .object({
        name: requiredText(LIMITS.text.name),
        role: z.enum(ROLES),
        active: z.boolean(),
      })
      .partial(),
    reply: userSchema,
  },
  listActivity: {
    method: 'get',
    path: '/activity',
    summary: 'Read the activity log, newest first',
    access: 'admin',
    query: z.object({ kind: z.enum(ACTIVITY_KINDS).optional(), ...pageQuery }),
    reply: z.object({ activity: z.array(activitySchema), ...pageReply }),
  },
} as const satisfies Record<string, Route>;
