import type { Route } from './route';

export const REPORT_ROUTES = {} as const satisfies Record<string, Route>;
