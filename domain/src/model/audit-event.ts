import * as z from 'zod';
import { CASE_STATUSES } from './case';
import { id, instant } from './fields';

export const AUDIT_ACTIONS = [
  'create',
  'edit',
  'start',
  'queue',
  'submit',
  'approve',
  'reject',
  'refer_back',
  'cancel',
  'reassign',
  'refuse',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const auditEventSchema = z
  .object({
    id,
    caseId: id,
    actorId: id,
    actorName: z.string(),
    action: z.enum(AUDIT_ACTIONS),
    fromStatus: z.enum(CASE_STATUSES).nullable(),
    toStatus: z.enum(CASE_STATUSES),
    note: z.string().nullable(),
    verificationId: id.nullable(),
    at: instant,
  })
  .meta({ id: 'AuditEvent' });
export type AuditEvent = z.infer<typeof auditEventSchema>;
