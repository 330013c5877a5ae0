import type { z } from 'zod';
import { HttpError } from './httpError.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Formats issues as "field: reason". `rootName` labels an issue that concerns the whole value. */
export function formatValidationError(error: z.ZodError, rootName = 'body'): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || rootName}: ${issue.message}`)
    .join('; ');
}

export function parseRequest<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new HttpError('invalid_request', formatValidationError(result.error));
  return result.data;
}
