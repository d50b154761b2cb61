import * as z from 'zod';
import { id } from '../model/fields';
import type { Case } from '../model/case';
import type { Verification } from '../model/verification';
import { reportRangeSchema } from '../model/report';
import type { Route } from './route';

/** What lies at the top of an evidence bundle. */
export const BUNDLE_FILES = {
  sums: 'SHA256SUMS',
  signature: 'SHA256SUMS.sig',
  note: 'README.txt',
  report: 'report.pdf',
  record: 'record.json',
  history: 'history.json',
} as const;

/** What a bundle's record.json holds. */
export interface SealedRecord {
  agency: string;
  /** The agency's. A bundle that was sealed earlier may lack it. */
  timeZone?: string;
  sealedAt: string;
  case: Case;
  /** The accepted attempts, oldest first. */
  verifications: Verification[];
}

/** Whether the client may rely on the case's report. */
export const isFinal = ({ status }: Pick<Case, 'status'>): boolean =>
  status === 'approved';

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
    query: reportRangeSchema,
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
