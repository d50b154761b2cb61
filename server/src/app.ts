import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Container } from './container';
import { deskRouter } from './http/desk';
import { replyNotFound, replyWithError } from './http/error-replies';
import { apiRouter } from './http/router';
import { accountRoutes } from './routes/accounts-routes';
import { caseRoutes } from './routes/cases-routes';
import { deliverableRoutes } from './routes/deliverables-routes';
import { geocodingRoutes } from './routes/geocoding-routes';
import { healthRoutes } from './routes/health-routes';
import { intakeRoutes } from './routes/intake-routes';
import { reportRoutes } from './routes/reports-routes';
import { verificationRoutes } from './routes/verifications-routes';
import { authenticator } from './services/accounts/authenticate';

interface Hosting {
  /** Sees every request before anything else does. */
  front?: RequestHandler[];
  /** The built desk, to serve under /desk/. */
  deskFolder?: string;
}

// The headers that only a page can use would be half of each phone's sync.
const apiHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export function createApp(
  container: Container,
  { front = [], deskFolder }: Hosting = {},
): Express {
  const app = express();
  // No reply of the API may be cached, so hashing each one for an ETag would be wasted.
  app.set('etag', false);
  app.set('trust proxy', container.trustProxy ?? false);
  app.use(apiHeaders, ...front);
  if (deskFolder) {
    app.get('/', (_request, response) => response.redirect('/desk/'));
    app.use('/desk', helmet(), deskRouter(deskFolder));
  }
  app.use(
    apiRouter(container, authenticator(container), {
      ...healthRoutes,
      ...accountRoutes,
      ...caseRoutes,
      ...verificationRoutes,
      ...geocodingRoutes,
      ...intakeRoutes,
      ...reportRoutes,
      ...deliverableRoutes,
    }),
  );
  app.use(replyNotFound);
  app.use(replyWithError(container.logger));
  return app;
}
