import type { RequestHandler } from 'express';
import { HttpError } from './httpError.js';

/** Refuses from Content-Length. The body parsers also limit a chunked body, but read all of it before they respond. */
export function limitContentLength(maxBytes: number): RequestHandler {
  return (request, _response, next) => {
    if (Number(request.get('Content-Length')) > maxBytes) {
      throw new HttpError('payload_too_large', `body: must be at most ${maxBytes} bytes`);
    }
    next();
  };
}
