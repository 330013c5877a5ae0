import { json, Router } from 'express';
import { getAccount, getAccountId } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { limitContentLength } from '../http/bodySize.js';
import { parseRequest } from '../http/validation.js';
import { pullQuerySchema, pushEnvelopeSchema } from './syncSchemas.js';
import { pullRecords, pushRecords } from './syncService.js';

const MAX_PUSH_BYTES = 5 * 1024 * 1024;

export function createSyncRoutes(dependencies: Dependencies): Router {
  const { repositories, getCurrentTime } = dependencies;
  const router = Router();

  router.post(
    '/push',
    limitContentLength(MAX_PUSH_BYTES),
    json({ limit: MAX_PUSH_BYTES }),
    async (request, response) => {
      const { records } = parseRequest(pushEnvelopeSchema, request.body);
      const result = await pushRecords(dependencies, getAccountId(response), records);
      response.json({ ...result, serverTime: getCurrentTime().toISOString() });
    },
  );

  router.get('/pull', async (request, response) => {
    const { since } = parseRequest(pullQuerySchema, request.query);
    const result = await pullRecords(repositories.records, getAccount(response), since);
    response.json({ ...result, serverTime: getCurrentTime().toISOString() });
  });

  return router;
}
