import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { HttpError } from '../http/httpError.js';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
export const MAX_UPLOAD_BYTES = MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 } }).single('file'),
);

/** Reads the multipart field `file` into memory. */
export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (cause) {
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError('payload_too_large', `file: must be at most ${MAX_FILE_BYTES} bytes`);
    }
    throw new HttpError('invalid_request', 'file: must be the only file of a valid multipart body', { cause });
  }
  if (!request.file) throw new HttpError('invalid_request', 'file: required in a multipart/form-data body');
  return request.file.buffer;
}
