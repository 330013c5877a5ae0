import { json, Router } from 'express';
import { getAccountId } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { parseRequest } from '../http/validation.js';
import { pullQuerySchema, pushEnvelopeSchema } from './syncSchemas.js';
import { pullRecords, pushRecords } from './syncService.js';

export function createSyncRoutes({ repositories, getCurrentTime }: Dependencies): Router {
  const router = Router();

  router.post('/push', json({ limit: '5mb' }), async (request, response) => {
    const { records } = parseRequest(pushEnvelopeSchema, request.body);
    const result = await pushRecords(repositories.records, getAccountId(response), records);
    response.json({ ...result, serverTime: getCurrentTime().toISOString() });
  });

  router.get('/pull', async (request, response) => {
    const { since } = parseRequest(pullQuerySchema, request.query);
    const result = await pullRecords(repositories.records, getAccountId(response), since);
    response.json({ ...result, serverTime: getCurrentTime().toISOString() });
  });

  return router;
}
