import * as z from 'zod';
import { LIMITS, MB } from '../limits';
import { OUTCOMES } from '../model/answers';
import { auditEventSchema } from '../model/audit-event';
import { CASE_STATUSES, caseDetailsSchema, caseSchema } from '../model/case';
import {
  calendarDate,
  count,
  failsAs,
  id,
  instant,
  numberAsText,
  optionalText,
  text,
} from '../model/fields';
import { FLAG_CODES } from '../model/flag';
import { verificationSchema } from '../model/verification';
import { pageQuery, pageReply, type Route } from './route';

const params = z.object({ id });

const note = text(LIMITS.text.note).refine(
  value => value !== '',
  failsAs('note_missing'),
);

export const newCaseSchema = caseDetailsSchema.extend({ id: id.optional() });
export type NewCase = z.infer<typeof newCaseSchema>;

const DECISIONS = ['approve', 'reject', 'refer_back'] as const;
export type Decision = (typeof DECISIONS)[number];

const caseFileSchema = z.object({
  case: caseSchema,
  verifications: z.array(verificationSchema),
  events: z.array(auditEventSchema),
});
export type CaseFile = z.infer<typeof caseFileSchema>;

const caseSearchSchema = z.object({
  q: text(LIMITS.text.name).optional(),
  status: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.enum(CASE_STATUSES)).max(CASE_STATUSES.length))
    .optional()
    .describe('One status, or several joined by commas'),
  assigneeId: id.optional(),
  client: text(LIMITS.text.name).optional(),
  outcome: z.enum(OUTCOMES).optional(),
  flag: z.enum([...FLAG_CODES, 'any']).optional(),
  from: calendarDate.optional().describe('Entered its status on or after'),
  to: calendarDate.optional().describe('Entered its status on or before'),
  dueFrom: calendarDate.optional(),
  dueTo: calendarDate.optional(),
  sort: z
    .enum([
      'createdAt',
      'statusChangedAt',
      'dueDate',
      'customerName',
      'reference',
    ])
    .default('createdAt'),
  order: z.enum(['asc', 'desc']).default('desc'),
  ...pageQuery,
});

const caseIds = z.array(id).min(1).max(LIMITS.changedAtOnce);

const loadSchema = z.object({ open: count, overdue: count, dueToday: count });

export const CASE_ROUTES = {
  pullCases: {
    method: 'get',
    path: '/cases',
    summary: 'Pull the cases that changed since a cursor',
    access: 'user',
    query: z.object({
      since: z.string().optional(),
      unsent: numberAsText(count.max(100_000))
        .optional()
        .describe('How many submitted visits the phone has yet to send'),
    }),
    reply: z.object({
      cases: z.array(caseSchema),
      removedIds: z.array(id),
      cursor: z.string(),
      more: z.boolean(),
    }),
  },
  searchCases: {
    method: 'get',
    path: '/cases/search',
    summary: 'Search cases, a page at a time',
    access: 'user',
    query: caseSearchSchema,
    reply: z.object({ cases: z.array(caseSchema), ...pageReply }),
  },
  getCase: {
    method: 'get',
    path: '/cases/:id',
    summary: 'Read a case with its attempts and history, oldest first',
    access: 'user',
    params,
    reply: caseFileSchema,
  },
  createCase: {
    method: 'post',
    path: '/cases',
    summary: 'Create a case. The same id again makes no second one',
    access: 'supervisor',
    body: newCaseSchema,
    status: 201,
    reply: caseSchema,
  },
  createCases: {
    method: 'post',
    path: '/cases/batch',
    summary: 'Create many cases, all or none',
    access: 'supervisor',
    body: z.object({
      cases: z.array(newCaseSchema).min(1).max(LIMITS.importRows),
    }),
    maxBytes: 16 * MB,
    status: 201,
    reply: z.object({ cases: z.array(caseSchema) }),
  },
  updateCase: {
    method: 'patch',
    path: '/cases/:id',
    summary: 'Edit or cancel a case that is still Assigned',
    access: 'supervisor',
    params,
    body: caseDetailsSchema
      .extend({ status: z.literal('cancelled') })
      .partial(),
    reply: caseSchema,
  },
  startCase: {
    method: 'post',
    path: '/cases/:id/start',
    summary: 'Start a visit. Safe to repeat',
    access: 'user',
    params,
    body: z.object({ startedAt: instant, verificationId: id.optional() }),
    reply: caseSchema,
  },
  reassignCase: {
    method: 'post',
    path: '/cases/:id/reassign',
    summary: 'Reassign or withdraw a case that has been started',
    access: 'supervisor',
    params,
    body: z
      .object({
        assigneeId: id.optional(),
        cancel: z.boolean().optional(),
        note,
      })
      .refine(body => body.cancel || body.assigneeId, {
        path: ['assigneeId'],
        ...failsAs('required'),
      }),
    reply: caseSchema,
  },
  reviewCase: {
    method: 'post',
    path: '/cases/:id/review',
    summary: 'Approve, reject or refer back a submitted case',
    access: 'supervisor',
    params,
    body: z
      .object({
        decision: z.enum(DECISIONS),
        note: optionalText(LIMITS.text.note),
        verificationId: id.optional(),
      })
      .refine(body => body.decision === 'approve' || body.note, {
        path: ['note'],
        ...failsAs('note_missing'),
      }),
    reply: caseSchema,
  },
  changeCases: {
    method: 'post',
    path: '/cases/bulk',
    summary: 'Reassign, cancel or move the due date of many open cases',
    access: 'supervisor',
    body: z.discriminatedUnion('action', [
      z.object({
        action: z.literal('reassign'),
        caseIds,
        assigneeId: id,
        note,
      }),
      z.object({ action: z.literal('cancel'), caseIds, note }),
      z.object({
        action: z.literal('move_due_date'),
        caseIds,
        dueDate: calendarDate,
      }),
    ]),
    reply: z.object({
      cases: z.array(caseSchema),
      skippedIds: z.array(id).describe('Cases whose status does not allow it'),
    }),
  },
  listClients: {
    method: 'get',
    path: '/clients',
    summary: "List the clients named on the organisation's cases",
    access: 'supervisor',
    reply: z.object({ clients: z.array(z.string()), ...pageReply }),
  },
  getToday: {
    method: 'get',
    path: '/today',
    summary: "Today's work, and each executive's load and last sync",
    access: 'supervisor',
    reply: loadSchema.extend({
      date: calendarDate,
      waitingForReview: count,
      executives: z.array(
        loadSchema.extend({
          id,
          name: z.string(),
          lastSyncAt: instant.nullable(),
          unsentVisits: count,
        }),
      ),
    }),
  },
} as const satisfies Record<string, Route>;
