import {
  mayCall,
  Refusal,
  ROUTES,
  VERIFICATION_ROUTES,
  type ParsedRequestOf,
  type ReplyOf,
  type Route,
  type RouteName,
} from '@doorproof/domain';
import compression from 'compression';
import { Router, type Request, type RequestHandler } from 'express';
import type { Caller, Container, Context } from '../container';
import type { Upload } from './multipart';
import { readRequest } from './read-request';
import { sendFile, sendJson, type FileReply } from './replies';

type RequestFor<R extends Route> = ParsedRequestOf<R> & {
  /** For headers and the peer's address. */
  http: Request;
} & (R extends { form: object } ? { file: Upload } : unknown);

type Handler<R extends Route> = (
  context: R['access'] extends 'public' ? Container : Context,
  request: RequestFor<R>,
) => Promise<R extends { produces: string } ? FileReply : ReplyOf<R>>;

/** A handler for each route of a table in the domain. */
export type Handlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: Handler<Table[Name]>;
};

type UntypedHandler = (context: Container, request: object) => Promise<unknown>;
type Authenticate = (token: string) => Promise<Caller>;

const compressLists = compression({ threshold: 4096 });

/** Serves the domain's routes, in the table's order. */
export function apiRouter(
  container: Container,
  authenticate: Authenticate,
  handlers: Handlers<typeof ROUTES>,
): Router {
  async function admit(route: Route, http: Request): Promise<Context> {
    const token = /^Bearer (\S+)$/i.exec(http.headers.authorization ?? '')?.[1];
    if (!token) {
      throw new Refusal('unauthenticated');
    }
    const caller = await authenticate(token);
    if (!mayCall(caller.role, route.access)) {
      throw new Refusal('forbidden');
    }
    return { ...container, caller };
  }

  const serve =
    (name: string, route: Route, handle: UntypedHandler): RequestHandler =>
    async (http, response) => {
      response.locals.route = name;
      const context =
        route.access === 'public' ? container : await admit(route, http);
      const reply = await handle(
        context,
        await readRequest(route, http, response),
      );
      if (route.produces) {
        await sendFile(response, route.produces, reply as FileReply);
      } else {
        sendJson(response, route.status ?? 200, reply);
      }
    };

  const router = Router();
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    // `Handlers` has already matched each handler with its route's schemas.
    const handle = handlers[name as RouteName] as UntypedHandler;
    // Sending a visit is the hot path, and its replies are small.
    const mayBeLong = route.reply && !(name in VERIFICATION_ROUTES);
    router[route.method](
      route.path,
      mayBeLong ? [compressLists] : [],
      serve(name, route, handle),
    );
  }
  return router;
}
