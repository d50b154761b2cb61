import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Container } from './container';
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

export function createApp(container: Container): Express {
  const app = express();
  // No reply of the API may be cached, so hashing each one for an ETag would be wasted.
  app.set('etag', false);
  app.set('trust proxy', container.trustProxy ?? false);
  app.use(helmet());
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
