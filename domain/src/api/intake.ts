import type { Route } from './route';

export const INTAKE_ROUTES = {} as const satisfies Record<string, Route>;
