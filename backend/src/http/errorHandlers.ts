import type { NextFunction, Request, Response } from 'express';
import { isConnectionError } from '../database/connectionErrors.js';
import { HttpError } from './httpError.js';

/** The shape of the errors that Express and its body parser raise for a malformed request. */
interface ClientError extends Error {
  status: number;
  type?: string;
  limit?: number;
}

function isClientError(error: unknown): error is ClientError {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function convertClientError(error: ClientError): HttpError {
  if (error.type === 'entity.too.large') {
    return new HttpError('payload_too_large', `body: must be at most ${error.limit} bytes`);
  }
  if (error.type === 'entity.parse.failed') return new HttpError('invalid_request', 'body: must be a JSON object');
  const fieldName = error instanceof URIError ? 'path' : 'body';
  return new HttpError('invalid_request', `${fieldName}: ${error.message}`);
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isClientError(error)) return convertClientError(error);
  if (isConnectionError(error)) return new HttpError('database_unavailable', 'The database is unavailable');
  return new HttpError('internal_error', 'Internal server error');
}

export function handleUnknownRoute(request: Request): never {
  throw new HttpError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const { status, code, message, retryAfterSeconds } = convertToHttpError(error);
  // pino-http logs response.err with the request.
  if (status >= 500 && error instanceof Error) response.err = error;
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ code, message });
}
