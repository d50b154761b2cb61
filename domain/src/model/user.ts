import * as z from 'zod';
import { id, instant } from './fields';

export const ROLES = ['executive', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Admins have every supervisor function. */
export const supervises = (role: Role): boolean => role !== 'executive';

export const organisationSchema = z
  .object({ id, name: z.string(), timeZone: z.string(), createdAt: instant })
  .meta({ id: 'Organisation' });
export type Organisation = z.infer<typeof organisationSchema>;

export const userSchema = z
  .object({
    id,
    orgId: id,
    authSubject: z.string(),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    active: z.boolean(),
    hasPassword: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;
