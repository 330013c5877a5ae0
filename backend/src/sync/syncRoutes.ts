import compression from 'compression';
import { json, Router, type RequestHandler } from 'express';
import { getAccount, getAccountId } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { limitContentLength } from '../http/bodySize.js';
import { parseRequest } from '../http/validation.js';
import { pullQuerySchema, pushEnvelopeSchema } from './syncSchemas.js';
import { pullRecords, pushRecords } from './syncService.js';

const MAX_PUSH_BYTES = 5 * 1024 * 1024;

const compressResponse = compression();

/** Most pulls return no records, and the middleware costs a tenth of such a request even when it compresses nothing. */
const compressUnlessIdle: RequestHandler = (request, response, next) => {
  if (request.query.since === getAccount(response).latestCursor) next();
  else compressResponse(request, response, next);
};

export function createSyncRoutes(dependencies: Dependencies): Router {
  const { repositories, getCurrentTime } = dependencies;
  const router = Router();

  router.post(
    '/push',
    limitContentLength(MAX_PUSH_BYTES),
    json({ limit: MAX_PUSH_BYTES }),
    compressResponse,
    async (request, response) => {
      const { records } = parseRequest(pushEnvelopeSchema, request.body);
      const result = await pushRecords(dependencies, getAccountId(response), records);
      response.json({ ...result, serverTime: getCurrentTime().toISOString() });
    },
  );

  router.get('/pull', compressUnlessIdle, async (request, response) => {
    const { since } = parseRequest(pullQuerySchema, request.query);
    const result = await pullRecords(repositories.records, getAccount(response), since);
    response.json({ ...result, serverTime: getCurrentTime().toISOString() });
  });

  return router;
}
