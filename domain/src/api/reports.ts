import * as z from 'zod';
import { reportRangeSchema, reportSchema } from '../model/report';
import type { Route } from './route';

/** The most cases that each kind of export holds. */
export const EXPORT_LIMITS = {
  mail: 10_000,
  sheet: 10_000,
  zip: 1000,
  csv: 2_000_000,
} as const;

export const REPORT_ROUTES = {
  getReport: {
    method: 'get',
    path: '/reports',
    summary:
      'Count each case once, under its status, on the day it entered that status',
    access: 'supervisor',
    query: reportRangeSchema,
    reply: reportSchema,
  },
  mailExport: {
    method: 'post',
    path: '/reports/export',
    summary:
      "Mail the report's cases to the caller as CSV, or where to download it if it is too large",
    access: 'supervisor',
    body: reportRangeSchema,
    status: 202,
    reply: z.object({ accepted: z.literal(true) }),
  },
  exportCsv: {
    method: 'get',
    path: '/reports/export',
    summary: "The report's cases as CSV",
    access: 'supervisor',
    query: reportRangeSchema,
    produces: 'text/csv; charset=utf-8',
  },
  exportSheet: {
    method: 'get',
    path: '/reports/export.xlsx',
    summary: "The report's cases as an Excel sheet",
    access: 'supervisor',
    query: reportRangeSchema,
    produces:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
} as const satisfies Record<string, Route>;
