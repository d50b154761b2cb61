import type { Route } from './route';

export const DELIVERABLE_ROUTES = {} as const satisfies Record<string, Route>;
