import { Router } from 'express';
import { getAccountId } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';

export function createAccountRoutes({ repositories, photoStorage }: Dependencies): Router {
  const router = Router();

  router.delete('/', async (_request, response) => {
    const accountId = getAccountId(response);
    await repositories.accounts.deleteAccount(accountId, () => photoStorage.deleteAccountPhotos(accountId));
    response.status(204).end();
  });

  return router;
}
