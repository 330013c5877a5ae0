import { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import type { ErrorResponse } from '../../types/api';

/** The server's codes, the two transport failures, and a response that is not the API's (a proxy's error page). */
type ApiErrorCode = ErrorResponse['code'] | 'unreachable' | 'timeout' | 'unexpected_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds: number | null = null) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** The error body of a photo download arrives as bytes. Returns null when they are not JSON. */
function decodeErrorBody({ data, config }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** Rethrows an axios error as an `ApiError`, and any other error unchanged. */
export function throwApiError(error: unknown): never {
  if (!isAxiosError(error)) throw error;

  const { response } = error;
  if (!response) throw new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', error.message);
  const body = decodeErrorBody(response);
  if (!isErrorResponse(body)) {
    throw new ApiError('unexpected_response', `Response with status ${response.status} has no error body`);
  }
  throw new ApiError(body.code, body.message, Number(response.headers['retry-after']) || null);
}
