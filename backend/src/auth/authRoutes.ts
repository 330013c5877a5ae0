import { json, Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { limitContentLength } from '../http/bodySize.js';
import { parseRequest } from '../http/validation.js';
import { codeRequestSchema, refreshRequestSchema, verifyRequestSchema } from './authSchemas.js';
import type { SessionService } from './sessionService.js';
import { createSignInService } from './signInService.js';

const MAX_BODY_BYTES = 10 * 1024;

export function createAuthRoutes(dependencies: Dependencies, sessionService: SessionService): Router {
  const signInService = createSignInService(dependencies);
  const router = Router();
  router.use(limitContentLength(MAX_BODY_BYTES), json({ limit: MAX_BODY_BYTES }));

  router.post('/request-code', async (request, response) => {
    const { email } = parseRequest(codeRequestSchema, request.body);
    await signInService.sendCode(email, String(request.ip));
    response.status(204).end();
  });

  router.post('/verify', async (request, response) => {
    const { email, code } = parseRequest(verifyRequestSchema, request.body);
    const accountId = await signInService.verifyCode(email, code, String(request.ip));
    response.json(await sessionService.startSession(accountId));
  });

  router.post('/refresh', async (request, response) => {
    const { refreshToken } = parseRequest(refreshRequestSchema, request.body);
    response.json(await sessionService.refreshSession(refreshToken));
  });

  router.post('/sign-out', async (request, response) => {
    const { refreshToken } = parseRequest(refreshRequestSchema, request.body);
    await sessionService.revokeSession(refreshToken);
    response.status(204).end();
  });

  return router;
}
