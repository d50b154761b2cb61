import * as z from 'zod';
import { LIMITS } from '../limits';
import { OUTCOMES } from './answers';
import {
  blankAsNull,
  calendarDate,
  id,
  instant,
  latitude,
  longitude,
  phoneNumber,
  requiredText,
} from './fields';
import { FLAG_CODES } from './flag';
import { PIN_PRECISIONS } from './place';

export const VISIT_TYPES = ['residence', 'office'] as const;
export type VisitType = (typeof VISIT_TYPES)[number];

export const CASE_STATUSES = [
  'assigned',
  'in_progress',
  'pending_sync',
  'submitted',
  'referred_back',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

/** What a supervisor enters. The form, the import and the server share it. */
export const caseDetailsSchema = z.object({
  customerName: requiredText(LIMITS.text.name),
  customerPhone: phoneNumber,
  visitType: z.enum(VISIT_TYPES),
  address: requiredText(LIMITS.text.address),
  addrLat: latitude,
  addrLon: longitude,
  pinPrecision: z.enum(PIN_PRECISIONS).optional(),
  dueDate: calendarDate,
  assigneeId: id,
  reference: blankAsNull(LIMITS.text.reference).optional(),
  client: blankAsNull(LIMITS.text.name).optional(),
  clientReference: blankAsNull(LIMITS.text.reference).optional(),
  instructions: blankAsNull(LIMITS.text.note).optional(),
});
export type CaseDetails = z.infer<typeof caseDetailsSchema>;

/** The case as the phone had it during the visit. */
export const caseSeenSchema = caseDetailsSchema.pick({
  customerName: true,
  visitType: true,
  address: true,
  addrLat: true,
  addrLon: true,
});
export type CaseSeen = z.infer<typeof caseSeenSchema>;

export const caseSchema = z
  .object({
    id,
    orgId: id,
    reference: z.string(),
    customerName: z.string(),
    customerPhone: z.string(),
    visitType: z.enum(VISIT_TYPES),
    address: z.string(),
    addrLat: latitude,
    addrLon: longitude,
    pinPrecision: z.enum(PIN_PRECISIONS),
    dueDate: calendarDate,
    assigneeId: id,
    assigneeName: z.string(),
    createdBy: id,
    status: z.enum(CASE_STATUSES),
    reviewNote: z.string().nullable(),
    client: z.string().nullable(),
    clientReference: z.string().nullable(),
    instructions: z.string().nullable(),
    /** The latest accepted attempt, which the next three fields describe. */
    latestVerificationId: id.nullable(),
    outcome: z.enum(OUTCOMES).nullable(),
    flagCodes: z.array(z.enum(FLAG_CODES)),
    checksPending: z.boolean(),
    createdAt: instant,
    statusChangedAt: instant,
    updatedAt: instant,
  })
  .meta({ id: 'Case' });
export type Case = z.infer<typeof caseSchema>;
