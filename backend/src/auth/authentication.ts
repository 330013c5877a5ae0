import type { RequestHandler, Response } from 'express';
import { HttpError } from '../http/httpError.js';
import type { AuthenticatedAccount } from './sessionRepository.js';
import type { SessionService } from './sessionService.js';

export function createAuthentication(sessionService: SessionService): RequestHandler {
  return async (request, response, next) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!accessToken) throw new HttpError('unauthorized', 'Authorization: must be "Bearer <accessToken>"');
    response.locals.account = await sessionService.verifyAccessToken(accessToken);
    next();
  };
}

/** Valid only in routes that are mounted behind the authentication middleware. */
export function getAccount(response: Response): AuthenticatedAccount {
  return response.locals.account;
}

export function getAccountId(response: Response): string {
  return getAccount(response).id;
}
