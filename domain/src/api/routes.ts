import * as z from 'zod';
import { ACCOUNT_ROUTES } from './accounts';
import { CASE_ROUTES } from './cases';
import { DELIVERABLE_ROUTES } from './deliverables';
import { GEOCODING_ROUTES } from './geocoding';
import { INTAKE_ROUTES } from './intake';
import { REPORT_ROUTES } from './reports';
import type { ParsedRequestOf, ReplyOf, RequestOf, Route } from './route';
import { VERIFICATION_ROUTES } from './verifications';

export const ROUTES = {
  health: {
    method: 'get',
    path: '/health',
    summary: 'Replies 200 when the server can serve',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  ...ACCOUNT_ROUTES,
  ...INTAKE_ROUTES,
  ...CASE_ROUTES,
  ...VERIFICATION_ROUTES,
  ...GEOCODING_ROUTES,
  ...REPORT_ROUTES,
  ...DELIVERABLE_ROUTES,
} as const satisfies Record<string, Route>;

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type ApiRequest<Name extends RouteName> = RequestOf<Routes[Name]>;
export type ParsedRequest<Name extends RouteName> = ParsedRequestOf<
  Routes[Name]
>;
export type ApiReply<Name extends RouteName> = ReplyOf<Routes[Name]>;
