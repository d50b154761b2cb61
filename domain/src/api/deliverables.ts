import * as z from 'zod';
import { LIMITS } from '../limits';
import { calendarDate, id, text } from '../model/fields';
import type { Route } from './route';

const ofCase = z.object({ id });

export const DELIVERABLE_ROUTES = {
  caseReport: {
    method: 'get',
    path: '/cases/:id/report.pdf',
    summary: 'The report for the client, marked as not final until approved',
    access: 'supervisor',
    params: ofCase,
    produces: 'application/pdf',
  },
  caseEvidence: {
    method: 'get',
    path: '/cases/:id/evidence.zip',
    summary: 'The sealed evidence of a case',
    access: 'supervisor',
    params: ofCase,
    produces: 'application/zip',
  },
  approvedReports: {
    method: 'get',
    path: '/reports/approved.zip',
    summary: "The approved cases' reports, with their Excel sheet",
    access: 'supervisor',
    query: z.object({
      from: calendarDate,
      to: calendarDate,
      client: text(LIMITS.text.name).optional(),
    }),
    produces: 'application/zip',
  },
  evidenceKey: {
    method: 'get',
    path: '/evidence-key.pem',
    summary: 'The public key of the seal',
    access: 'public',
    produces: 'application/x-pem-file',
  },
} as const satisfies Record<string, Route>;
