import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Omits the message and custom properties: SMTP and PostgreSQL errors quote email addresses and row values there. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}
