import {
  check,
  mayCall,
  Refusal,
  ROUTES,
  type Route,
  type RouteName,
} from '@doorproof/domain';
import { accountHandlers } from './account-handlers';
import { caseReadingHandlers } from './case-reading-handlers';
import { caseWritingHandlers } from './case-writing-handlers';
import { placeHandlers } from './place-handlers';
import { orNotFound, type Call, type Handlers, type Records } from './records';
import { reportHandlers } from './report-handlers';
import { visitHandlers } from './visit-handlers';

export const HANDLERS: Handlers = {
  health: () => ({ status: 'ok' }),
  ...accountHandlers,
  ...caseReadingHandlers,
  ...caseWritingHandlers,
  ...visitHandlers,
  ...placeHandlers,
  ...reportHandlers,
};

const PARTS = ['params', 'query', 'body', 'form'] as const;
export type Parts = Partial<Record<(typeof PARTS)[number], unknown>>;

const PATTERNS = Object.entries(ROUTES).map(([name, { method, path }]) => ({
  name: name as RouteName,
  method,
  pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

export function findRoute(method: string, path: string) {
  const { name, pattern } = orNotFound(
    PATTERNS.find(route => route.method === method && route.pattern.test(path)),
  );
  return { name, params: { ...pattern.exec(path)?.groups } };
}

export function authenticate(records: Records, authorization = '') {
  const token = records.accessTokens.get(authorization.replace('Bearer ', ''));
  const caller = token && records.accounts.get(token.userId);
  if (caller && !caller.active) {
    throw new Refusal('deactivated');
  }
  if (!caller || caller.role !== token.role) {
    throw new Refusal('unauthenticated');
  }
  return { caller, token };
}

function checkParts(route: Route, given: Parts): Parts {
  const parts: Parts = {};
  for (const part of PARTS) {
    const checked = route[part] && check(route[part], given[part] ?? {});
    if (checked?.ok === false) {
      throw part === 'params'
        ? new Refusal('not_found')
        : Refusal.invalid(...checked.problems);
    }
    parts[part] = checked?.value;
  }
  return parts;
}

/** Checks the request and the reply against the route, which also strips what is private. */
export function serve(handlers: Handlers, name: RouteName, call: Call & Parts) {
  const route: Route = ROUTES[name];
  if (route.access !== 'public' && !mayCall(call.caller.role, route.access)) {
    throw new Refusal('forbidden');
  }
  const handle = orNotFound(handlers[name]) as (call: Call) => unknown;
  const reply = handle({ ...call, ...checkParts(route, call) });
  return route.reply ? route.reply.parse(reply) : reply;
}
