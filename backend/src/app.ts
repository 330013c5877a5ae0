import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRoutes } from './account/accountRoutes.js';
import { createAuthRoutes } from './auth/authRoutes.js';
import { createAuthentication, getAccountId } from './auth/authentication.js';
import { createSessionService } from './auth/sessionService.js';
import type { Dependencies } from './dependencies.js';
import { handleError, handleUnknownRoute } from './http/errorHandlers.js';
import { createRequestLogger } from './http/logging.js';
import { limitRequestRate } from './http/rateLimits.js';
import { createPhotoRoutes } from './photos/photoRoutes.js';
import { createSyncRoutes } from './sync/syncRoutes.js';

const PREFLIGHT_MAX_AGE_SECONDS = 3600;

export function createApp(dependencies: Dependencies): Express {
  const sessionService = createSessionService(dependencies);
  const requireAuthentication = createAuthentication(sessionService);
  const { authRequestsPerIp, requestsPerAccount } = dependencies.rateLimits;
  const limitIpRate = limitRequestRate('authRequestsPerIp', authRequestsPerIp, (request) => String(request.ip));
  const limitAccountRate = limitRequestRate('requestsPerAccount', requestsPerAccount, (_request, response) =>
    getAccountId(response),
  );

  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(
    cors({ origin: dependencies.corsOrigins, exposedHeaders: ['Retry-After'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await dependencies.repositories.checkHealth();
    response.status(204).end();
  });
  app.use('/auth', limitIpRate, createAuthRoutes(dependencies, sessionService));
  app.use('/account', requireAuthentication, limitAccountRate, createAccountRoutes(dependencies));
  app.use('/sync', requireAuthentication, limitAccountRate, createSyncRoutes(dependencies));
  app.use('/photos', requireAuthentication, limitAccountRate, createPhotoRoutes(dependencies));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
